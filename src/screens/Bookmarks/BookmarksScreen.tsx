import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, CardList, EmptyState, StackScreen} from '../../shared/ui';
import {BookmarkCard} from './components/BookmarkCard';
import {useBookmarks} from './hooks/useBookmarks';

export function BookmarksScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locations = useBookmarks();
  return (
    <StackScreen title={t('library.bookmarks.title')}>
      <CardList
        data={locations}
        keyExtractor={({section}) => section.id}
        renderItem={({item}) => <BookmarkCard location={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            {...t('library.bookmarks.empty', {returnObjects: true})}>
            <ActionButton
              kind="outline"
              label={t('library.backToLibrary')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
