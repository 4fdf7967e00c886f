import type {ReactElement} from 'react';
import {countSections, findBook} from '../../entities/QuestionBank';
import {useProgressCaption} from '../../features/LearningProgress/ui';
import {PracticeFooter} from '../../features/Practice/ui';
import {useServices} from '../../shared/store/hooks';
import {RowGroup, ScrollBody, StackScreen} from '../../shared/ui';
import {ChapterRow} from './components/ChapterRow';

export function BookScreen({route}: ScreenProps<'Book'>): ReactElement {
  const {bookId} = route.params;
  const book = findBook(useServices().bank.getCatalog(), bookId);
  if (!book) {
    throw new Error(`The catalog has no book "${bookId}"`);
  }
  const caption = useProgressCaption(bookId, countSections(book));
  return (
    <StackScreen title={book.title}>
      <ScrollBody>
        <RowGroup title={caption}>
          {book.chapters.map(chapter => (
            <ChapterRow key={chapter.id} chapter={chapter} />
          ))}
        </RowGroup>
      </ScrollBody>
      <PracticeFooter scope={{kind: 'book', id: bookId}} />
    </StackScreen>
  );
}
