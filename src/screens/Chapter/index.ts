export * from './ChapterScreen';
