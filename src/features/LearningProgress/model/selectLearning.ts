import {createSelector} from '@reduxjs/toolkit';
import type {QuestionBank} from '../../../entities/QuestionBank';
import {summarizeLearning} from '../lib/summarizeLearning';

export const selectLearning = createSelector(
  (_state: RootState, bank: QuestionBank) => bank,
  (state: RootState) => state.lastAnswers,
  (state: RootState) => state.reading.markedLearntIds,
  summarizeLearning,
);
