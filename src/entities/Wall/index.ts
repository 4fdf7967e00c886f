export * from './model/wallSlice';
