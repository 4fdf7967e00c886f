import {selectGuardStatus} from '../../../entities/Device';
import type {QuestionBank} from '../../../entities/QuestionBank';
import {isQuizPassed, QUIZ_LENGTH, selectQuiz} from '../../../entities/Quiz';
import {selectUninstallGraceMs, type Wall} from '../../../entities/Wall';
import {getMinuteOfWeek, MINUTE_MS, type TimeZone} from '../../../shared/lib/time';
import type {ClockReading} from '../../../shared/native/guardBridge';
import {getAppAccess} from './getAppAccess';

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

function isProtectedScreenInFront(state: RootState): boolean {
  return (
    state.settings.uninstallProtection &&
    state.device.settingsScreen !== 'none' &&
    selectGuardStatus(state) === 'on'
  );
}

/**
 * In split screen the focused app comes first, for the wall and for the charge. A wall whose quiz
 * is passed stays up, uncharged, until the user continues.
 */
export function decideGuard(state: RootState, {now, zone, bank}: DecisionContext): GuardDecision {
  const decision: GuardDecision = {wall: null, chargedPackage: null, recheckDelayMs: Infinity};
  const {foreground} = state.device;
  if (foreground.packageName === null) {
    return decision;
  }

  const minuteOfWeek = getMinuteOfWeek(now.wallMs, zone);
  for (const packageName of [foreground.packageName, ...foreground.adjacentPackages]) {
    const access = getAppAccess(state, packageName, minuteOfWeek);
    const isShowingPass = isQuizPassed(selectQuiz(state, {purpose: 'unlock', packageName}));
    if (access === 'budgetSpent') {
      decision.wall ??= {reason: 'budget', packageName};
    } else if (access === 'needsQuiz' || (access === 'granted' && isShowingPass)) {
      decision.wall ??= {reason: 'unlock', packageName};
    } else if (access === 'granted') {
      decision.chargedPackage ??= packageName;
    }
    if (access !== 'unguarded') {
      // Windows and daylight saving change only on a whole minute.
      decision.recheckDelayMs = MINUTE_MS - (now.wallMs % MINUTE_MS);
    }
  }

  if (isProtectedScreenInFront(state) && bank.hasValidQuestions(QUIZ_LENGTH)) {
    const graceMs = selectUninstallGraceMs(state, now);
    if (graceMs === 0 || isQuizPassed(selectQuiz(state, {purpose: 'uninstall'}))) {
      decision.wall = {reason: 'uninstall', packageName: foreground.packageName};
    } else {
      decision.recheckDelayMs = Math.min(decision.recheckDelayMs, graceMs);
    }
  }
  return decision;
}
