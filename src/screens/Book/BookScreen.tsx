import type {ReactElement} from 'react';
import {findBook} from '../../entities/QuestionBank';
import {PracticeFooter} from '../../features/Practice/ui';
import {useServices} from '../../shared/store/hooks';
import {RowGroup, ScrollBody, StackScreen} from '../../shared/ui';
import {BookOverview} from './components/BookOverview';
import {ChapterRow} from './components/ChapterRow';

export function BookScreen({route}: ScreenProps<'Book'>): ReactElement {
  const {bookId} = route.params;
  const book = findBook(useServices().bank.getCatalog(), bookId);
  if (!book) {
    throw new Error(`The catalog has no book "${bookId}"`);
  }
  return (
    <StackScreen title={book.title}>
      <ScrollBody>
        <BookOverview book={book} />
        <RowGroup visibleRowCount={9}>
          {book.chapters.map(chapter => (
            <ChapterRow key={chapter.id} chapter={chapter} />
          ))}
        </RowGroup>
      </ScrollBody>
      <PracticeFooter scope={{kind: 'book', id: bookId}} />
    </StackScreen>
  );
}
