export * from './lib/guardedIntervals';
export * from './model/schedulesSlice';
