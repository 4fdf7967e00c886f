import {type CodegenTypes, type TurboModule, TurboModuleRegistry} from 'react-native';

export type ClockReading = {
  /** Unix time, which the user can set. */
  wallMs: number;
  /** Time since boot, deep sleep included. */
  monotonicMs: number;
  /** Two `monotonicMs` values are comparable only when their `bootCount` is equal. */
  bootCount: number;
};

export type LaunchableApp = {
  packageName: string;
  label: string;
  iconUri: string;
};

export type PermissionState = {
  /** Whether the accessibility service is connected. */
  service: boolean;
  usage: boolean;
  overlay: boolean;
  notifications: boolean;
  /** Whether the app is exempt from battery optimisation. */
  battery: boolean;
};

/** The packages that currently hold each system role. */
export type SystemPackages = {
  own: string;
  launchers: string[];
  dialers: string[];
  settings: string[];
};

/** The subset of the stored rules that native code needs before JavaScript starts. */
export type NativeConfig = {
  consent: boolean;
  uninstallProtection: boolean;
  /** Whether to poll usage access for the foreground app, every 2 s while the screen is on. */
  usagePolling: boolean;
  /** Packages that get the native cover when they appear before `ready()`. */
  guardedPackages: string[];
};

export type ForegroundEvent = {
  /** The focused app; null while the screen is off or locked. The wall never counts as an app. */
  packageName: string | null;
  /** Other apps that are visible beside it in split screen. */
  adjacentPackages: string[];
};

export type SettingsScreenEvent = {
  /** 'none' reports that the page in front has stopped matching. */
  kind: 'uninstall' | 'disableService' | 'none';
};

export type ServiceStateEvent = {state: 'on' | 'off'};

/** An update is reported as `installed: true` only, never as a removal. */
export type PackageEvent = {packageName: string; installed: boolean};

export interface Spec extends TurboModule {
  /** Starts event delivery and replays the current foreground app and settings match. */
  ready(): void;
  /** Stores `config`. Granting consent replays the current state, as `ready()` does. */
  configure(config: NativeConfig): void;

  getForegroundPackage(): string | null;
  getPermissionState(): PermissionState;
  getSystemPackages(): SystemPackages;
  isCallActive(): boolean;
  listLaunchableApps(): Promise<LaunchableApp[]>;

  /**
   * Covers `packageName`. JavaScript answers every `foregroundChanged` with `showWall` or
   * `hideWall`, so both are idempotent.
   */
  showWall(reason: 'unlock' | 'budget' | 'uninstall', packageName: string): void;
  hideWall(): void;
  /** Opens the launcher and closes the wall. */
  openLauncher(): void;
  /** Shows `verse` for 4 s over the current screen, taking no touches. */
  showShema(verse: string, caption: string): void;
  /** Shows `message` briefly over the current screen, taking no touches. */
  showNotice(message: string): void;
  openSettings(
    page: 'accessibility' | 'usage' | 'overlay' | 'notifications' | 'battery' | 'appInfo',
  ): void;

  readClock(): ClockReading;
  /** The offset of the device's current time zone at `wallMs`. */
  getUtcOffsetMinutes(wallMs: number): number;
  /** Emits `wakeUp` once at `monotonicMs`, replacing any earlier request. Never wakes the device. */
  scheduleWakeUp(monotonicMs: number): void;

  readonly foregroundChanged: CodegenTypes.EventEmitter<ForegroundEvent>;
  /** Follows the `foregroundChanged` of its package, and is repeated after each later one. */
  readonly settingsScreenMatched: CodegenTypes.EventEmitter<SettingsScreenEvent>;
  readonly serviceStateChanged: CodegenTypes.EventEmitter<ServiceStateEvent>;
  readonly packageChanged: CodegenTypes.EventEmitter<PackageEvent>;
  readonly permissionsChanged: CodegenTypes.EventEmitter<void>;
  /** The wall clock was set, or the time zone changed. */
  readonly clockChanged: CodegenTypes.EventEmitter<void>;
  /** The service is enabled without consent. No other observation is emitted in that state. */
  readonly consentNeeded: CodegenTypes.EventEmitter<void>;
  /** The reply to `scheduleWakeUp`. It observes nothing, so it needs no consent. */
  readonly wakeUp: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GuardBridge');
