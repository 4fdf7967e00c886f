import {existsSync} from 'node:fs';
import path from 'node:path';
import {getChapterPath} from '../corpus/corpusStore';
import {type ChapterKey, MANIFEST} from '../corpus/manifest';
import {PROJECT_ROOT, readJson, writeJson, writeText} from '../lib/files';
import type {SourceChapter, SourceQuestion, SpoiledQuestion, Verdict} from './source.types';

type Collection = 'questions' | 'spoiled' | 'checks';

function getContentPath(collection: Collection, key: ChapterKey): string {
  return getChapterPath(path.join(PROJECT_ROOT, 'content', collection), key);
}

function readList<T>(collection: Collection, key: ChapterKey): T[] {
  const file = getContentPath(collection, key);
  return existsSync(file) ? readJson(file) : [];
}

export function readSourceChapter(key: ChapterKey): SourceChapter {
  return readJson(getContentPath('questions', key));
}

export function readAllSourceChapters(): SourceChapter[] {
  return MANIFEST.books
    .flatMap(book => book.chapters.map(({number}) => ({book: book.id, chapter: number})))
    .filter(key => existsSync(getContentPath('questions', key)))
    .map(readSourceChapter);
}

export function listQuestions(chapters: SourceChapter[]): SourceQuestion[] {
  return chapters.flatMap(({sections}) => sections.flatMap(({questions}) => questions));
}

export function writeSourceChapter(chapter: SourceChapter): void {
  writeJson(getContentPath('questions', chapter), chapter);
}

export function readSpoiledQuestions(key: ChapterKey): SpoiledQuestion[] {
  return readList('spoiled', key);
}

export function writeSpoiledQuestions(key: ChapterKey, questions: SpoiledQuestion[]): void {
  writeJson(getContentPath('spoiled', key), questions);
}

export function readVerdicts(key: ChapterKey): Verdict[] {
  return readList('checks', key);
}

/** Verdicts are append-only, one a line, so that a failure stays on record. */
export function appendVerdicts(key: ChapterKey, verdicts: Verdict[]): void {
  const lines = [...readVerdicts(key), ...verdicts].map(verdict => JSON.stringify(verdict));
  writeText(getContentPath('checks', key), `[\n${lines.join(',\n')}\n]\n`);
}
