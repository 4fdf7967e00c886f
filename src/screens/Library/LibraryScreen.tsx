import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookAttribution, NoRulingNotice} from '../../entities/QuestionBank/ui';
import {BookRow} from '../../features/LearningProgress/ui';
import {useServices} from '../../shared/store/hooks';
import {
  AfterFirstPaint,
  Callout,
  IconAction,
  RowGroup,
  ScrollBody,
  Section,
  StackScreen,
} from '../../shared/ui';
import {ContinueReadingCard} from './components/ContinueReadingCard';
import {PracticeTiles} from './components/PracticeTiles';
import {SearchButton} from './components/SearchButton';

export function LibraryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {books, hasText} = useServices().bank.getCatalog();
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
        <RowGroup visibleRowCount={6} title={t('library.books')}>
          {books.map(book => (
            <BookRow key={book.id} book={book} />
          ))}
        </RowGroup>
        <AfterFirstPaint>
          <Section title={t('library.aboutText')}>
            <BookAttribution />
            <NoRulingNotice />
          </Section>
        </AfterFirstPaint>
      </ScrollBody>
    </StackScreen>
  );
}
