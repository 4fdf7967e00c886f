import {i18n} from '../../../shared/config/i18n';
import type {ScheduleHours} from './guardedIntervals';

const DAY_NAMES = i18n.t('common.weekdays', {returnObjects: true});

/** `days` must be sorted and not empty. */
export function formatDays(days: readonly number[]): string {
  const getName = (day: number): string => DAY_NAMES[day] ?? '';
  const first = Math.min(...days);
  const last = Math.max(...days);
  if (days.length === DAY_NAMES.length) {
    return i18n.t('schedules.everyDay');
  }
  if (days.length > 2 && last - first === days.length - 1) {
    return i18n.t('schedules.dayRange', {first: getName(first), last: getName(last)});
  }
  return days.map(getName).join(', ');
}

/** Uses words, not a dash: a dashed range of two times reads backwards in right-to-left text. */
export function formatHours({start, end}: Omit<ScheduleHours, 'days'>): string {
  if (start === end) {
    return i18n.t('schedules.allDay');
  }
  if (end === '00:00') {
    return i18n.t('schedules.untilMidnight', {start});
  }
  return i18n.t(end < start ? 'schedules.overnightRange' : 'schedules.timeRange', {start, end});
}
