import type {SystemPackages} from '../../../shared/native/guardBridge';

const CALL_SCREEN_PACKAGES = [
  'com.android.phone',
  'com.android.server.telecom',
  'com.android.incallui',
  'com.samsung.android.incallui',
];

const EMERGENCY_PACKAGES = [
  'com.alert.meserhadash', // Home Front Command
  'com.android.emergency',
  'com.android.cellbroadcastreceiver',
  'com.android.cellbroadcastreceiver.module',
  'com.google.android.cellbroadcastreceiver',
  'com.google.android.apps.safetyhub',
];

export function isCallPackage(packageName: string, system: SystemPackages): boolean {
  return system.dialers.includes(packageName) || CALL_SCREEN_PACKAGES.includes(packageName);
}

/** An exempt package is never offered in the picker and never gets a wall as a guarded app. */
export function isExemptPackage(packageName: string, system: SystemPackages): boolean {
  return (
    packageName === system.own ||
    system.launchers.includes(packageName) ||
    system.settings.includes(packageName) ||
    EMERGENCY_PACKAGES.includes(packageName) ||
    isCallPackage(packageName, system)
  );
}
