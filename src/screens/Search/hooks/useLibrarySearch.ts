import {startTransition, useEffect, useState} from 'react';
import {searchLibrary, type SearchResults} from '../../../features/LibrarySearch';
import {useServices} from '../../../shared/store/hooks';

const NO_RESULTS: SearchResults = {query: '', terms: [], hits: [], isComplete: true};

/** Keeps the results of the previous query until `query` has its own, so the list never blinks. */
export function useLibrarySearch(query: string): SearchResults {
  const {bank} = useServices();
  const [results, setResults] = useState(NO_RESULTS);
  useEffect(
    () => searchLibrary(bank, query, update => startTransition(() => setResults(update))),
    [bank, query],
  );
  return results;
}
