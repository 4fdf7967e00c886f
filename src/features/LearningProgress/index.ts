export * from './lib/summarizeLearning';
export * from './model/selectLearning';
