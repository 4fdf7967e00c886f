export * from './lib/formatSchedule';
export * from './lib/guardedIntervals';
export * from './lib/parseTimeOfDay';
export * from './model/presets';
export * from './model/schedulesSlice';
