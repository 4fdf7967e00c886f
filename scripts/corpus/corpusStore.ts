import {existsSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT, readJson} from '../lib/files';
import type {ChapterKey} from './manifest';
import type {CorpusChapter, CorpusSection} from './parseChapter';

export const CORPUS_DIRECTORY = path.join(PROJECT_ROOT, '.corpus');

export function getChapterPath(directory: string, {book, chapter}: ChapterKey): string {
  return path.join(directory, book, `${chapter}.json`);
}

export function isCorpusImported(): boolean {
  return existsSync(CORPUS_DIRECTORY);
}

export function assertCorpusImported(): void {
  if (!isCorpusImported()) {
    throw new Error("The book's text is not imported. Run `npm run corpus` first.");
  }
}

export function readCorpusChapter(key: ChapterKey): CorpusChapter {
  assertCorpusImported();
  return readJson(getChapterPath(CORPUS_DIRECTORY, key));
}

export function getCorpusSection(chapter: CorpusChapter, sectionNumber: number): CorpusSection {
  const section = chapter.sections.find(({number}) => number === sectionNumber);
  if (!section) {
    throw new Error(`Chapter "${chapter.title}" has no section ${sectionNumber}`);
  }
  return section;
}
