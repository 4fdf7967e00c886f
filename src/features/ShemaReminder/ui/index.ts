export * from './ShemaSwitchRow';
export * from './ShemaVerse';
