import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {clockReadingSchema} from '../../../shared/lib/time';
import {z} from '../../../shared/lib/zod';
import {attemptFinished} from '../../QuizAttempt';

export const chargeSchema = z.object({
  packageName: z.string(),
  elapsedMs: z.number().check(z.gte(0)),
});

export const dayTotalsSchema = z.object({
  dayKey: z.string(),
  guardedMs: z.number(),
  passCount: z.int(),
  /** How often the user left an app's wall without passing. */
  wallExitCount: z.int(),
});

const calendarSchema = z.object({
  dayKey: z.string().check(z.regex(/^\d{4}-\d\d-\d\d$/)),
  /** Links the wall clock to the monotonic clock, to tell midnight from a clock set by hand. */
  anchor: clockReadingSchema,
});

export const todaySchema = z.object({
  /** Null only until the guard first runs. */
  calendar: z.nullable(calendarSchema),
  usedMsByPackage: z.record(z.string(), z.number()),
  passCount: z.int(),
  wallExitCount: z.int(),
});

export type Charge = z.infer<typeof chargeSchema>;
export type DayTotals = z.infer<typeof dayTotalsSchema>;
export type Calendar = z.infer<typeof calendarSchema>;
export type Today = z.infer<typeof todaySchema>;

const initialState: Today = {calendar: null, usedMsByPackage: {}, passCount: 0, wallExitCount: 0};

export const todaySlice = createSlice({
  name: 'today',
  initialState,
  reducers: {
    timeCharged({usedMsByPackage}, {payload}: PayloadAction<Charge>) {
      usedMsByPackage[payload.packageName] =
        (usedMsByPackage[payload.packageName] ?? 0) + payload.elapsedMs;
    },
    wallExited(today) {
      today.wallExitCount += 1;
    },
    calendarSet(today, {payload}: PayloadAction<Calendar>) {
      today.calendar = payload;
    },
    dayEnded: (_today, _action: PayloadAction<DayTotals>) => initialState,
  },
  extraReducers: builder =>
    builder.addCase(attemptFinished, (today, {payload}) => {
      if (payload.passed && payload.purpose !== 'practice') {
        today.passCount += 1;
      }
    }),
});

export const {timeCharged, wallExited, calendarSet, dayEnded} = todaySlice.actions;

export function getDayTotals({
  calendar,
  usedMsByPackage,
  passCount,
  wallExitCount,
}: Today): DayTotals {
  const guardedMs = Object.values(usedMsByPackage).reduce((sum, usedMs) => sum + usedMs, 0);
  return {dayKey: calendar?.dayKey ?? '', guardedMs, passCount, wallExitCount};
}
