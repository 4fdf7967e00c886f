import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CatalogChapter} from '../../../entities/QuestionBank';
import {NumeralBadge} from '../../../entities/QuestionBank/ui';
import {ProgressRow} from '../../../features/LearningProgress/ui';
import {useServices} from '../../../shared/store/hooks';

export const ChapterRow = memo(({chapter}: {chapter: CatalogChapter}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const questionCount = useServices().bank.getQuestionIdsIn(chapter.id).length;
  const details: string[] = [t('library.sectionCount', {count: chapter.sections.length})];
  if (questionCount > 0) {
    details.push(t('library.questionCount', {count: questionCount}));
  }
  return (
    <ProgressRow
      id={chapter.id}
      title={chapter.title}
      details={details}
      sectionCount={chapter.sections.length}
      leading={<NumeralBadge value={chapter.number} />}
      onPress={() => navigation.navigate('Chapter', {chapterId: chapter.id})}
    />
  );
});
