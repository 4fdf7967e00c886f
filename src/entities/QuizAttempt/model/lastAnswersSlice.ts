import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from '../../../shared/lib/zod';

export const lastAnswersSchema = z.record(z.string(), z.boolean());

/** Whether each question's latest answer was right, by id. An id may have left the bank. */
export type LastAnswers = z.infer<typeof lastAnswersSchema>;

export const lastAnswersSlice = createSlice({
  name: 'lastAnswers',
  initialState: {} as LastAnswers,
  reducers: {
    answerRecorded(lastAnswers, {payload}: PayloadAction<{questionId: string; correct: boolean}>) {
      lastAnswers[payload.questionId] = payload.correct;
    },
  },
});

export const {answerRecorded} = lastAnswersSlice.actions;
