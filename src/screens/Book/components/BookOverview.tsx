import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type CatalogBook, countSections} from '../../../entities/QuestionBank';
import {BookCover} from '../../../entities/QuestionBank/ui';
import {useLearntCount, useProgressCaption} from '../../../features/LearningProgress/ui';
import {AppText, Card, Column, MeterBar, Row} from '../../../shared/ui';

export function BookOverview({book}: {book: CatalogBook}): ReactElement {
  const {t} = useTranslation();
  const sectionCount = countSections(book);
  const learntCount = useLearntCount(book.id);
  const caption = useProgressCaption(book.id, sectionCount);
  return (
    <Card>
      <Row gap="lg">
        <BookCover bookId={book.id} width={60} />
        <Column fill gap="sm" accessible>
          <Column>
            <AppText variant="subtitle">
              {t('library.chapterCount', {count: book.chapters.length})}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {caption}
            </AppText>
          </Column>
          {learntCount > 0 && <MeterBar share={learntCount / sectionCount} />}
        </Column>
      </Row>
    </Card>
  );
}
