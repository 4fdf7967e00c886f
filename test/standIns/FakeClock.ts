import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import type {Clock, ClockReading} from '../../src/shared/native/guardBridge';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Offsets change only on a quarter hour, so one lookup serves that whole period. */
const OFFSET_PERIOD_MS = 15 * 60_000;
const offsetCache = new Map<string, number>();

export interface FakeClockState extends ClockReading {
  zone: string;
}

export class FakeClock implements Clock {
  constructor(readonly state: FakeClockState) {}

  static createAt(localTime = '2027-01-10T10:00:00', zone = 'Asia/Jerusalem'): FakeClock {
    return new FakeClock({
      wallMs: dayjs.tz(localTime, zone).valueOf(),
      monotonicMs: 3_600_000,
      bootCount: 1,
      zone,
    });
  }

  readClock(): ClockReading {
    const {wallMs, monotonicMs, bootCount} = this.state;
    return {wallMs, monotonicMs, bootCount};
  }

  getUtcOffsetMinutes(wallMs: number): number {
    const periodStartMs = wallMs - (wallMs % OFFSET_PERIOD_MS);
    const key = `${this.state.zone} ${periodStartMs}`;
    const offset = offsetCache.get(key) ?? dayjs(periodStartMs).tz(this.state.zone).utcOffset();
    offsetCache.set(key, offset);
    return offset;
  }

  advanceTo(monotonicMs: number): void {
    const elapsedMs = Math.max(0, monotonicMs - this.state.monotonicMs);
    this.state.wallMs += elapsedMs;
    this.state.monotonicMs += elapsedMs;
  }

  setLocalTime(localTime: string): void {
    this.state.wallMs = dayjs.tz(localTime, this.state.zone).valueOf();
  }

  reboot(): void {
    this.state.monotonicMs = 0;
    this.state.bootCount += 1;
  }
}
