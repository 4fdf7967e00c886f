export * from './GatingQuiz';
export * from './QuizStep';
