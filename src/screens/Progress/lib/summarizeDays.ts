import type {DayTotals} from '../../../entities/DailyUsage';
import {DAY_MS, MINUTE_MS} from '../../../shared/lib/time';

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;

export type PeriodTotals = Omit<DayTotals, 'dayKey'>;

export interface ChartDay {
  /** 0 is Sunday. */
  weekday: number;
  guardedMinutes: number;
}

export interface UsageSummary {
  /** The last seven days, ending today. */
  chartDays: ChartDay[];
  week: PeriodTotals;
  year: PeriodTotals;
}

/** A day key parses as midnight UTC, so the result is exact across daylight saving changes. */
function getAgeInDays(dayKey: string, todayKey: string): number {
  return (Date.parse(todayKey) - Date.parse(dayKey)) / DAY_MS;
}

function sumTotals(days: readonly DayTotals[]): PeriodTotals {
  const sumField = (field: keyof PeriodTotals): number =>
    days.reduce((sum, day) => sum + day[field], 0);
  return {
    guardedMs: sumField('guardedMs'),
    passCount: sumField('passCount'),
    wallExitCount: sumField('wallExitCount'),
  };
}

/** Adds up entries that share a day key, and leaves out those dated after `todayKey`. */
export function summarizeDays(days: readonly DayTotals[], todayKey: string): UsageSummary {
  const agedDays = days
    .map(day => ({...day, age: getAgeInDays(day.dayKey, todayKey)}))
    .filter(({age}) => age >= 0);
  const weekDays = agedDays.filter(({age}) => age < DAYS_PER_WEEK);
  const chartDays = Array.from({length: DAYS_PER_WEEK}, (_, age) => ({
    weekday: new Date(Date.parse(todayKey) - age * DAY_MS).getUTCDay(),
    guardedMinutes: Math.floor(
      sumTotals(weekDays.filter(day => day.age === age)).guardedMs / MINUTE_MS,
    ),
  }));
  return {
    chartDays: chartDays.reverse(),
    week: sumTotals(weekDays),
    year: sumTotals(agedDays.filter(({age}) => age < DAYS_PER_YEAR)),
  };
}
