import type {SearchTerm} from './parseQuery';

/** Best first. */
export const MATCH_RANKS = [
  'heading',
  'partialHeading',
  'nearbyWords',
  'scatteredWords',
  'partialWords',
] as const;

export type MatchRank = (typeof MATCH_RANKS)[number];

/** In characters; about one sentence. */
const NEARBY_DISTANCE = 100;

export function rankHeading(terms: readonly SearchTerm[], heading: string): MatchRank | undefined {
  if (!terms.every(({partialWord}) => partialWord.test(heading))) {
    return undefined;
  }
  return terms.every(({wholeWord}) => wholeWord.test(heading)) ? 'heading' : 'partialHeading';
}

/** Each term must be in `body`, or whole in `heading`. Distance is between first occurrences. */
export function rankBody(
  terms: readonly SearchTerm[],
  heading: string,
  body: string,
): MatchRank | undefined {
  let firstOffset = body.length;
  let lastOffset = 0;
  let hasWholeWords = true;
  for (const {wholeWord, partialWord} of terms) {
    if (wholeWord.test(heading)) {
      continue;
    }
    const offset = body.search(partialWord);
    if (offset < 0) {
      return undefined;
    }
    firstOffset = Math.min(firstOffset, offset);
    lastOffset = Math.max(lastOffset, offset);
    if (hasWholeWords && wholeWord !== partialWord) {
      // No whole match precedes the first partial one, so this scan starts at that word.
      hasWholeWords = wholeWord.test(body.slice(body.lastIndexOf(' ', offset) + 1));
    }
  }
  if (!hasWholeWords) {
    return 'partialWords';
  }
  return lastOffset - firstOffset <= NEARBY_DISTANCE ? 'nearbyWords' : 'scatteredWords';
}
