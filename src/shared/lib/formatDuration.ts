import {i18n} from '../config/i18n';

/** Formats whole minutes in words, such as "שעתיים ו־5 דקות". */
export function formatDuration(totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  if (hourCount === 0) {
    return i18n.t('common.minutes', {count: minuteCount});
  }
  const hours = i18n.t('common.hours', {count: hourCount});
  return minuteCount === 0 ? hours : i18n.t('common.hoursAndMinutes', {hours, count: minuteCount});
}
