export * from './model/cooldownSlice';
export type * from './model/quiz.types';
export * from './model/quizzesSlice';
