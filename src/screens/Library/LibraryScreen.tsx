import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookAttribution, NoRulingNotice} from '../../entities/QuestionBank/ui';
import {BookRow} from '../../features/LearningProgress/ui';
import {useServices} from '../../shared/store/hooks';
import {
  Callout,
  IconAction,
  RowGroup,
  ScrollBody,
  Section,
  StackScreen,
  useDeferredRows,
} from '../../shared/ui';
import {ContinueReadingCard} from './components/ContinueReadingCard';
import {PracticeTiles} from './components/PracticeTiles';
import {SearchButton} from './components/SearchButton';

const VISIBLE_ROW_COUNT = 7;

export function LibraryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {books, hasText} = useServices().bank.getCatalog();
  const rows = useDeferredRows(books, VISIBLE_ROW_COUNT);
  return (
    <StackScreen
      title={t('library.title')}
      actions={
        <IconAction
          icon="bookmark-multiple-outline"
          label={t('library.bookmarks.title')}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      }>
      <ScrollBody>
        <SearchButton />
        <ContinueReadingCard />
        <PracticeTiles />
        {!hasText && (
          <Callout tone="primary" icon="robot-outline" text={t('library.summariesOnly')} />
        )}
        <RowGroup title={t('library.books')}>
          {rows.map(book => (
            <BookRow key={book.id} book={book} />
          ))}
        </RowGroup>
        <Section title={t('library.aboutText')}>
          <BookAttribution />
          <NoRulingNotice />
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
