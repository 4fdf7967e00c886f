export * from './useEnableService';
