import type {ReactElement} from 'react';
import type {Question} from '../../../entities/QuestionBank';
import {GeneratedText} from '../../../entities/QuestionBank/ui';
import {AppText, Column, Icon, Row, useAnnouncement} from '../../../shared/ui';
import {GradedOptionTile} from './OptionTile';

interface AnswerReviewProps {
  question: Question;
  chosenOption: string;
  title: string;
  subtitle?: string;
}

export function AnswerReview({
  question,
  chosenOption,
  title,
  subtitle,
}: AnswerReviewProps): ReactElement {
  const correctOption = question.options[question.correctIndex] ?? '';
  const isCorrect = chosenOption === correctOption;
  const tone = isCorrect ? 'success' : 'error';
  useAnnouncement(title);
  return (
    <>
      <Row role="alert" gap="sm">
        <Icon
          name={isCorrect ? 'check-decagram' : 'close-octagon'}
          size={subtitle ? 40 : 28}
          color={tone}
        />
        <Column fill>
          <AppText variant="title" color={tone}>
            {title}
          </AppText>
          {subtitle !== undefined && <AppText variant="small">{subtitle}</AppText>}
        </Column>
      </Row>
      <AppText variant="bodyMedium">{question.text}</AppText>
      <Column gap="sm">
        {!isCorrect && <GradedOptionTile text={chosenOption} correct={false} />}
        <GradedOptionTile text={correctOption} correct />
      </Column>
      <GeneratedText kind="explanation" text={question.explanation} />
    </>
  );
}
