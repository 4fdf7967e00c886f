import {selectHasConsent} from '../../Settings';

export type GuardStatus = 'on' | 'fallback' | 'off';

export function selectGuardStatus(state: RootState): GuardStatus {
  const {service, usage, overlay} = state.device.permissions;
  if (!selectHasConsent(state)) {
    return 'off';
  }
  if (service) {
    return 'on';
  }
  return usage && overlay ? 'fallback' : 'off';
}
