export * from './model/pendingChangeSlice';
