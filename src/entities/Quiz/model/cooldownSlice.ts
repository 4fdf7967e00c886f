import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {clockReadingSchema, getRemainingMs, SECOND_MS} from '../../../shared/lib/time';
import {z} from '../../../shared/lib/zod';
import type {ClockReading} from '../../../shared/native/guardBridge';

export const COOLDOWN_MS = 30 * SECOND_MS;

export const cooldownSchema = z.nullable(
  z.object({startedAt: clockReadingSchema, questionId: z.string(), chosenOption: z.string()}),
);

/** The last failed gating quiz. It outlives its 30 s, and stays on screen until the retry. */
export type Cooldown = NonNullable<z.infer<typeof cooldownSchema>>;

export const cooldownSlice = createSlice({
  name: 'cooldown',
  initialState: null as Cooldown | null,
  reducers: {
    cooldownStarted: (_cooldown, {payload}: PayloadAction<Cooldown>) => payload,
    cooldownCleared: () => null,
  },
});

export const {cooldownStarted, cooldownCleared} = cooldownSlice.actions;

export function getCooldownRemainingMs(cooldown: Cooldown | null, now: ClockReading): number {
  return getRemainingMs(cooldown?.startedAt, COOLDOWN_MS, now);
}
