import type {
  LaunchableApp,
  NativeConfig,
  PermissionState,
  SettingsPage,
  SystemPackages,
} from '../../src/shared/native/guardBridge';

export const OWN_PACKAGE = 'app.seyag';
export const LAUNCHER_PACKAGE = 'launcher';
export const DIALER_PACKAGE = 'dialer';
export const SETTINGS_PACKAGE = 'com.android.settings';

/** Everything about the simulated device that outlives the app's process. Serialisable. */
export interface PhoneState {
  apps: LaunchableApp[];
  systemPackages: SystemPackages;
  permissions: PermissionState;
  nativeConfig: NativeConfig;
  frontPackage: string;
  adjacentPackages: string[];
  /** The open page while `frontPackage` is Settings. */
  settingsPage: SettingsPage | null;
  screenOn: boolean;
  callActive: boolean;
}

export function createPhoneState(apps: LaunchableApp[]): PhoneState {
  return {
    apps,
    systemPackages: {
      own: OWN_PACKAGE,
      launchers: [LAUNCHER_PACKAGE],
      dialers: [DIALER_PACKAGE],
      settings: [SETTINGS_PACKAGE],
    },
    permissions: {
      service: false,
      usage: false,
      overlay: false,
      notifications: false,
      battery: false,
    },
    nativeConfig: {
      consent: false,
      uninstallProtection: false,
      usagePolling: false,
      guardedPackages: [],
    },
    frontPackage: LAUNCHER_PACKAGE,
    adjacentPackages: [],
    settingsPage: null,
    screenOn: true,
    callActive: false,
  };
}
