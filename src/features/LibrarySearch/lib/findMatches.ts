import type {WordRange} from '../../../shared/lib/wordRange';
import type {SearchTerm} from './parseQuery';

export interface WordMatch extends WordRange {
  termIndex: number;
}

/** Matches this close together count as one cluster, and fit in one snippet. */
const CLUSTER_WORD_COUNT = 12;

/** Returns the matching words in order. Partial matches count only for a term with no whole one. */
export function findMatches(terms: readonly SearchTerm[], text: string): WordMatch[] {
  const patterns = terms.map(term =>
    term.wholeWord.test(text) ? term.wholeWord : term.partialWord,
  );
  const matches: WordMatch[] = [];
  text.split('\n').forEach((paragraph, paragraphIndex) => {
    if (!patterns.some(pattern => pattern.test(paragraph))) {
      return;
    }
    paragraph.split(' ').forEach((word, wordIndex) => {
      const termIndex = patterns.findIndex(pattern => pattern.test(word));
      if (termIndex >= 0) {
        const wordNumber = wordIndex + 1;
        matches.push({
          termIndex,
          paragraph: paragraphIndex + 1,
          fromWord: wordNumber,
          toWord: wordNumber,
        });
      }
    });
  });
  return matches;
}

/** Returns the match that starts the earliest cluster with the most distinct terms. */
export function findBestMatch(matches: readonly WordMatch[]): WordMatch | undefined {
  const termCounts = matches.map((first, index) => {
    const cluster = matches
      .slice(index, index + CLUSTER_WORD_COUNT)
      .filter(
        ({paragraph, fromWord}) =>
          paragraph === first.paragraph && fromWord < first.fromWord + CLUSTER_WORD_COUNT,
      );
    return new Set(cluster.map(({termIndex}) => termIndex)).size;
  });
  return matches[termCounts.indexOf(Math.max(...termCounts))];
}
