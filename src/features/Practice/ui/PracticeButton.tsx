import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../shared/ui';
import type {PracticeScope} from '../model/startPractice';

export function PracticeButton({scope}: {scope: PracticeScope}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      icon="school-outline"
      label={t(`library.practice.start.${scope.kind}`)}
      onPress={() => navigation.navigate('Practice', {scope})}
    />
  );
}
