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
  if (state.guardedApps[packageName]?.minutesPerPass === 1 && grantMs <= budgetMs) {
    return {kind: 'shortGrant', remainingMs: grantMs, noticeMs: 15 * SECOND_MS};
  }
  return budgetMs <= grantMs
    ? {kind: 'budget', remainingMs: budgetMs, noticeMs: MINUTE_MS}
    : {kind: 'grant', remainingMs: grantMs, noticeMs: MINUTE_MS};
}
