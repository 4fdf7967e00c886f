import {type Budget, budgetEdited, CAP_MINUTES_RANGE} from '../../../entities/Budget';
import type {RuleEdit} from '../../../entities/PendingChange';
import {parseInteger} from '../../../shared/lib/integerRange';

export interface BudgetFormValues {
  enabled: boolean;
  cap: string;
}

/** A single edit: a cap typed while turning the budget off must not apply on its own. */
export function getBudgetEdits(budget: Budget, {enabled, cap}: BudgetFormValues): RuleEdit[] {
  const capMinutes = parseInteger(cap, CAP_MINUTES_RANGE).value;
  const isChanged = enabled !== budget.enabled || capMinutes !== budget.capMinutes;
  return capMinutes !== undefined && isChanged ? [budgetEdited({enabled, capMinutes})] : [];
}
