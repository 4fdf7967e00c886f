export * from './MistakesScreen';
