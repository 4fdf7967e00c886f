export * from './LogScreen';
