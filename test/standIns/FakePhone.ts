import type {AppDependencies} from '../../src/app/createRuntime';
import type {
  LaunchableApp,
  PermissionState,
  SettingsPage,
  SettingsScreenEvent,
} from '../../src/shared/native/guardBridge';
import {FakeBridge} from './FakeBridge';
import type {FakeClock} from './FakeClock';
import type {FakeStorage} from './FakeStorage';
import {flushMicrotasks} from './flushMicrotasks';
import {LAUNCHER_PACKAGE, OWN_PACKAGE, type PhoneState, SETTINGS_PACKAGE} from './phoneState';

/** In fallback mode a change of app is reported after a whole poll interval, the worst case. */
const POLL_INTERVAL_MS = 2000;

const MATCHED_PAGES: Partial<Record<SettingsPage, SettingsScreenEvent['kind']>> = {
  appInfo: 'uninstall',
  accessibility: 'disableService',
};

/** A simulated device: what its user does, and the events that the native side would emit. */
export class FakePhone {
  bridge = new FakeBridge(this);
  wakeUpCount = 0;
  /** Called after anything visible changes. */
  notifyChange: () => void = () => {};
  private pollAtMs = Infinity;

  constructor(
    readonly state: PhoneState,
    readonly clock: FakeClock,
    readonly storage: FakeStorage,
  ) {}

  /** Kills the running process, if any, and returns the stand-ins for a new one. */
  spawnProcess(): Pick<AppDependencies, 'bridge' | 'notifier' | 'clock' | 'storage'> {
    const bridge = new FakeBridge(this);
    this.bridge = bridge;
    return {
      bridge,
      notifier: bridge,
      clock: this.clock,
      storage: this.storage.connect(() => this.bridge === bridge),
    };
  }

  /** The caller spawns the next process. */
  reboot(): void {
    this.clock.reboot();
    Object.assign(this.state, {
      frontPackage: LAUNCHER_PACKAGE,
      adjacentPackages: [],
      settingsPage: null,
      screenOn: true,
    });
  }

  openApp(packageName: string, adjacentPackages: string[] = []): void {
    this.bringToFront({frontPackage: packageName, adjacentPackages, settingsPage: null});
  }

  openSettingsPage(settingsPage: SettingsPage): void {
    this.bringToFront({frontPackage: SETTINGS_PACKAGE, adjacentPackages: [], settingsPage});
  }

  setScreenOn(screenOn: boolean): void {
    this.state.screenOn = screenOn;
    this.reportForeground();
  }

  setPermission(permission: keyof PermissionState, granted: boolean): void {
    this.state.permissions[permission] = granted;
    if (permission === 'service') {
      this.bridge.serviceStateChanged.emit({state: granted ? 'on' : 'off'});
    } else {
      this.bridge.permissionsChanged.emit();
    }
    // The page on which the user has just enabled the service is left alone.
    this.reportForeground({matchSettings: false});
  }

  installApp(app: LaunchableApp): void {
    this.state.apps = [
      ...this.state.apps.filter(({packageName}) => packageName !== app.packageName),
      app,
    ];
    this.bridge.packageChanged.emit({packageName: app.packageName, installed: true});
    this.notifyChange();
  }

  uninstallApp(packageName: string): void {
    this.state.apps = this.state.apps.filter(app => app.packageName !== packageName);
    this.bridge.packageChanged.emit({packageName, installed: false});
    this.notifyChange();
  }

  setLocalTime(localTime: string): void {
    this.clock.setLocalTime(localTime);
    this.bridge.clockChanged.emit();
  }

  setZone(zone: string): void {
    this.clock.state.zone = zone;
    this.bridge.clockChanged.emit();
  }

  /** Lets time pass, delivering each wake-up and poll at its own instant. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.clock.state.monotonicMs + durationMs;
    await flushMicrotasks();
    while (Math.min(this.bridge.wakeUpAtMs, this.pollAtMs) <= endMs) {
      if (this.pollAtMs <= this.bridge.wakeUpAtMs) {
        this.clock.advanceTo(this.pollAtMs);
        this.reportForeground();
      } else {
        this.clock.advanceTo(this.bridge.wakeUpAtMs);
        this.bridge.wakeUpAtMs = Infinity;
        this.wakeUpCount += 1;
        this.bridge.wakeUp.emit();
      }
      await flushMicrotasks();
    }
    this.clock.advanceTo(endMs);
    this.notifyChange();
  }

  getObservedPackage(): string | null {
    const {nativeConfig, permissions, screenOn, frontPackage} = this.state;
    const isObserving = nativeConfig.consent && (permissions.service || nativeConfig.usagePolling);
    return isObserving && screenOn ? frontPackage : null;
  }

  reportForeground({matchSettings = true} = {}): void {
    const {nativeConfig, permissions, adjacentPackages, settingsPage} = this.state;
    const packageName = this.getObservedPackage();
    const kind = settingsPage && MATCHED_PAGES[settingsPage];
    this.pollAtMs = Infinity;
    if (nativeConfig.consent) {
      this.bridge.foregroundChanged.emit({
        packageName,
        adjacentPackages: packageName ? [...adjacentPackages] : [],
      });
    } else if (permissions.service) {
      this.bridge.consentNeeded.emit();
    }
    if (
      matchSettings &&
      packageName &&
      kind &&
      permissions.service &&
      nativeConfig.uninstallProtection
    ) {
      this.bridge.settingsScreenMatched.emit({kind});
    }
    this.notifyChange();
  }

  private bringToFront(
    front: Pick<PhoneState, 'frontPackage' | 'adjacentPackages' | 'settingsPage'>,
  ): void {
    Object.assign(this.state, front);
    // The wall's Activity finishes when it stops.
    this.bridge.wall = null;
    if (this.state.permissions.service || front.frontPackage === OWN_PACKAGE) {
      this.reportForeground();
    } else {
      this.pollAtMs = Math.min(this.pollAtMs, this.clock.state.monotonicMs + POLL_INTERVAL_MS);
      this.notifyChange();
    }
  }
}
