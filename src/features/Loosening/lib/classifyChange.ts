import {isBudgetSpent} from '../../../entities/Budget';
import type {Loosening, PendingChange, RuleEdit} from '../../../entities/PendingChange';
import {findLoosenings} from './findLoosenings';
import {applyEdits, type Rules} from './rules';

export type ChangeOutcome = 'immediate' | 'quiz' | 'refused';

export interface ChangePlan {
  /** What happens to `deferred`; 'immediate' when it is empty. */
  outcome: ChangeOutcome;
  /** Applied at once, whatever the outcome. */
  immediateEdits: RuleEdit[];
  deferred: PendingChange;
  /** Whether `immediateEdits` use up today's budget, which needs the user's confirmation. */
  spendsBudget: boolean;
}

/** These stay available on a spent day, so that the app remains voluntary. */
const OPT_OUT_KINDS: ReadonlyArray<Loosening['kind']> = ['protectionOff', 'consentOff'];

export function isRefusedUntilMidnight(rules: Rules, loosenings: readonly Loosening[]): boolean {
  return isBudgetSpent(rules.budget) && loosenings.some(({kind}) => !OPT_OUT_KINDS.includes(kind));
}

/**
 * The only place that decides whether `edits` apply at once, take a quiz or wait for midnight.
 * `quizAvailable` is false when the bank is too small; consent can then be withdrawn without one.
 */
export function classifyChange(
  rules: Rules,
  edits: readonly RuleEdit[],
  quizAvailable: boolean,
): ChangePlan {
  const needsQuiz = (candidates: readonly RuleEdit[]): boolean =>
    findLoosenings(rules, applyEdits(rules, candidates)).some(
      ({kind}) => quizAvailable || kind !== 'consentOff',
    );

  // Edits that each loosen can tighten together, as when an app leaves all of its windows.
  const isWholeChangeImmediate = !needsQuiz(edits);
  const immediateEdits: RuleEdit[] = [];
  const deferredEdits: RuleEdit[] = [];
  for (const edit of edits) {
    if (isWholeChangeImmediate || !needsQuiz([...immediateEdits, edit])) {
      immediateEdits.push(edit);
    } else {
      deferredEdits.push(edit);
    }
  }

  const tightenedRules = applyEdits(rules, immediateEdits);
  const loosenings = findLoosenings(tightenedRules, applyEdits(tightenedRules, deferredEdits));
  const deferredOutcome = isRefusedUntilMidnight(tightenedRules, loosenings) ? 'refused' : 'quiz';
  return {
    outcome: isWholeChangeImmediate ? 'immediate' : deferredOutcome,
    immediateEdits,
    deferred: {edits: deferredEdits, loosenings},
    spendsBudget: !isBudgetSpent(rules.budget) && isBudgetSpent(tightenedRules.budget),
  };
}
