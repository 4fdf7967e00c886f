export * from './LooseningQuizScreen';
