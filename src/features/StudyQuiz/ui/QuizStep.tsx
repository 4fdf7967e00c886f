import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isQuizPassed, type Quiz, type QuizTarget} from '../../../entities/Quiz';
import {useAppDispatch, useServices} from '../../../shared/store/hooks';
import {ActionButton, AfterFirstPaint, AppText, Column, useIsTallWindow} from '../../../shared/ui';
import {answerQuestion} from '../model/answerQuestion';
import {AnswerReview} from './AnswerReview';
import {BookExcerpt} from './BookExcerpt';
import {OptionTile} from './OptionTile';
import {QuizProgress} from './QuizProgress';
import {SourceLink} from './SourceLink';
import {StepLayout} from './StepLayout';

const TALL_OPTIONS_STYLE = {minHeight: 300};

interface QuizStepProps {
  target: QuizTarget;
  quiz: Quiz;
  header?: ReactNode;
  /** What a pass has bought; practice has none. */
  reward?: string;
  /** The label of the button after the last answer. */
  finishLabel: string;
  onContinue: () => void;
}

/** The current question of `quiz`, or its feedback once it is answered. */
export function QuizStep({
  target,
  quiz,
  header,
  reward,
  finishLabel,
  onContinue,
}: QuizStepProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {bank} = useServices();
  const isTall = useIsTallWindow();
  const item = quiz.items[quiz.currentIndex];
  const question = item && bank.getQuestion(item.questionId);
  if (!question) {
    throw new Error(`Quiz item ${quiz.currentIndex} has no valid question`);
  }
  const getOptionText = (index: number): string => question.options[index] ?? '';

  if (!item.answer) {
    return (
      <StepLayout key={question.id}>
        {header}
        <QuizProgress quiz={quiz} />
        <AppText role="heading" testID="question" variant={isTall ? 'headline' : 'subtitle'}>
          {question.text}
        </AppText>
        <Column gap={isTall ? 'sm' : undefined}>
          <Column gap={isTall ? 'md' : 'sm'} style={isTall && TALL_OPTIONS_STYLE}>
            {item.optionOrder.map(index => (
              <OptionTile
                key={index}
                text={getOptionText(index)}
                onPress={() => dispatch(answerQuestion(target, index))}
              />
            ))}
          </Column>
          <SourceLink question={question} />
        </Column>
      </StepLayout>
    );
  }

  const isLastItem = quiz.currentIndex === quiz.items.length - 1;
  const heading =
    reward && isQuizPassed(quiz)
      ? {title: t('quiz.passed'), subtitle: reward}
      : {title: t(item.answer.correct ? 'quiz.correct' : 'quiz.wrong')};
  return (
    <StepLayout
      key={`${question.id}:feedback`}
      actions={
        <ActionButton
          testID="continue"
          label={isLastItem ? finishLabel : t('quiz.nextQuestion')}
          onPress={onContinue}
        />
      }>
      {header}
      <QuizProgress quiz={quiz} />
      <AnswerReview
        {...heading}
        question={question}
        chosenOption={getOptionText(item.answer.optionIndex)}
      />
      <AfterFirstPaint>
        {question.sourceExcerpt !== null && <BookExcerpt text={question.sourceExcerpt} />}
        <SourceLink question={question} highlightEvidence />
      </AfterFirstPaint>
    </StepLayout>
  );
}
