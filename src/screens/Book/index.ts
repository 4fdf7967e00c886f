export * from './BookScreen';
