import {FakeClock, type FakeClockState} from '../test/standIns/FakeClock';
import {FakePhone} from '../test/standIns/FakePhone';
import {FakeStorage} from '../test/standIns/FakeStorage';
import {createPhoneState, OWN_PACKAGE, type PhoneState} from '../test/standIns/phoneState';
import {SAMPLE_APPS} from './sampleApps';

export const SNAPSHOT_STORAGE_KEY = 'seyag-preview';

/** The whole simulated phone, as kept in localStorage. */
export interface Snapshot {
  phone: PhoneState;
  clock: FakeClockState;
  entries: Record<string, string>;
  clockPaused: boolean;
}

export function createFreshSnapshot(wallMs: number, zone: string): Snapshot {
  return {
    phone: {...createPhoneState(SAMPLE_APPS), frontPackage: OWN_PACKAGE},
    clock: {wallMs, zone, monotonicMs: 0, bootCount: 1},
    entries: {},
    clockPaused: false,
  };
}

/** The phone works on `snapshot` in place, so the snapshot is always current. */
export function createPhone(snapshot: Snapshot): FakePhone {
  return new FakePhone(
    snapshot.phone,
    new FakeClock(snapshot.clock),
    new FakeStorage(snapshot.entries),
  );
}
