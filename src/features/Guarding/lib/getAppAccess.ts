import {isBudgetSpent} from '../../../entities/Budget';
import {isExemptPackage, selectGuardStatus} from '../../../entities/Device';
import {getGrantRemainingMs} from '../../../entities/Grant';
import {isScheduledAt} from '../../../entities/Schedule';

export type AppAccess = 'unguarded' | 'outsideSchedule' | 'budgetSpent' | 'granted' | 'needsQuiz';

/** What happens when `packageName` is opened at `minuteOfWeek`. */
export function getAppAccess(
  state: RootState,
  packageName: string,
  minuteOfWeek: number,
): AppAccess {
  if (
    !state.guardedApps[packageName]?.enabled ||
    isExemptPackage(packageName, state.device.systemPackages) ||
    selectGuardStatus(state) === 'off'
  ) {
    return 'unguarded';
  }
  if (!isScheduledAt(state.schedules, packageName, minuteOfWeek)) {
    return 'outsideSchedule';
  }
  if (isBudgetSpent(state.budget)) {
    return 'budgetSpent';
  }
  return getGrantRemainingMs(state.grants, packageName) > 0 ? 'granted' : 'needsQuiz';
}
