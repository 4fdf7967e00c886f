import type {WordSpan} from '../../../entities/QuestionBank';
import {findBestMatch, findMatches} from './findMatches';
import type {SearchTerm} from './parseQuery';

const SNIPPET_WORD_COUNT = 18;
const LEADING_WORD_COUNT = 5;

export interface Snippet {
  text: string;
  highlights: WordSpan[];
}

/** Cuts the words around the best match out of `body`, or its opening words when none matches. */
export function buildSnippet(terms: readonly SearchTerm[], body: string): Snippet {
  const matches = findMatches(terms, body);
  const {paragraph, fromWord} = findBestMatch(matches) ?? {paragraph: 1, fromWord: 1};
  const words = body.split('\n')[paragraph - 1]?.split(' ') ?? [];
  const startIndex = Math.max(
    0,
    Math.min(fromWord - 1 - LEADING_WORD_COUNT, words.length - SNIPPET_WORD_COUNT),
  );
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  const excerpt = (startIndex > 0 ? '…' : '') + words.slice(startIndex, endIndex).join(' ');
  return {
    text: endIndex < words.length ? excerpt.replace(/[ ,.:;-]*$/, '…') : excerpt,
    highlights: matches
      .filter(
        match =>
          match.paragraph === paragraph && match.fromWord > startIndex && match.toWord <= endIndex,
      )
      .map(match => ({fromWord: match.fromWord - startIndex, toWord: match.toWord - startIndex})),
  };
}
