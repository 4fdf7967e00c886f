import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Quiz, QuizItem, QuizTarget} from './quiz.types';

export const QUIZ_LENGTH = 3;

function getQuizKey(target: QuizTarget): string {
  return target.purpose === 'unlock' ? `unlock:${target.packageName}` : target.purpose;
}

/** Open quizzes, at most one for each target. Never stored. */
export const quizzesSlice = createSlice({
  name: 'quizzes',
  initialState: {} as Record<string, Quiz>,
  reducers: {
    quizStarted(quizzes, {payload}: PayloadAction<{target: QuizTarget; quiz: Quiz}>) {
      quizzes[getQuizKey(payload.target)] = payload.quiz;
    },
    questionAnswered(
      quizzes,
      {payload}: PayloadAction<{target: QuizTarget; answer: QuizItem['answer']}>,
    ) {
      const quiz = quizzes[getQuizKey(payload.target)];
      const item = quiz?.items[quiz.currentIndex];
      if (item) {
        item.answer = payload.answer;
      }
    },
    quizAdvanced(quizzes, {payload}: PayloadAction<QuizTarget>) {
      const quiz = quizzes[getQuizKey(payload)];
      if (quiz?.items[quiz.currentIndex]?.answer && quiz.currentIndex < quiz.items.length - 1) {
        quiz.currentIndex += 1;
      }
    },
    quizClosed(quizzes, {payload}: PayloadAction<QuizTarget>) {
      delete quizzes[getQuizKey(payload)];
    },
  },
});

export const {quizStarted, questionAnswered, quizAdvanced, quizClosed} = quizzesSlice.actions;

export function selectQuiz(state: RootState, target: QuizTarget): Quiz | undefined {
  return state.quizzes[getQuizKey(target)];
}

export function countCorrectAnswers(quiz: Quiz): number {
  return quiz.items.filter(({answer}) => answer?.correct).length;
}

export function isQuizFullyAnswered(quiz: Quiz): boolean {
  return quiz.items.every(({answer}) => answer);
}

export function isQuizPassed(quiz: Quiz | undefined): boolean {
  return quiz !== undefined && countCorrectAnswers(quiz) === quiz.items.length;
}
