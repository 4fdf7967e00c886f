export * from './model/startPractice';
