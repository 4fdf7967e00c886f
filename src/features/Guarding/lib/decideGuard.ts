import {isBudgetSpent} from '../../../entities/Budget';
import {isExemptPackage, selectGuardStatus} from '../../../entities/Device';
import {getGrantRemainingMs} from '../../../entities/Grant';
import type {QuestionBank} from '../../../entities/QuestionBank';
import {isQuizPassed, QUIZ_LENGTH, selectQuiz} from '../../../entities/Quiz';
import {isScheduledAt} from '../../../entities/Schedule';
import {selectUninstallGraceMs, type Wall} from '../../../entities/Wall';
import {getMinuteOfWeek, MINUTE_MS, type TimeZone} from '../../../shared/lib/time';
import type {ClockReading} from '../../../shared/native/guardBridge';

export interface GuardDecision {
  wall: Wall | null;
  /** The app whose time is running. */
  chargedPackage: string | null;
  /** When a window or the uninstall grace period can change the decision, with no event. */
  recheckDelayMs: number;
}

interface DecisionContext {
  now: ClockReading;
  zone: TimeZone;
  bank: Pick<QuestionBank, 'hasValidQuestions'>;
}

/** Returns null when the guarded app may run. A passed quiz stays up until the user leaves it. */
function decideAppWall(state: RootState, packageName: string): Wall | null {
  if (isBudgetSpent(state.budget)) {
    return {reason: 'budget', packageName};
  }
  const hasGrant = getGrantRemainingMs(state.grants, packageName) > 0;
  const isShowingPass = isQuizPassed(selectQuiz(state, {purpose: 'unlock', packageName}));
  return hasGrant && !isShowingPass ? null : {reason: 'unlock', packageName};
}

function needsUninstallWall(state: RootState, {now, bank}: DecisionContext): boolean {
  const isProtectedScreen =
    state.settings.uninstallProtection &&
    state.device.permissions.service &&
    state.device.settingsScreen !== 'none';
  if (!isProtectedScreen || !bank.hasValidQuestions(QUIZ_LENGTH)) {
    return false;
  }
  return (
    selectUninstallGraceMs(state, now) === 0 ||
    isQuizPassed(selectQuiz(state, {purpose: 'uninstall'}))
  );
}

export function decideGuard(state: RootState, context: DecisionContext): GuardDecision {
  const {now, zone} = context;
  const {foreground, systemPackages} = state.device;
  if (foreground.packageName === null || selectGuardStatus(state) === 'off') {
    return {wall: null, chargedPackage: null, recheckDelayMs: Infinity};
  }

  const enabledPackages = [foreground.packageName, ...foreground.adjacentPackages].filter(
    packageName =>
      state.guardedApps[packageName]?.enabled && !isExemptPackage(packageName, systemPackages),
  );
  const guardedApps = enabledPackages
    .filter(packageName =>
      isScheduledAt(state.schedules, packageName, getMinuteOfWeek(now.wallMs, zone)),
    )
    .map(packageName => ({packageName, wall: decideAppWall(state, packageName)}));
  const uninstallWall: Wall | null = needsUninstallWall(state, context)
    ? {reason: 'uninstall', packageName: foreground.packageName}
    : null;

  // Windows and daylight saving change only on a whole minute.
  const scheduleDelayMs =
    enabledPackages.length > 0 ? MINUTE_MS - (now.wallMs % MINUTE_MS) : Infinity;
  return {
    wall: uninstallWall ?? guardedApps.find(({wall}) => wall)?.wall ?? null,
    chargedPackage: guardedApps.find(({wall}) => !wall)?.packageName ?? null,
    recheckDelayMs: Math.min(scheduleDelayMs, selectUninstallGraceMs(state, now) || Infinity),
  };
}
