import {
  foregroundChanged,
  packageChanged,
  refreshPermissions,
  refreshSystemPackages,
  settingsScreenMatched,
} from '../entities/Device';
import {logError} from '../entities/DiagnosticLog';
import {discardPendingChange} from '../features/Loosening';
import type {ForegroundEvent} from '../shared/native/guardBridge';

function handleForegroundEvent(event: ForegroundEvent): AppThunk {
  return (dispatch, getState) => {
    dispatch(foregroundChanged(event));
    const {device, guardedApps, pendingChange} = getState();
    if (event.packageName === null) {
      return;
    }
    if ([event.packageName, ...event.adjacentPackages].some(name => guardedApps[name])) {
      // A guarded app may have become the launcher or the dialler, which must never be covered.
      dispatch(refreshSystemPackages());
    }
    if (pendingChange && event.packageName !== device.systemPackages.own) {
      dispatch(discardPendingChange());
    }
  };
}

/** Reads the device's current state, and routes every later native event into the store. */
export function connectBridge(): AppThunk {
  return (dispatch, _getState, {bridge}) => {
    /** An uncaught error would end the process, and the guard with it. */
    function catchErrors<Event>(listener: (event: Event) => unknown): (event: Event) => void {
      return event => {
        try {
          listener(event);
        } catch (error) {
          dispatch(logError('guardFailed', error));
        }
      };
    }

    // Read before subscribing: if this throws, a retried start must not subscribe twice.
    dispatch(refreshPermissions());

    bridge.foregroundChanged(catchErrors(event => dispatch(handleForegroundEvent(event))));
    bridge.settingsScreenMatched(catchErrors(event => dispatch(settingsScreenMatched(event))));
    bridge.packageChanged(catchErrors(event => dispatch(packageChanged(event))));
    bridge.serviceStateChanged(catchErrors(() => dispatch(refreshPermissions())));
    bridge.permissionsChanged(catchErrors(() => dispatch(refreshPermissions())));
    bridge.consentNeeded(
      catchErrors(() => {
        dispatch(refreshPermissions());
        dispatch(logError('consentNeeded'));
      }),
    );
    // No reducer handles these two: any dispatch runs the guard tasks, which read the clock.
    bridge.clockChanged(catchErrors(() => dispatch({type: 'bridge/clockChanged'})));
    bridge.wakeUp(catchErrors(() => dispatch({type: 'bridge/wakeUp'})));

    try {
      dispatch(refreshSystemPackages());
      dispatch(
        foregroundChanged({packageName: bridge.getForegroundPackage(), adjacentPackages: []}),
      );
    } catch (error) {
      // The guard can start without either value: foreground events supply both again.
      dispatch(logError('guardFailed', error));
    }
  };
}
