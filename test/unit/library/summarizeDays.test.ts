import {summarizeDays} from '../../../src/screens/Progress/lib/summarizeDays';
import {MINUTE_MS} from '../../../src/shared/lib/time';

const SUNDAY = '2027-01-03';

function createDay(dayKey: string, minutes = 0) {
  return {dayKey, guardedMs: minutes * MINUTE_MS, passCount: 1, wallExitCount: 2};
}

test('the chart ends today and has zeros for days without an entry', () => {
  const {chartDays} = summarizeDays([createDay('2026-12-28', 9), createDay(SUNDAY, 4.9)], SUNDAY);
  expect(chartDays.map(day => day.weekday)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  expect(chartDays.map(day => day.guardedMinutes)).toEqual([9, 0, 0, 0, 0, 0, 4]);
});

test('entries with the same day key add up', () => {
  const {chartDays} = summarizeDays([createDay(SUNDAY, 2), createDay(SUNDAY, 3)], SUNDAY);
  expect(chartDays.at(-1)?.guardedMinutes).toBe(5);
});

test.each([
  ['2026-12-28', 1, 1],
  ['2026-12-27', 0, 1],
  ['2026-01-04', 0, 1],
  ['2026-01-03', 0, 0],
  ['2027-01-04', 0, 0],
  ['', 0, 0],
])('a pass on %j counts %i in the week and %i in the year', (dayKey, weekCount, yearCount) => {
  const {week, year} = summarizeDays([createDay(dayKey)], SUNDAY);
  expect([week.passCount, year.passCount]).toEqual([weekCount, yearCount]);
});
