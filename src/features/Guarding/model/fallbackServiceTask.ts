import {selectGuardStatus} from '../../../entities/Device';
import {logError} from '../../../entities/DiagnosticLog';
import {i18n} from '../../../shared/config/i18n';
import type {PermissionState} from '../../../shared/native/guardBridge';

function setServiceRunning(running: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {notifier}) => {
    try {
      if (!running) {
        await notifier.stopForegroundService();
      } else if (
        !(await notifier.startForegroundService(i18n.t('guard.fallback', {returnObjects: true})))
      ) {
        dispatch(logError('fallbackRefused'));
      }
    } catch (error) {
      dispatch(logError('guardFailed', error));
    }
  };
}

/**
 * Runs the foreground service in fallback mode. Android can refuse a start from the background,
 * so the start is repeated whenever permissions are read again, as they are when the UI resumes.
 */
export function createFallbackServiceTask(): GuardTask {
  let wasNeeded: boolean | null = null;
  let seenPermissions: PermissionState | null = null;

  return () => (dispatch, getState) => {
    const isNeeded = selectGuardStatus(getState()) === 'fallback';
    const {permissions} = getState().device;
    if (isNeeded !== wasNeeded || (isNeeded && permissions !== seenPermissions)) {
      wasNeeded = isNeeded;
      seenPermissions = permissions;
      dispatch(setServiceRunning(isNeeded));
    }
  };
}
