import {trimInput} from '../../../shared/lib/normalizeText';

/** Converts a typed time (`9`, `9:00`, `9.30`, `930`, `24:00`) to HH:mm; undefined if invalid. */
export function parseTimeOfDay(text: string): string | undefined {
  const [, hours, minutes = '00'] =
    /^(\d{1,2})(?:\s*[:.,]?\s*([0-5]\d))?$/.exec(trimInput(text)) ?? [];
  if (hours === undefined) {
    return undefined;
  }
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') {
    return '00:00';
  }
  return Number(hours) < 24 ? time : undefined;
}
