import type {Spec} from './NativeGuardBridge';

export type {
  ClockReading,
  ForegroundEvent,
  LaunchableApp,
  NativeConfig,
  PackageEvent,
  PermissionState,
  ServiceStateEvent,
  SettingsScreenEvent,
  SystemPackages,
} from './NativeGuardBridge';

export type Clock = Pick<Spec, 'readClock' | 'getUtcOffsetMinutes'>;
export type GuardBridge = Omit<Spec, keyof Clock>;
export type WallReason = Parameters<Spec['showWall']>[0];
export type SettingsPage = Parameters<Spec['openSettings']>[0];
