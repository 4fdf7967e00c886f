import {normalizeText, tokenizeText} from '../../src/shared/lib/normalizeText';
import type {CorpusChapter} from '../corpus/parseChapter';
import {listQuestions} from './contentStore';
import type {SourceChapter, SourceQuestion} from './source.types';

const MAX_QUESTION_LENGTH = 140;
const MAX_OPTION_LENGTH = 70;
const MAX_EXPLANATION_LENGTH = 220;
const MAX_EVIDENCE_WORDS = 80;
const SUMMARY_WORDS = {min: 40, max: 120};
const NEAR_DUPLICATE_SIMILARITY = 0.75;
const COPIED_RUN_WORDS = 8;
const CONTEXT_REFERENCE = /(לפי|על פי) (הקטע|הסעיף|הפסקה|הטקסט)|כאמור|לעיל|כל התשובות/;

function findQuestionErrors(question: SourceQuestion): string[] {
  const {text, options, correctIndex, explanation, evidence} = question;
  const evidenceWordCount = evidence.toWord - evidence.fromWord + 1;
  const rules: Array<[holds: boolean, message: string]> = [
    [
      options.length === 4 && new Set(options.map(normalizeText)).size === 4,
      'needs four different options',
    ],
    [options[correctIndex] !== undefined, `correctIndex ${correctIndex} is out of range`],
    [
      text.length > 0 && text.length <= MAX_QUESTION_LENGTH,
      `text needs 1-${MAX_QUESTION_LENGTH} characters`,
    ],
    [
      options.every(({length}) => length > 0 && length <= MAX_OPTION_LENGTH),
      `each option needs 1-${MAX_OPTION_LENGTH} characters`,
    ],
    [
      explanation.length > 0 && explanation.length <= MAX_EXPLANATION_LENGTH,
      `explanation needs 1-${MAX_EXPLANATION_LENGTH} characters`,
    ],
    [
      evidenceWordCount <= MAX_EVIDENCE_WORDS,
      `evidence has ${evidenceWordCount} words, over ${MAX_EVIDENCE_WORDS}`,
    ],
    [
      !CONTEXT_REFERENCE.test([text, ...options].join('\n')),
      'refers to the passage or to other options',
    ],
  ];
  return rules.filter(([holds]) => !holds).map(([, message]) => `${question.id}: ${message}`);
}

function findSummaryErrors({book, chapter, sections}: SourceChapter): string[] {
  return sections.flatMap(({number, summary}) => {
    const wordCount = summary.split(' ').length;
    return wordCount < SUMMARY_WORDS.min || wordCount > SUMMARY_WORDS.max
      ? [
          `${book}-${chapter}-${number}: summary has ${wordCount} words, expected ${SUMMARY_WORDS.min}-${SUMMARY_WORDS.max}`,
        ]
      : [];
  });
}

/** Compares the Jaccard similarity of the words of each question and its right answer. */
function findDuplicateErrors(questions: SourceQuestion[]): string[] {
  const entries = questions.map(({id, text, options, correctIndex}) => {
    const wordSet = new Set(tokenizeText(`${text} ${options[correctIndex]}`));
    return {id, wordSet, words: [...wordSet]};
  });
  return entries.flatMap((first, index) =>
    entries.slice(index + 1).flatMap(second => {
      if (first.id === second.id) {
        return [`${first.id}: duplicate id`];
      }
      const sharedCount = first.words.filter(word => second.wordSet.has(word)).length;
      const similarity = sharedCount / (first.words.length + second.words.length - sharedCount);
      return similarity >= NEAR_DUPLICATE_SIMILARITY
        ? [`${first.id}: near-duplicate of ${second.id}`]
        : [];
    }),
  );
}

export function findFormErrors(chapters: SourceChapter[]): string[] {
  const questions = listQuestions(chapters);
  return [
    ...chapters.flatMap(findSummaryErrors),
    ...questions.flatMap(findQuestionErrors),
    ...findDuplicateErrors(questions),
  ];
}

function listWordRuns(text: string): string[] {
  const words = tokenizeText(text).filter(word => /[א-ת]/.test(word));
  return words
    .slice(COPIED_RUN_WORDS - 1)
    .map((_, start) => words.slice(start, start + COPIED_RUN_WORDS).join(' '));
}

/** Finds text of ours that repeats eight consecutive words of the chapter. */
export function findCopiedRuns(chapter: SourceChapter, corpus: CorpusChapter): string[] {
  const bookRuns = new Set(
    corpus.sections.flatMap(({paragraphs}) => listWordRuns(paragraphs.join(' '))),
  );
  return chapter.sections.flatMap(({number, summary, questions}) =>
    [
      summary,
      ...questions.flatMap(({text, options, explanation}) => [text, ...options, explanation]),
    ]
      .map(text => listWordRuns(text).find(run => bookRuns.has(run)))
      .filter(run => run !== undefined)
      .map(run => `section ${number}: repeats ${COPIED_RUN_WORDS} words of the book: ${run}`),
  );
}
