import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PRACTICE_TARGET} from '../../features/Practice';
import {QuizStep} from '../../features/StudyQuiz/ui';
import {useServices} from '../../shared/store/hooks';
import {EmptyState, ScrollBody, StackScreen} from '../../shared/ui';
import {PracticeResult} from './components/PracticeResult';
import {usePractice} from './hooks/usePractice';
import {describeScope} from './lib/describeScope';

export function PracticeScreen({route}: ScreenProps<'Practice'>): ReactElement {
  const {scope} = route.params;
  const {t} = useTranslation();
  const catalog = useServices().bank.getCatalog();
  const {stage, openQuiz, advanceQuiz, startRound} = usePractice(scope);
  return (
    <StackScreen title={t('library.practice.title')} subtitle={describeScope(scope, catalog)}>
      {stage.name === 'asking' && openQuiz && (
        <QuizStep
          target={PRACTICE_TARGET}
          quiz={openQuiz}
          finishLabel={t('library.practice.showResult')}
          onContinue={advanceQuiz}
        />
      )}
      {stage.name === 'result' && (
        <PracticeResult scope={scope} quiz={stage.quiz} onRestart={startRound} />
      )}
      {stage.name === 'empty' && (
        <ScrollBody>
          <EmptyState
            icon="school-outline"
            {...t('library.practice.empty', {returnObjects: true})}
          />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
