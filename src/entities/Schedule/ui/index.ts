export * from './WeekChart';
