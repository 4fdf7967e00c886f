import {readFileSync} from 'node:fs';
import {readCorpusChapter} from '../corpus/corpusStore';
import type {ChapterKey} from '../corpus/manifest';
import {formatBatch, parseVerdict} from './checkBatch';
import {
  type CheckItem,
  createQuestionItem,
  createSummaryItem,
  getCheckStatus,
  listCheckItems,
} from './checkItems';
import {
  appendVerdicts,
  readSourceChapter,
  readSpoiledQuestions,
  readVerdicts,
} from './contentStore';

function listUncheckedItems(key: ChapterKey): CheckItem[] {
  const chapter = readSourceChapter(key);
  const verdicts = readVerdicts(key);
  const unansweredSpoiled = readSpoiledQuestions(key).filter(
    ({id}) => !verdicts.some(verdict => verdict.id === id),
  );
  const spoiledItems = chapter.sections.flatMap(section =>
    unansweredSpoiled
      .filter(question => question.section === section.number)
      .map(question => createQuestionItem(createSummaryItem(chapter, section), question)),
  );
  return [...listCheckItems(chapter), ...spoiledItems].filter(
    item => getCheckStatus(item, verdicts) === 'unchecked',
  );
}

/** Prints the blind items first. Explanations reveal the key, so they wait until none is left. */
export function printBatch(key: ChapterKey): void {
  const items = listUncheckedItems(key);
  const blindItems = items.filter(({kind}) => kind !== 'explanation');
  console.log(formatBatch(blindItems.length > 0 ? blindItems : items, readCorpusChapter(key)));
}

export function recordVerdicts(key: ChapterKey, verdictFile: string): void {
  const items = listUncheckedItems(key);
  const lines = readFileSync(verdictFile, 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '');
  appendVerdicts(
    key,
    lines.map(line => parseVerdict(line, items)),
  );
  console.log(`Recorded ${lines.length} verdicts; ${listUncheckedItems(key).length} items remain.`);
}

export function printFailures(key: ChapterKey): void {
  const verdicts = readVerdicts(key);
  const failedItems = listCheckItems(readSourceChapter(key)).filter(
    item => getCheckStatus(item, verdicts) === 'failed',
  );
  for (const item of failedItems) {
    for (const {answerIndex, faults, note = ''} of verdicts.filter(
      ({hash}) => hash === item.hash,
    )) {
      console.log(`${item.id} ${item.kind} [${faults.join(',')}] ${note}`);
      if (item.kind === 'question' && answerIndex !== item.question.correctIndex) {
        console.log(`  the checker chose: ${item.question.options[answerIndex ?? -1] ?? 'none'}`);
      }
    }
  }
}
