import {getCorpusSection} from '../corpus/corpusStore';
import type {CorpusChapter} from '../corpus/parseChapter';
import {computeShortHash} from '../lib/hash';
import type {CheckItem} from './checkItems';
import {resolveEvidence} from './evidence';
import {type Fault, FAULTS, type Verdict} from './source.types';

const OPTION_LETTERS = ['A', 'B', 'C', 'D'];
const NO_RIGHT_OPTION = 'X';

/** An opaque name, so that a checker cannot tell spoiled questions from real ones. */
function getToken(item: CheckItem): string {
  return item.hash.slice(0, 6);
}

/** The stored option indexes in the order that the checker sees them. */
function getOptionOrder(item: CheckItem): number[] {
  const getSortKey = (index: number): string => computeShortHash(item.hash, index);
  return [0, 1, 2, 3].sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

function formatItem(item: CheckItem, paragraphs: string[]): string {
  switch (item.kind) {
    case 'summary':
      return `[${getToken(item)}] JUDGE THE SUMMARY ABOVE`;
    case 'question':
      return [
        `[${getToken(item)}] ${item.question.text}`,
        ...getOptionOrder(item).map(
          (index, position) => `${OPTION_LETTERS[position]}. ${item.question.options[index]}`,
        ),
      ].join('\n');
    case 'explanation':
      return [
        `[${getToken(item)}] ${item.question.text}`,
        `ANSWER: ${item.question.options[item.question.correctIndex]}`,
        `EXPLANATION: ${item.question.explanation}`,
        `EXCERPT: ${resolveEvidence(paragraphs, item.question)}`,
      ].join('\n');
  }
}

/** Explanation items follow the blind batch of their chapter, so they repeat no section text. */
export function formatBatch(items: CheckItem[], corpus: CorpusChapter): string {
  const sections = [...new Set(items.map(({section}) => section))];
  const blocks = sections.flatMap(section => {
    const {paragraphs} = getCorpusSection(corpus, section.number);
    const sectionItems = items
      .filter(item => item.section === section)
      .sort(
        (first, second) =>
          second.kind.localeCompare(first.kind) || first.hash.localeCompare(second.hash),
      );
    const isBlind = sectionItems.some(({kind}) => kind !== 'explanation');
    return [
      `## ${section.number} ${section.title}`,
      ...(isBlind ? [paragraphs.join('\n'), `SUMMARY: ${section.summary}`] : []),
      ...sectionItems.map(item => formatItem(item, paragraphs)),
    ];
  });
  return blocks.join('\n\n');
}

function parseFaults(field: string): Fault[] {
  if (field === 'ok') {
    return [];
  }
  return field.split(',').map(name => {
    const fault = FAULTS.find(candidate => candidate === name);
    if (!fault) {
      throw new Error(`Unknown fault "${name}"; expected ok or ${FAULTS.join(', ')}`);
    }
    return fault;
  });
}

function parseAnswerIndex(item: CheckItem, letter: string): number | null {
  const answerIndex = getOptionOrder(item)[OPTION_LETTERS.indexOf(letter)];
  if (answerIndex === undefined && letter !== NO_RIGHT_OPTION) {
    throw new Error(
      `${getToken(item)}: answer "${letter}" is not A, B, C, D or ${NO_RIGHT_OPTION}`,
    );
  }
  return answerIndex ?? null;
}

/** Parses `TOKEN [LETTER] ok|FAULT[,FAULT] [NOTE]`; only a question takes a letter. */
export function parseVerdict(line: string, items: CheckItem[]): Verdict {
  const [token, ...fields] = line.trim().split(/\s+/);
  const item = items.find(candidate => getToken(candidate) === token);
  if (!item) {
    throw new Error(`Token "${token}" names no unchecked item of this chapter`);
  }
  const answerIndex =
    item.kind === 'question' ? parseAnswerIndex(item, fields.shift() ?? '') : undefined;
  const faults = parseFaults(fields.shift() ?? '');
  return {
    kind: item.kind,
    id: item.id,
    hash: item.hash,
    answerIndex,
    faults,
    note: fields.join(' ') || undefined,
  };
}
