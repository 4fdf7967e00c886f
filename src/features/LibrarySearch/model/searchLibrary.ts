import type {QuestionBank} from '../../../entities/QuestionBank';
import {parseQuery, type SearchTerm} from '../lib/parseQuery';
import {MATCH_RANKS} from '../lib/rankMatch';
import {scanLibrary, type SearchHit} from './scanLibrary';

/** A time slice ends with the first chapter that finishes after this long. */
const TIME_SLICE_MS = 10;

export interface SearchResults {
  query: string;
  terms: SearchTerm[];
  /** Best first; hits of equal rank and field keep the order of the books. */
  hits: SearchHit[];
  isComplete: boolean;
}

function sortByRank(hits: readonly SearchHit[]): SearchHit[] {
  return MATCH_RANKS.flatMap(rank => hits.filter(hit => hit.rank === rank));
}

/**
 * Searches in time slices, so that input is handled between them. Calls `onResults` with the first
 * hits if the search is still running, and then with all of them. Returns a cancel function.
 */
export function searchLibrary(
  bank: QuestionBank,
  query: string,
  onResults: (results: SearchResults) => void,
): () => void {
  const terms = parseQuery(query);
  const scan = scanLibrary(bank, terms);
  const hits: SearchHit[] = [];
  let isComplete = terms.length === 0;
  let timer = setTimeout(runTimeSlice, 0);

  function runTimeSlice(): void {
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    const hadHits = hits.length > 0;
    while (!isComplete && performance.now() < deadlineMs) {
      const step = scan.next();
      if (step.done) {
        isComplete = true;
      } else {
        hits.push(...step.value);
      }
    }
    if (!isComplete) {
      timer = setTimeout(runTimeSlice, 0);
    }
    if (isComplete || (!hadHits && hits.length > 0)) {
      onResults({query, terms, hits: sortByRank(hits), isComplete});
    }
  }

  return () => clearTimeout(timer);
}
