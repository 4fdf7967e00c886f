import {createSelector} from '@reduxjs/toolkit';
import {isExemptPackage, selectGuardStatus} from '../../../entities/Device';
import {selectHasConsent} from '../../../entities/Settings';
import type {NativeConfig} from '../../../shared/native/guardBridge';

const selectNativeConfig = createSelector(
  (state: RootState) => selectHasConsent(state),
  selectGuardStatus,
  (state: RootState) => state.settings.uninstallProtection,
  (state: RootState) => state.guardedApps,
  (state: RootState) => state.device.systemPackages,
  (consent, status, uninstallProtection, guardedApps, systemPackages): NativeConfig => ({
    consent,
    uninstallProtection,
    usagePolling: status === 'fallback',
    guardedPackages: Object.values(guardedApps)
      .filter(({enabled, packageName}) => enabled && !isExemptPackage(packageName, systemPackages))
      .map(({packageName}) => packageName),
  }),
);

/** Keeps the native copy of the rules equal to the store's. */
export function createNativeConfigTask(): GuardTask {
  let sentConfig: NativeConfig | null = null;

  return () =>
    (_dispatch, getState, {bridge}) => {
      const config = selectNativeConfig(getState());
      if (config !== sentConfig) {
        bridge.configure(config);
        sentConfig = config;
      }
    };
}
