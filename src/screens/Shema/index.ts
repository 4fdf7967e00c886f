export * from './ShemaScreen';
