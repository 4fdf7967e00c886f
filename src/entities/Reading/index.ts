export * from './model/readingSlice';
