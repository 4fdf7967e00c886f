export * from './model/guardedAppsSlice';
export * from './model/selectors';
