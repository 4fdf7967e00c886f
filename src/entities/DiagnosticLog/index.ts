export * from './model/logSlice';
