export * from './GuardedAppDetailScreen';
