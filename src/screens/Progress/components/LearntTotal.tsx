import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLearning} from '../../../features/LearningProgress/ui';
import {PracticeButton} from '../../../features/Practice/ui';
import {Callout, Card, EmptyState} from '../../../shared/ui';

export function LearntTotal(): ReactElement {
  const {t} = useTranslation();
  const count = useLearning().totalLearntCount;
  if (count === 0) {
    return (
      <Card>
        <EmptyState
          icon="sprout-outline"
          tone="success"
          {...t('progress.learnt.empty', {returnObjects: true})}>
          <PracticeButton scope={{kind: 'all'}} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <Callout
      tone="success"
      icon="sprout-outline"
      title={t('progress.learnt.total', {count})}
      text={t('progress.learnt.rule')}
    />
  );
}
