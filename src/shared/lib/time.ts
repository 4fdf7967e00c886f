import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type {Clock, ClockReading} from '../native/guardBridge';
import {z} from './zod';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

const DAY_KEY_FORMAT = 'YYYY-MM-DD';

export const clockReadingSchema = z.object({
  wallMs: z.number(),
  monotonicMs: z.number(),
  bootCount: z.number(),
});

export type TimeZone = Pick<Clock, 'getUtcOffsetMinutes'>;

/** Hermes caches the time zone, so local time is UTC arithmetic on the reported offset. */
export function toLocalTime(wallMs: number, zone: TimeZone): dayjs.Dayjs {
  return dayjs.utc(wallMs + zone.getUtcOffsetMinutes(wallMs) * MINUTE_MS);
}

export function getDayKey(wallMs: number, zone: TimeZone): string {
  return toLocalTime(wallMs, zone).format(DAY_KEY_FORMAT);
}

/** Minutes since Sunday 00:00, local time. */
export function getMinuteOfWeek(wallMs: number, zone: TimeZone): number {
  const localTime = toLocalTime(wallMs, zone);
  return localTime.day() * MINUTES_PER_DAY + localTime.hour() * 60 + localTime.minute();
}

export function getMsUntilMidnight(wallMs: number, zone: TimeZone): number {
  const estimateMs = DAY_MS - (toLocalTime(wallMs, zone).valueOf() % DAY_MS);
  const offsetChangeMinutes =
    zone.getUtcOffsetMinutes(wallMs + estimateMs - 1) - zone.getUtcOffsetMinutes(wallMs);
  return Math.max(1, estimateMs - offsetChangeMinutes * MINUTE_MS);
}

/** Uses the monotonic clock within one boot. Across a reboot, at least the uptime has elapsed. */
export function getElapsedMs(since: ClockReading, now: ClockReading): number {
  return since.bootCount === now.bootCount
    ? now.monotonicMs - since.monotonicMs
    : Math.max(now.wallMs - since.wallMs, now.monotonicMs);
}

/** The time left of a period of `durationMs`; 0 when `startedAt` is undefined. */
export function getRemainingMs(
  startedAt: ClockReading | undefined,
  durationMs: number,
  now: ClockReading,
): number {
  return startedAt ? Math.max(0, durationMs - getElapsedMs(startedAt, now)) : 0;
}

/** Formats as m:ss, rounding up so that 0:00 means that no time is left. */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
