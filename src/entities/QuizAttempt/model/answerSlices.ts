import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from '../../../shared/lib/zod';

// Today's answers are a slice of their own, so that a tap does not rewrite the whole history.

export const lastAnswersSchema = z.record(z.string(), z.boolean());

/** Whether each question's latest answer was right, by id. An id may have left the bank. */
export type LastAnswers = z.infer<typeof lastAnswersSchema>;

export const todayAnswersSlice = createSlice({
  name: 'todayAnswers',
  initialState: {} as LastAnswers,
  reducers: {
    answerRecorded(answers, {payload}: PayloadAction<{questionId: string; correct: boolean}>) {
      answers[payload.questionId] = payload.correct;
    },
    answersArchived: (_answers, _action: PayloadAction<LastAnswers>) => ({}),
  },
});

export const {answerRecorded, answersArchived} = todayAnswersSlice.actions;

export const pastAnswersSlice = createSlice({
  name: 'pastAnswers',
  initialState: {} as LastAnswers,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(answersArchived, (answers, {payload}) => {
      Object.assign(answers, payload);
    }),
});

export function selectLastAnswer(state: RootState, questionId: string): boolean | undefined {
  return state.todayAnswers[questionId] ?? state.pastAnswers[questionId];
}
