import type {Resolver} from 'react-hook-form';
import {parseTimeOfDay, type Schedule} from '../../../entities/Schedule';
import {i18n} from '../../../shared/config/i18n';

/** The times are as typed. */
export type ScheduleFormValues = Omit<Schedule, 'id'>;

type ErrorCodes = Partial<
  Record<keyof ScheduleFormValues, 'noDays' | 'noApps' | 'time' | 'equalTimes'>
>;

interface ParsedScheduleForm {
  /** The values with HH:mm times; undefined when there is an error. */
  values?: ScheduleFormValues;
  errorCodes: ErrorCodes;
}

export function parseScheduleForm({
  days,
  packageNames,
  ...typed
}: ScheduleFormValues): ParsedScheduleForm {
  const start = parseTimeOfDay(typed.start);
  const end = parseTimeOfDay(typed.end);
  const errorCodes: ErrorCodes = {};
  if (days.length === 0) {
    errorCodes.days = 'noDays';
  }
  if (packageNames.length === 0) {
    errorCodes.packageNames = 'noApps';
  }
  if (!start) {
    errorCodes.start = 'time';
  }
  if (!end) {
    errorCodes.end = 'time';
  } else if (end === start && end !== '00:00') {
    errorCodes.end = 'equalTimes';
  }
  const isValid = start && end && Object.keys(errorCodes).length === 0;
  return {values: isValid ? {days, start, end, packageNames} : undefined, errorCodes};
}

export const resolveScheduleForm: Resolver<ScheduleFormValues> = typedValues => {
  const {values, errorCodes} = parseScheduleForm(typedValues);
  if (values) {
    return {values, errors: {}};
  }
  const errors = Object.entries(errorCodes).map(([field, code]) => [
    field,
    {type: code, message: i18n.t(`schedules.errors.${code}`)},
  ]);
  return {values: {}, errors: Object.fromEntries(errors)};
};

export function hasSameValues(first: ScheduleFormValues, second: ScheduleFormValues): boolean {
  const serialize = ({days, start, end, packageNames}: ScheduleFormValues): string =>
    JSON.stringify([days, start, end, [...packageNames].sort()]);
  return serialize(first) === serialize(second);
}
