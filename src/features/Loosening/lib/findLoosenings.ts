import type {Loosening} from '../../../entities/PendingChange';
import {coversInterval, getGuardedIntervals} from '../../../entities/Schedule';
import {selectHasConsent} from '../../../entities/Settings';
import type {Rules} from './rules';

function findAppLoosenings(before: Rules, after: Rules): Loosening[] {
  const loosenings: Loosening[] = [];
  for (const {packageName, label: appLabel, enabled, minutesPerPass} of Object.values(
    before.guardedApps,
  )) {
    const editedApp = after.guardedApps[packageName];
    if (!editedApp) {
      loosenings.push({kind: 'removeApp', appLabel});
      continue;
    }
    if (enabled && !editedApp.enabled) {
      loosenings.push({kind: 'disableApp', appLabel});
    }
    if (editedApp.minutesPerPass > minutesPerPass) {
      loosenings.push({
        kind: 'minutesUp',
        appLabel,
        fromMinutes: minutesPerPass,
        toMinutes: editedApp.minutesPerPass,
      });
    }
  }
  return loosenings;
}

/** Disabled and uninstalled apps count too, since their rules can come back without a quiz. */
function findScheduleLoosenings(before: Rules, after: Rules): Loosening[] {
  const changedWindows = [
    ...before.schedules.filter(schedule => !after.schedules.includes(schedule)),
    ...after.schedules.filter(schedule => !before.schedules.includes(schedule)),
  ];
  const affectedPackages = new Set(changedWindows.flatMap(({packageNames}) => packageNames));
  const appLabels = Object.values(after.guardedApps)
    .filter(({packageName}) => affectedPackages.has(packageName))
    .filter(({packageName}) => {
      const intervalsAfter = getGuardedIntervals(after.schedules, packageName);
      return !getGuardedIntervals(before.schedules, packageName).every(interval =>
        coversInterval(intervalsAfter, interval),
      );
    })
    .map(({label}) => label);
  return appLabels.length > 0 ? [{kind: 'widenSchedule', appLabels}] : [];
}

function findBudgetLoosenings({budget: before}: Rules, {budget: after}: Rules): Loosening[] {
  if (before.enabled && !after.enabled) {
    return [{kind: 'budgetOff'}];
  }
  if (before.enabled && after.capMinutes > before.capMinutes) {
    return [{kind: 'budgetUp', fromMinutes: before.capMinutes, toMinutes: after.capMinutes}];
  }
  return [];
}

function findProtectionLoosenings(before: Rules, after: Rules): Loosening[] {
  const loosenings: Loosening[] = [];
  if (before.settings.uninstallProtection && !after.settings.uninstallProtection) {
    loosenings.push({kind: 'protectionOff'});
  }
  if (before.settings.uninstallProtection && selectHasConsent(before) && !selectHasConsent(after)) {
    loosenings.push({kind: 'consentOff'});
  }
  return loosenings;
}

/** Judges a change by its effect: lists every way in which `after` is weaker than `before`. */
export function findLoosenings(before: Rules, after: Rules): Loosening[] {
  return [
    ...findAppLoosenings(before, after),
    ...findScheduleLoosenings(before, after),
    ...findBudgetLoosenings(before, after),
    ...findProtectionLoosenings(before, after),
  ];
}
