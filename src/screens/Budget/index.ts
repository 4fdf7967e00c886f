export * from './BudgetScreen';
