import {readFileSync} from 'node:fs';
import {readCorpusChapter} from '../corpus/corpusStore';
import type {ChapterKey} from '../corpus/manifest';
import {
  listQuestions,
  readSourceChapter,
  readSpoiledQuestions,
  writeSourceChapter,
  writeSpoiledQuestions,
} from './contentStore';
import {compileDraft, formatDraft} from './draft';
import {findCopiedRuns, findFormErrors} from './formChecks';
import {MAX_GUESSING_SCORE, scoreGuessing} from './guessing';

export function printChapterText(key: ChapterKey): void {
  for (const {number, title, paragraphs} of readCorpusChapter(key).sections) {
    console.log(`## ${number} ${title}\n${paragraphs.join('\n')}\n`);
  }
}

export function printDraft(key: ChapterKey): void {
  console.log(
    formatDraft(readSourceChapter(key), readSpoiledQuestions(key), readCorpusChapter(key)),
  );
}

/** Replaces the chapter's questions with those of `draftFile`, unless the draft has errors. */
export function saveDraft(key: ChapterKey, draftFile: string): void {
  const corpus = readCorpusChapter(key);
  const draft = new TextDecoder().decode(readFileSync(draftFile));
  const {chapter, spoiled, errors} = compileDraft(key, draft, corpus);
  errors.push(...findFormErrors([chapter]), ...findCopiedRuns(chapter, corpus));
  if (chapter.sections.length === 0) {
    errors.push(`${draftFile} has no "## NUMBER" section`);
  }
  if (errors.length > 0) {
    throw new Error(`${errors.join('\n')}\nNothing was saved.`);
  }
  writeSourceChapter(chapter);
  writeSpoiledQuestions(key, spoiled);

  const questions = listQuestions([chapter]);
  console.log(
    `Saved ${questions.length} questions on ${chapter.sections.length} sections, and ${spoiled.length} spoiled.`,
  );
  for (const {strategy, score, solvedIds} of scoreGuessing(questions)) {
    const detail = score > MAX_GUESSING_SCORE ? ` TOO HIGH; solves ${solvedIds.join(' ')}` : '';
    console.log(`${strategy}: ${Math.round(score * 100)}%${detail}`);
  }
}
