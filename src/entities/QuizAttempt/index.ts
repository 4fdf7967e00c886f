export * from './model/answerSlices';
export * from './model/attemptsSlice';
