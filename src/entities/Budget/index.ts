export * from './model/budgetSlice';
