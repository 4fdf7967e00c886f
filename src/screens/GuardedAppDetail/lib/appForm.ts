import {appEdited, type GuardedApp, MINUTES_PER_PASS_RANGE} from '../../../entities/GuardedApp';
import type {RuleEdit} from '../../../entities/PendingChange';
import {getAppSchedules, type Schedule, scheduleLinkSet} from '../../../entities/Schedule';
import {parseInteger} from '../../../shared/lib/integerRange';

export interface AppFormValues {
  minutes: string;
  enabled: boolean;
  scheduleIds: string[];
}

export function getAppFormValues(app: GuardedApp, schedules: readonly Schedule[]): AppFormValues {
  const scheduleIds = getAppSchedules(schedules, app.packageName)
    .map(({id}) => id)
    .sort();
  return {minutes: String(app.minutesPerPass), enabled: app.enabled, scheduleIds};
}

/** One edit for each difference, so that the tightening ones can apply without the rest. */
export function getAppEdits(
  packageName: string,
  stored: AppFormValues,
  edited: AppFormValues,
): RuleEdit[] {
  const minutesPerPass = parseInteger(edited.minutes, MINUTES_PER_PASS_RANGE).value;
  if (minutesPerPass === undefined) {
    return [];
  }
  const addedIds = edited.scheduleIds.filter(id => !stored.scheduleIds.includes(id));
  const removedIds = stored.scheduleIds.filter(id => !edited.scheduleIds.includes(id));
  const edits: RuleEdit[] = [
    ...addedIds.map(id => scheduleLinkSet({id, packageName, linked: true})),
    ...removedIds.map(id => scheduleLinkSet({id, packageName, linked: false})),
  ];
  if (minutesPerPass !== Number(stored.minutes)) {
    edits.push(appEdited({packageName, minutesPerPass}));
  }
  if (edited.enabled !== stored.enabled) {
    edits.push(appEdited({packageName, enabled: edited.enabled}));
  }
  return edits;
}
