import {logError} from '../../DiagnosticLog';
import {appListFailed, appsListed, permissionsRead, systemPackagesRead} from './deviceSlice';

export function refreshPermissions(): AppThunk {
  return (dispatch, _getState, {bridge}) => {
    dispatch(permissionsRead(bridge.getPermissionState()));
  };
}

export function refreshSystemPackages(): AppThunk {
  return (dispatch, getState, {bridge}) => {
    const systemPackages = bridge.getSystemPackages();
    // An equal value keeps its identity, so the native config is not sent again before each wall.
    if (JSON.stringify(systemPackages) !== JSON.stringify(getState().device.systemPackages)) {
      dispatch(systemPackagesRead(systemPackages));
    }
  };
}

export function refreshAppList(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {bridge}) => {
    try {
      const apps = await bridge.listLaunchableApps();
      dispatch(refreshSystemPackages());
      dispatch(appsListed(Object.fromEntries(apps.map(app => [app.packageName, app]))));
    } catch (error) {
      dispatch(appListFailed());
      dispatch(logError('appListFailed', error));
    }
  };
}
