import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SearchResults} from '../../../features/LibrarySearch';
import {AppText, TYPOGRAPHY} from '../../../shared/ui';

interface SearchStatusProps {
  /** The text in the field, which can be newer than `results`. */
  query: string;
  results: SearchResults;
}

export function SearchStatus({query, results}: SearchStatusProps): ReactElement {
  const {t} = useTranslation();
  const count = results.hits.length;
  const isSearching = results.query !== query || !results.isComplete;
  return (
    <AppText
      aria-live="polite"
      variant="small"
      color="textSecondary"
      limitScale
      style={styles.status}>
      {isSearching && t('library.search.searching')}
      {!isSearching && count > 0 && t('library.search.resultCount', {count})}
    </AppText>
  );
}

const styles = StyleSheet.create({status: {minHeight: TYPOGRAPHY.small.lineHeight}});
