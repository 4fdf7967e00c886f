import {appAdded, appRemoved, DEFAULT_MINUTES_PER_PASS} from '../../../entities/GuardedApp';
import {getElapsedMs, SECOND_MS} from '../../../shared/lib/time';
import type {ClockReading, LaunchableApp} from '../../../shared/native/guardBridge';
import {requestChange} from './requestChange';

export const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

export interface Addition {
  app: LaunchableApp;
  addedAt: ClockReading;
}

export function addGuardedApp(app: LaunchableApp): AppThunk<Addition> {
  return (dispatch, _getState, {clock}) => {
    const addedAt = clock.readClock();
    const {packageName, label} = app;
    dispatch(
      requestChange([
        appAdded({
          packageName,
          label,
          minutesPerPass: DEFAULT_MINUTES_PER_PASS,
          addedAt: addedAt.wallMs,
        }),
      ]),
    );
    return {app, addedAt};
  };
}

/**
 * Takes back a mistaken tap without a quiz. Returns false once UNDO_TIMEOUT_MS has elapsed, and
 * for an app that was guarded before `addedAt`.
 */
export function undoAddition({app, addedAt}: Addition): AppThunk<boolean> {
  return (dispatch, getState, {clock}) => {
    const canUndo =
      getState().guardedApps[app.packageName]?.addedAt === addedAt.wallMs &&
      getElapsedMs(addedAt, clock.readClock()) <= UNDO_TIMEOUT_MS;
    if (canUndo) {
      dispatch(appRemoved({packageName: app.packageName}));
    }
    return canUndo;
  };
}
