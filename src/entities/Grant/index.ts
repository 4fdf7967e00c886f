export * from './model/grantsSlice';
