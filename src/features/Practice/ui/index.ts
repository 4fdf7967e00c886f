export * from './PracticeButton';
export * from './PracticeFooter';
export * from './useHasQuestions';
