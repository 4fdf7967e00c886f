import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Cooldown} from '../../../entities/Quiz';
import {useServices} from '../../../shared/store/hooks';
import {AfterFirstPaint, Section} from '../../../shared/ui';
import {AnswerReview} from './AnswerReview';
import {CooldownTimer} from './CooldownTimer';
import {SourceText} from './SourceText';
import {StepLayout} from './StepLayout';

interface CooldownStepProps {
  cooldown: Cooldown;
  header?: ReactNode;
  onRetry: () => void;
}

/** The wait after a wrong answer, spent on the right answer and its passage. */
export function CooldownStep({cooldown, header, onRetry}: CooldownStepProps): ReactElement {
  const {t} = useTranslation();
  // An update can remove the question while its cooldown is stored.
  const question = useServices().bank.getQuestion(cooldown.questionId);
  return (
    <StepLayout actions={<CooldownTimer cooldown={cooldown} onRetry={onRetry} />}>
      {header}
      {question && (
        <>
          <AnswerReview
            question={question}
            chosenOption={cooldown.chosenOption}
            title={t('quiz.wrong')}
            subtitle={t('quiz.cooldown.hint')}
          />
          <AfterFirstPaint>
            <Section title={question.sourceRef}>
              <SourceText question={question} highlightEvidence />
            </Section>
          </AfterFirstPaint>
        </>
      )}
    </StepLayout>
  );
}
