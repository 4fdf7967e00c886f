import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLearning} from '../../../features/LearningProgress/ui';
import {IconTile, Row} from '../../../shared/ui';

export function PracticeTiles(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {missedQuestionIds} = useLearning();
  return (
    <Row wrap align="stretch">
      <IconTile
        icon="school-outline"
        tone="success"
        title={t('library.practice.title')}
        caption={t('library.practice.caption')}
        onPress={() => navigation.navigate('Practice', {scope: {kind: 'all'}})}
      />
      <IconTile
        icon="history"
        tone="warning"
        title={t('library.mistakes.title')}
        caption={t('library.mistakes.caption', {count: missedQuestionIds.length})}
        onPress={() => navigation.navigate('Mistakes')}
      />
    </Row>
  );
}
