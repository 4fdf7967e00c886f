export * from './BookmarkToggle';
