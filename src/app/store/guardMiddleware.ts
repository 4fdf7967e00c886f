import type {Middleware} from '@reduxjs/toolkit';
import {logError} from '../../entities/DiagnosticLog';
import {SECOND_MS} from '../../shared/lib/time';

const FAILED_TASK_RETRY_MS = 2 * SECOND_MS;

/** JavaScript timers stop in the background, so the earliest deadline goes to the native side. */
function runTasks(tasks: readonly GuardTask[]): AppThunk {
  return (dispatch, _getState, {bridge, clock}) => {
    const now = clock.readClock();
    const delaysMs = tasks.map(task => {
      try {
        return dispatch(task(now)) ?? Infinity;
      } catch (error) {
        dispatch(logError('guardFailed', error));
        return FAILED_TASK_RETRY_MS;
      }
    });
    bridge.scheduleWakeUp(now.monotonicMs + Math.min(...delaysMs));
  };
}

/** Runs `tasks` once after each outermost dispatch, so they never see a half-applied thunk. */
export function createGuardMiddleware(
  tasks: readonly GuardTask[],
): Middleware<object, RootState, AppDispatch> {
  let depth = 0;
  return ({dispatch, getState}) =>
    next =>
    action => {
      depth += 1;
      try {
        const result = next(action);
        if (depth === 1 && getState().storageStatus.phase === 'ready') {
          dispatch(runTasks(tasks));
        }
        return result;
      } finally {
        depth -= 1;
      }
    };
}
