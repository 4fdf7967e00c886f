import {createSlice} from '@reduxjs/toolkit';
import {z} from '../../../shared/lib/zod';
import {dayEnded, type DayTotals, dayTotalsSchema} from './todaySlice';

const MAX_DAYS = 365;

export const pastDaysSchema = z.array(dayTotalsSchema);

/** Totals of ended days, oldest first. A `dayKey` can repeat after the clock was set back. */
export const pastDaysSlice = createSlice({
  name: 'pastDays',
  initialState: [] as DayTotals[],
  reducers: {},
  extraReducers: builder =>
    builder.addCase(dayEnded, (days, {payload}) => [...days, payload].slice(-MAX_DAYS)),
});
