export * from './lib/classifyChange';
export * from './lib/rules';
export * from './model/addGuardedApp';
export * from './model/requestChange';
