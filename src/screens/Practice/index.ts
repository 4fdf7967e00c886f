export * from './PracticeScreen';
