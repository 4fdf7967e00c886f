import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type CatalogBook, countSections} from '../../../entities/QuestionBank';
import {BookCover} from '../../../entities/QuestionBank/ui';
import {ProgressRow} from './ProgressRow';

export const BookRow = memo(({book}: {book: CatalogBook}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sectionCount = countSections(book);
  return (
    <ProgressRow
      id={book.id}
      title={book.title}
      details={[
        t('library.chapterCount', {count: book.chapters.length}),
        t('library.sectionCount', {count: sectionCount}),
      ]}
      sectionCount={sectionCount}
      leading={<BookCover bookId={book.id} />}
      onPress={() => navigation.navigate('Book', {bookId: book.id})}
    />
  );
});
