import type {ReactElement} from 'react';
import {findBook} from '../../entities/QuestionBank';
import {PracticeFooter} from '../../features/Practice/ui';
import {useServices} from '../../shared/store/hooks';
import {RowGroup, ScrollBody, StackScreen, useDeferredRows} from '../../shared/ui';
import {BookOverview} from './components/BookOverview';
import {ChapterRow} from './components/ChapterRow';

const VISIBLE_ROW_COUNT = 10;

export function BookScreen({route}: ScreenProps<'Book'>): ReactElement {
  const {bookId} = route.params;
  const book = findBook(useServices().bank.getCatalog(), bookId);
  if (!book) {
    throw new Error(`The catalog has no book "${bookId}"`);
  }
  const rows = useDeferredRows(book.chapters, VISIBLE_ROW_COUNT);
  return (
    <StackScreen title={book.title}>
      <ScrollBody>
        <BookOverview book={book} />
        <RowGroup>
          {rows.map(chapter => (
            <ChapterRow key={chapter.id} chapter={chapter} />
          ))}
        </RowGroup>
      </ScrollBody>
      <PracticeFooter scope={{kind: 'book', id: bookId}} />
    </StackScreen>
  );
}
