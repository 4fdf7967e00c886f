import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookRow, useLearning} from '../../../features/LearningProgress/ui';
import {useServices} from '../../../shared/store/hooks';
import {RowGroup, useDeferredRows} from '../../../shared/ui';

const VISIBLE_ROW_COUNT = 2;

export function LearntBooks(): ReactElement | null {
  const {t} = useTranslation();
  const {books} = useServices().bank.getCatalog();
  const {learntCounts} = useLearning();
  const startedBooks = books.filter(({id}) => learntCounts.has(id));
  const rows = useDeferredRows(startedBooks, VISIBLE_ROW_COUNT);
  return rows.length > 0 ? (
    <RowGroup title={t('progress.learnt.byBook')}>
      {rows.map(book => (
        <BookRow key={book.id} book={book} />
      ))}
    </RowGroup>
  ) : null;
}
