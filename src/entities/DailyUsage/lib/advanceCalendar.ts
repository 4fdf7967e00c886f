import {getDayKey, SECOND_MS, type TimeZone} from '../../../shared/lib/time';
import type {ClockReading} from '../../../shared/native/guardBridge';
import type {Calendar} from '../model/todaySlice';

/** A smaller difference between the two clocks is drift, and causes no write. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

interface CalendarUpdate {
  /** The same object as `previous` when nothing changed. */
  calendar: Calendar;
  midnightPassed: boolean;
}

/**
 * Midnight passes only by elapsed time, or by the wall clock after a reboot. A clock set by hand
 * only renames the current day. A move west never turns `dayKey` back, so one date resets once.
 */
export function advanceCalendar(
  previous: Calendar | null,
  now: ClockReading,
  zone: TimeZone,
): CalendarUpdate {
  const current: Calendar = {dayKey: getDayKey(now.wallMs, zone), anchor: now};
  if (!previous) {
    return {calendar: current, midnightPassed: false};
  }
  const {anchor, dayKey} = previous;
  if (anchor.bootCount !== now.bootCount) {
    return {calendar: current, midnightPassed: current.dayKey > dayKey};
  }
  const expectedWallMs = anchor.wallMs + (now.monotonicMs - anchor.monotonicMs);
  if (Math.abs(now.wallMs - expectedWallMs) > CLOCK_TOLERANCE_MS) {
    return {calendar: current, midnightPassed: getDayKey(expectedWallMs, zone) > dayKey};
  }
  const midnightPassed = current.dayKey > dayKey;
  return {calendar: midnightPassed ? current : previous, midnightPassed};
}
