import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type QuizTarget, selectQuiz} from '../../../entities/Quiz';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {EmptyState, ScrollBody} from '../../../shared/ui';
import {continueGatingQuiz} from '../model/answerQuestion';
import {openGatingQuiz} from '../model/startQuiz';
import {CooldownStep} from './CooldownStep';
import {QuizStep} from './QuizStep';

interface GatingQuizProps {
  target: QuizTarget;
  /** Scrolls with each step. */
  header?: ReactNode;
  reward: string;
  finishLabel: string;
}

export function GatingQuiz(props: GatingQuizProps): ReactElement {
  const {target, header} = props;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const quiz = useAppSelector(state => selectQuiz(state, target));
  const cooldown = useAppSelector(state => state.cooldown);

  if (cooldown) {
    return (
      <CooldownStep
        cooldown={cooldown}
        header={header}
        onRetry={() => dispatch(openGatingQuiz(target))}
      />
    );
  }
  if (quiz) {
    return (
      <QuizStep {...props} quiz={quiz} onContinue={() => dispatch(continueGatingQuiz(target))} />
    );
  }
  return (
    <ScrollBody>
      <EmptyState
        icon="book-alert-outline"
        tone="error"
        title={t('quiz.unavailable.title')}
        body={t('quiz.unavailable.body')}
      />
    </ScrollBody>
  );
}
