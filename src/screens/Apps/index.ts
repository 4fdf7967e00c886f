export * from './AppsScreen';
