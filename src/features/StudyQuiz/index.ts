export * from './model/answerQuestion';
export * from './model/startQuiz';
