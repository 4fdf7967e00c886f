export * from './model/recoverySlice';
export * from './model/storageStatusSlice';
