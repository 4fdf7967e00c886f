export * from './BudgetSummary';
export * from './useTimeUntilReset';
