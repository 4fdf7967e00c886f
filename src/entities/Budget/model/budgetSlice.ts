import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createIntegerSchema, type IntegerRange} from '../../../shared/lib/integerRange';
import {MINUTE_MS} from '../../../shared/lib/time';
import {z} from '../../../shared/lib/zod';
import {dayEnded, timeCharged} from '../../DailyUsage';

export const CAP_MINUTES_RANGE: IntegerRange = {min: 5, max: 600};

export const budgetSchema = z.object({
  enabled: z.boolean(),
  capMinutes: createIntegerSchema(CAP_MINUTES_RANGE),
  usedMsToday: z.number().check(z.gte(0)),
});

export type Budget = z.infer<typeof budgetSchema>;

const initialState: Budget = {enabled: false, capMinutes: 60, usedMsToday: 0};

export const budgetSlice = createSlice({
  name: 'budget',
  initialState,
  reducers: {
    budgetEdited(
      budget,
      {payload}: PayloadAction<Partial<Pick<Budget, 'enabled' | 'capMinutes'>>>,
    ) {
      Object.assign(budget, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timeCharged, (budget, {payload}) => {
        if (budget.enabled) {
          budget.usedMsToday += payload.elapsedMs;
        }
      })
      .addCase(dayEnded, budget => {
        budget.usedMsToday = 0;
      }),
});

export const {budgetEdited} = budgetSlice.actions;

/** Infinity while the budget is off. */
export function getBudgetRemainingMs({enabled, capMinutes, usedMsToday}: Budget): number {
  return enabled ? Math.max(0, capMinutes * MINUTE_MS - usedMsToday) : Infinity;
}

export function isBudgetSpent(budget: Budget): boolean {
  return getBudgetRemainingMs(budget) === 0;
}
