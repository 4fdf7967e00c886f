import {getBudgetRemainingMs} from '../../../entities/Budget';
import {getGrantRemainingMs} from '../../../entities/Grant';
import {MINUTE_MS, SECOND_MS} from '../../../shared/lib/time';

export interface TimeLimit {
  kind: 'budget' | 'grant' | 'shortGrant';
  remainingMs: number;
  /** The user is told once, when `remainingMs` falls to this value. */
  noticeMs: number;
}

/** The limit that ends the use of `packageName` first. */
export function getTimeLimit(state: RootState, packageName: string): TimeLimit {
  const budgetMs = getBudgetRemainingMs(state.budget);
  const grantMs = getGrantRemainingMs(state.grants, packageName);
  if (budgetMs <= grantMs) {
    return {kind: 'budget', remainingMs: budgetMs, noticeMs: MINUTE_MS};
  }
  return state.guardedApps[packageName]?.minutesPerPass === 1
    ? {kind: 'shortGrant', remainingMs: grantMs, noticeMs: 15 * SECOND_MS}
    : {kind: 'grant', remainingMs: grantMs, noticeMs: MINUTE_MS};
}
