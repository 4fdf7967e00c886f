export * from './GatingQuiz';
export * from './QuizStep';
export * from './StepLayout';
