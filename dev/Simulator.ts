import {composeApp, type ComposedApp} from '../src/app/composeApp';
import type {BankAssetReader} from '../src/entities/QuestionBank';
import type {FakePhone} from '../test/standIns/FakePhone';
import {createPhoneState, LAUNCHER_PACKAGE, OWN_PACKAGE} from '../test/standIns/phoneState';
import {createSampleSnapshot} from './sampleSnapshot';
import {createFreshSnapshot, createPhone, type Snapshot, SNAPSHOT_STORAGE_KEY} from './snapshot';

const TICK_INTERVAL_MS = 250;
const BROWSER_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Runs the app on a FakePhone in real time, and keeps the phone across page reloads. */
export class Simulator {
  snapshot!: Snapshot;
  phone!: FakePhone;
  app!: ComposedApp;
  processId = 0;
  private revision = 0;
  private readonly listeners = new Set<() => void>();
  /** Where Back leads from a system page. */
  private returnPackage = LAUNCHER_PACKAGE;

  constructor(private readonly readBankAsset: BankAssetReader) {
    const saved = localStorage.getItem(SNAPSHOT_STORAGE_KEY);
    this.loadSnapshot(saved ? JSON.parse(saved) : createFreshSnapshot(Date.now(), BROWSER_ZONE));
    window.addEventListener('pagehide', () =>
      localStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(this.snapshot)),
    );
    setInterval(() => {
      if (!this.snapshot.clockPaused) {
        this.phone.advanceTime(TICK_INTERVAL_MS);
      }
    }, TICK_INTERVAL_MS);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getRevision = (): number => this.revision;

  loadSnapshot(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.phone = createPhone(snapshot);
    this.phone.notifyChange = () => this.handleChange();
    this.restartProcess();
  }

  loadFreshInstall(): void {
    this.loadSnapshot(createFreshSnapshot(Date.now(), BROWSER_ZONE));
  }

  async loadSample(): Promise<void> {
    this.loadSnapshot(await createSampleSnapshot(Date.now(), BROWSER_ZONE, this.readBankAsset));
  }

  restartProcess(): void {
    this.processId += 1;
    this.app = composeApp({
      ...this.phone.spawnProcess(),
      random: Math.random,
      readBankAsset: this.readBankAsset,
    });
    this.handleChange();
  }

  reboot(): void {
    this.phone.reboot();
    this.restartProcess();
  }

  /** Uninstalling removes the app's data and its permissions. */
  uninstallOwnApp(): void {
    const apps = this.snapshot.phone.apps.filter(({packageName}) => packageName !== OWN_PACKAGE);
    this.loadSnapshot({...this.snapshot, phone: createPhoneState(apps), entries: {}});
  }

  setClockPaused(clockPaused: boolean): void {
    this.snapshot.clockPaused = clockPaused;
    this.handleChange();
  }

  pressBack(): void {
    const {state, bridge} = this.phone;
    const navigator = state.frontPackage === OWN_PACKAGE ? this.app.navigationRef.current : null;
    // Paper listens for Back only on Android; a tap on the scrim dismisses its dialog the same way.
    const scrim = document.querySelector<HTMLElement>('[data-testid=modal-backdrop]');
    if (navigator && scrim) {
      scrim.click();
    } else if (navigator?.canGoBack()) {
      navigator.goBack();
    } else {
      this.phone.openApp(
        state.settingsPage && !bridge.wall ? this.returnPackage : LAUNCHER_PACKAGE,
      );
    }
  }

  private handleChange(): void {
    const {settingsPage, frontPackage} = this.phone.state;
    if (!settingsPage) {
      this.returnPackage = frontPackage;
    }
    this.revision += 1;
    this.listeners.forEach(listener => listener());
  }
}
