import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {learntMarkToggled} from '../../../entities/Reading';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {Card, CheckboxRow} from '../../../shared/ui';

/** Lets a section without questions count as learnt. */
export function LearntMarkCard({sectionId}: {sectionId: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isMarked = useAppSelector(state => state.reading.markedLearntIds.includes(sectionId));
  return (
    <Card flush>
      <CheckboxRow
        title={t('library.reader.markLearnt')}
        caption={t('library.reader.noQuestions')}
        value={isMarked}
        onChange={() => dispatch(learntMarkToggled(sectionId))}
      />
    </Card>
  );
}
