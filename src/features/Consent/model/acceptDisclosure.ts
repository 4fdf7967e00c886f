import {refreshPermissions} from '../../../entities/Device';
import {consentGiven} from '../../../entities/Settings';

/** Stores the consent, and opens the accessibility settings unless the service is already on. */
export function acceptDisclosure(): AppThunk {
  return (dispatch, getState, {bridge, clock}) => {
    dispatch(consentGiven(clock.readClock()));
    dispatch(refreshPermissions());
    if (!getState().device.permissions.service) {
      bridge.openSettings('accessibility');
    }
  };
}
