import {weakMapMemoize} from '@reduxjs/toolkit';
import {MINUTES_PER_DAY} from '../../../shared/lib/time';
import type {Schedule} from '../model/schedulesSlice';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Minutes since Sunday 00:00; `end` is exclusive. */
export interface WeekInterval {
  start: number;
  end: number;
}

export type ScheduleHours = Pick<Schedule, 'days' | 'start' | 'end'>;

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function listWindowIntervals(hours: ScheduleHours): WeekInterval[] {
  const startMinute = parseMinuteOfDay(hours.start);
  const endMinute = parseMinuteOfDay(hours.end) + (hours.end <= hours.start ? MINUTES_PER_DAY : 0);
  return hours.days.flatMap(day => {
    const start = day * MINUTES_PER_DAY + startMinute;
    const end = day * MINUTES_PER_DAY + endMinute;
    return end > MINUTES_PER_WEEK
      ? [
          {start, end: MINUTES_PER_WEEK},
          {start: 0, end: end - MINUTES_PER_WEEK},
        ]
      : [{start, end}];
  });
}

/** The union of `windows`, as sorted intervals that neither overlap nor touch. */
export function mergeWindows(windows: readonly ScheduleHours[]): WeekInterval[] {
  const merged: WeekInterval[] = [];
  const intervals = windows
    .flatMap(listWindowIntervals)
    .sort((first, second) => first.start - second.start);
  for (const interval of intervals) {
    const previous = merged.at(-1);
    if (previous && interval.start <= previous.end) {
      previous.end = Math.max(previous.end, interval.end);
    } else {
      merged.push(interval);
    }
  }
  return merged;
}

export function getAppSchedules(schedules: readonly Schedule[], packageName: string): Schedule[] {
  return schedules.filter(({packageNames}) => packageNames.includes(packageName));
}

/** An app with no window is guarded all week. */
export const getGuardedIntervals = weakMapMemoize(
  (schedules: readonly Schedule[], packageName: string): WeekInterval[] => {
    const windows = getAppSchedules(schedules, packageName);
    return windows.length === 0 ? [{start: 0, end: MINUTES_PER_WEEK}] : mergeWindows(windows);
  },
);

export function coversInterval(merged: readonly WeekInterval[], interval: WeekInterval): boolean {
  return merged.some(({start, end}) => start <= interval.start && interval.end <= end);
}

export function isScheduledAt(
  schedules: readonly Schedule[],
  packageName: string,
  minuteOfWeek: number,
): boolean {
  return coversInterval(getGuardedIntervals(schedules, packageName), {
    start: minuteOfWeek,
    end: minuteOfWeek + 1,
  });
}
