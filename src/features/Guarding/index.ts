export * from './lib/getAppAccess';
export * from './model/enforcementTask';
export * from './model/fallbackServiceTask';
export * from './model/nativeConfigTask';
