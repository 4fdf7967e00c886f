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
  const bodyTerms = terms.filter(({wholeWord}) => !wholeWord.test(heading));
  const offsets: number[] = [];
  const hasEveryTerm = bodyTerms.every(({partialWord}) => {
    const offset = body.search(partialWord);
    offsets.push(offset);
    return offset >= 0;
  });
  if (!hasEveryTerm) {
    return undefined;
  }
  // No whole match precedes the first partial one, so the second scan starts at that word.
  const hasWholeWords = bodyTerms.every(({wholeWord}, index) =>
    wholeWord.test(body.slice(body.lastIndexOf(' ', offsets[index]) + 1)),
  );
  if (!hasWholeWords) {
    return 'partialWords';
  }
  const distance = Math.max(...offsets) - Math.min(...offsets);
  return distance <= NEARBY_DISTANCE ? 'nearbyWords' : 'scatteredWords';
}
