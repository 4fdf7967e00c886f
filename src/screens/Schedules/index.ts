export * from './SchedulesScreen';
