export * from './QuizWallScreen';
