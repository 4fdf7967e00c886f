import {type Budget, budgetEdited, CAP_MINUTES_RANGE} from '../../../entities/Budget';
import type {RuleEdit} from '../../../entities/PendingChange';
import {parseInteger} from '../../../shared/lib/integerRange';

export interface BudgetFormValues {
  enabled: boolean;
  cap: string;
}

/** Ignores `cap` while the switch is off. */
export function getBudgetEdits(budget: Budget, {enabled, cap}: BudgetFormValues): RuleEdit[] {
  if (!enabled) {
    return budget.enabled ? [budgetEdited({enabled})] : [];
  }
  const capMinutes = parseInteger(cap, CAP_MINUTES_RANGE).value;
  const isChanged = enabled !== budget.enabled || capMinutes !== budget.capMinutes;
  return capMinutes !== undefined && isChanged ? [budgetEdited({enabled, capMinutes})] : [];
}
