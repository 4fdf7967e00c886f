export * from './ReaderScreen';
