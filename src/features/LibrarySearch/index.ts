export * from './lib/buildSnippet';
export * from './lib/findMatches';
export * from './lib/parseQuery';
export type {SearchHit} from './model/scanLibrary';
export * from './model/searchLibrary';
