export * from './lib/advanceCalendar';
export * from './model/pastDaysSlice';
export * from './model/todaySlice';
