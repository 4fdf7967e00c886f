import type {
  ForegroundEvent,
  GuardBridge,
  LaunchableApp,
  NativeConfig,
  PackageEvent,
  PermissionState,
  ServiceStateEvent,
  SettingsPage,
  SettingsScreenEvent,
  SystemPackages,
  WallReason,
} from '../../src/shared/native/guardBridge';
import type {FallbackNotificationText, Notifier} from '../../src/shared/native/notifier';
import type {FakePhone} from './FakePhone';
import {LAUNCHER_PACKAGE} from './phoneState';

type Subscription = ReturnType<GuardBridge['wakeUp']>;

interface FakeEvent<Payload> {
  (listener: (payload: Payload) => void): Subscription;
  emit: (payload: Payload) => void;
}

export interface Overlay {
  kind: 'shema' | 'notice';
  text: string;
  caption?: string;
  shownAtMonotonicMs: number;
}

/** The native module and the notifier of one process. Its fields record what the app asked for. */
export class FakeBridge implements GuardBridge, Notifier {
  isReady = false;
  wall: {reason: WallReason; packageName: string} | null = null;
  overlays: Overlay[] = [];
  notification: FallbackNotificationText | null = null;
  wakeUpAtMs = Infinity;

  readonly foregroundChanged = this.createEvent<ForegroundEvent>();
  readonly settingsScreenMatched = this.createEvent<SettingsScreenEvent>();
  readonly serviceStateChanged = this.createEvent<ServiceStateEvent>();
  readonly packageChanged = this.createEvent<PackageEvent>();
  readonly permissionsChanged = this.createEvent<void>();
  readonly clockChanged = this.createEvent<void>();
  readonly consentNeeded = this.createEvent<void>();
  readonly wakeUp = this.createEvent<void>();

  constructor(private readonly phone: FakePhone) {}

  ready(): void {
    this.isReady = true;
    this.phone.reportForeground();
  }

  configure(config: NativeConfig): void {
    const previous = this.phone.state.nativeConfig;
    this.phone.state.nativeConfig = config;
    if (config.consent !== previous.consent || config.usagePolling !== previous.usagePolling) {
      queueMicrotask(() => this.phone.reportForeground());
    }
  }

  getForegroundPackage(): string | null {
    return this.phone.getObservedPackage();
  }

  getPermissionState(): PermissionState {
    return {...this.phone.state.permissions};
  }

  getSystemPackages(): SystemPackages {
    return {...this.phone.state.systemPackages};
  }

  isCallActive(): boolean {
    return this.phone.state.callActive;
  }

  async listLaunchableApps(): Promise<LaunchableApp[]> {
    return this.phone.state.apps;
  }

  showWall(reason: WallReason, packageName: string): void {
    this.wall = {reason, packageName};
    this.phone.notifyChange();
  }

  hideWall(): void {
    this.wall = null;
    this.phone.notifyChange();
  }

  openLauncher(): void {
    this.phone.openApp(LAUNCHER_PACKAGE);
  }

  showShema(text: string, caption: string): void {
    this.addOverlay({kind: 'shema', text, caption});
  }

  showNotice(text: string): void {
    this.addOverlay({kind: 'notice', text});
  }

  openSettings(page: SettingsPage): void {
    this.phone.openSettingsPage(page);
  }

  scheduleWakeUp(monotonicMs: number): void {
    this.wakeUpAtMs = monotonicMs;
  }

  async startForegroundService(text: FallbackNotificationText): Promise<boolean> {
    this.notification = text;
    return true;
  }

  async stopForegroundService(): Promise<void> {
    this.notification = null;
  }

  private addOverlay(overlay: Omit<Overlay, 'shownAtMonotonicMs'>): void {
    this.overlays.push({...overlay, shownAtMonotonicMs: this.phone.clock.state.monotonicMs});
    this.phone.notifyChange();
  }

  /** As on Android, an event emitted before `ready()` is lost. */
  private createEvent<Payload>(): FakeEvent<Payload> {
    const listeners = new Set<(payload: Payload) => void>();
    const subscribe = (listener: (payload: Payload) => void): Subscription => {
      listeners.add(listener);
      const remove = (): void => {
        listeners.delete(listener);
      };
      return {remove} as Subscription;
    };
    const emit = (payload: Payload): void => {
      if (this.isReady) {
        listeners.forEach(listener => listener(payload));
      }
    };
    return Object.assign(subscribe, {emit});
  }
}
