export * from './model/attemptsSlice';
export * from './model/lastAnswersSlice';
