import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from '../../../shared/lib/zod';

/** Attempts are kept to avoid repeating their questions; totals live in DailyUsage. */
const MAX_ATTEMPTS = 20;

const attemptSchema = z.object({
  id: z.string(),
  purpose: z.enum(['unlock', 'loosen', 'uninstall', 'practice']),
  packageName: z.optional(z.string()),
  questionIds: z.array(z.string()),
  correctCount: z.int(),
  passed: z.boolean(),
  startedAt: z.number(),
  finishedAt: z.number(),
});

export const attemptsSchema = z.array(attemptSchema);

export type QuizAttempt = z.infer<typeof attemptSchema>;

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState: [] as QuizAttempt[],
  reducers: {
    attemptFinished: (attempts, {payload}: PayloadAction<QuizAttempt>) =>
      [...attempts, payload].slice(-MAX_ATTEMPTS),
  },
});

export const {attemptFinished} = attemptsSlice.actions;
