import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, SearchField, SPACING, StackScreen} from '../../shared/ui';
import {HitList} from './components/HitList';
import {SearchIntro} from './components/SearchIntro';
import {SearchStatus} from './components/SearchStatus';
import {useLibrarySearch} from './hooks/useLibrarySearch';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const results = useLibrarySearch(query);
  return (
    <StackScreen title={t('library.search.title')}>
      <Column gap="sm" style={styles.search}>
        <SearchField
          label={t('library.search.label')}
          value={query}
          onChange={setQuery}
          autoFocus
        />
        <SearchStatus query={query} results={results} />
      </Column>
      {results.terms.length > 0 ? (
        <HitList results={results} />
      ) : (
        <SearchIntro onSelect={setQuery} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
