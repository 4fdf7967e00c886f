export * from './BookRow';
export * from './ProgressRow';
export * from './useLearning';
export * from './useProgressCaption';
