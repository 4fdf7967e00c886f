import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookRow, useLearning} from '../../../features/LearningProgress/ui';
import {useServices} from '../../../shared/store/hooks';
import {RowGroup} from '../../../shared/ui';

export function LearntBooks(): ReactElement | null {
  const {t} = useTranslation();
  const {books} = useServices().bank.getCatalog();
  const {learntCounts} = useLearning();
  const startedBooks = books.filter(({id}) => learntCounts.has(id));
  return startedBooks.length > 0 ? (
    <RowGroup visibleRowCount={1} title={t('progress.learnt.byBook')}>
      {startedBooks.map(book => (
        <BookRow key={book.id} book={book} />
      ))}
    </RowGroup>
  ) : null;
}
