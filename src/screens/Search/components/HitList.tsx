import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {NoticeFooter} from '../../../entities/QuestionBank/ui';
import type {SearchResults} from '../../../features/LibrarySearch';
import {useServices} from '../../../shared/store/hooks';
import {CardList, EmptyState, useAnnouncement} from '../../../shared/ui';
import {HitCard} from './HitCard';

export const HitList = memo(({results}: {results: SearchResults}): ReactElement => {
  const {query, terms, hits} = results;
  const {t} = useTranslation();
  const {hasText} = useServices().bank.getCatalog();
  const showsSummary = hits.some(({field}) => !hasText || field === 'summary');
  useAnnouncement(hits.length === 0 ? t('library.search.empty.title') : undefined);
  return (
    <>
      <CardList
        key={query}
        data={hits}
        keyExtractor={({chapter, section}) => (section ?? chapter).id}
        renderItem={({item}) => <HitCard hit={item} query={query} terms={terms} />}
        onScrollBeginDrag={Keyboard.dismiss}
        ListEmptyComponent={
          <EmptyState
            icon="magnify-close"
            tone="neutral"
            {...t('library.search.empty', {returnObjects: true})}
          />
        }
      />
      {showsSummary && <NoticeFooter />}
    </>
  );
});
