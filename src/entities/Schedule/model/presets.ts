import type {ScheduleHours} from '../lib/guardedIntervals';

export const SCHEDULE_PRESETS = {
  work: {days: [0, 1, 2, 3, 4], start: '09:00', end: '17:00'},
  night: {days: [0, 1, 2, 3, 4, 5, 6], start: '22:00', end: '07:00'},
} satisfies Record<string, ScheduleHours>;
