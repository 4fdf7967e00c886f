import {normalizeText} from '../../src/shared/lib/normalizeText';
import {extractWordRange, type WordRange} from '../../src/shared/lib/wordRange';
import {computeShortHash} from '../lib/hash';
import type {Evidence, SourceQuestion} from './source.types';

const SENTENCE_END = /[.?!;]["')]*$/;

interface Token {
  text: string;
  wordIndex: number;
}

function tokenizeWords(words: string[]): Token[] {
  return words
    .map((word, wordIndex) => ({text: normalizeText(word), wordIndex}))
    .filter(({text}) => text !== '');
}

/** Returns the first and last word index of each occurrence of `phrase`. */
function findPhrase(words: string[], phrase: string): Array<{first: number; last: number}> {
  const tokens = tokenizeWords(words);
  const expected = tokenizeWords(phrase.trim().split(/\s+/));
  return tokens.flatMap((token, start) => {
    const lastToken = tokens[start + expected.length - 1];
    const matches = expected.every(({text}, offset) => tokens[start + offset]?.text === text);
    return matches && lastToken ? [{first: token.wordIndex, last: lastToken.wordIndex}] : [];
  });
}

/** Punctuation inside a parenthesised citation ends no sentence. */
function isSentenceEnd(words: string[], index: number): boolean {
  const text = words.slice(0, index + 1).join(' ');
  return SENTENCE_END.test(text) && text.lastIndexOf('(') <= text.lastIndexOf(')');
}

function expandToSentences(
  words: string[],
  first: number,
  last: number,
): Omit<WordRange, 'paragraph'> {
  let start = first;
  let end = last;
  while (start > 0 && !isSentenceEnd(words, start - 1)) {
    start -= 1;
  }
  while (end < words.length - 1 && !isSentenceEnd(words, end)) {
    end += 1;
  }
  return {fromWord: start + 1, toWord: end + 1};
}

/** Converts `quote` ("some words" or "first words ... last words") to a whole-sentence pointer. */
export function locateEvidence(paragraphs: string[], quote: string): Evidence {
  const [opening = '', closing = opening] = quote.split(/\.\.\.|…/);
  const ranges = paragraphs.flatMap((text, index) => {
    const words = text.split(' ');
    return findPhrase(words, opening).flatMap(({first}) => {
      const end = findPhrase(words, closing).find(match => match.first >= first);
      return end ? [{paragraph: index + 1, ...expandToSentences(words, first, end.last)}] : [];
    });
  });
  const [range] = ranges;
  if (!range || ranges.length > 1) {
    throw new Error(`quote "${quote}" has ${ranges.length} matches in the section, expected 1`);
  }
  return {...range, hash: computeShortHash(extractWordRange(paragraphs, range))};
}

/** Returns the excerpt that `evidence` points at; throws when the text or the parser has moved. */
export function resolveEvidence(paragraphs: string[], {id, evidence}: SourceQuestion): string {
  const excerpt = extractWordRange(paragraphs, evidence);
  if (computeShortHash(excerpt) !== evidence.hash) {
    throw new Error(`${id}: evidence.hash ${evidence.hash} does not match the imported text`);
  }
  return excerpt;
}
