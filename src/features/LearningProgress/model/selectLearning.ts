import {createSelector} from '@reduxjs/toolkit';
import type {QuestionBank} from '../../../entities/QuestionBank';
import {summarizeLearning} from '../lib/summarizeLearning';

export const selectLearning = createSelector(
  (_state: RootState, bank: QuestionBank) => bank,
  (state: RootState) => state.pastAnswers,
  (state: RootState) => state.todayAnswers,
  (state: RootState) => state.reading.markedLearntIds,
  (bank, pastAnswers, todayAnswers, markedLearntIds) =>
    summarizeLearning(bank, {...pastAnswers, ...todayAnswers}, markedLearntIds),
);
