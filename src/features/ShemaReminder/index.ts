export * from './model/shemaTask';
