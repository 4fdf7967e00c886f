export * from './ProgressScreen';
