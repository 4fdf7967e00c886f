import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CatalogSection} from '../../../entities/QuestionBank';
import {NumeralBadge} from '../../../entities/QuestionBank/ui';
import {useSectionStatus} from '../../../features/LearningProgress/ui';
import {useServices} from '../../../shared/store/hooks';
import {ListRow, StatusTag} from '../../../shared/ui';

const STATUS_TAGS = {
  learnt: {tone: 'success', icon: 'check'},
  missed: {tone: 'warning', icon: 'history'},
} as const;

export const SectionRow = memo(({section}: {section: CatalogSection}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useServices().bank.getQuestionIdsIn(section.id).length;
  const status = useSectionStatus(section.id);
  return (
    <ListRow
      title={section.title}
      caption={count > 0 ? t('library.questionCount', {count}) : undefined}
      leading={<NumeralBadge value={section.number} />}
      status={
        status && <StatusTag {...STATUS_TAGS[status]} label={t(`progress.status.${status}`)} />
      }
      onPress={() => navigation.navigate('Reader', {sectionId: section.id})}
    />
  );
});
