import type {ReactElement} from 'react';
import {OptionLine, QuestionLinkCard} from '../../../entities/QuestionBank/ui';
import type {QuizItem} from '../../../entities/Quiz';
import {useServices} from '../../../shared/store/hooks';
import {Column} from '../../../shared/ui';

export function AnsweredQuestionCard({item}: {item: QuizItem}): ReactElement | null {
  const question = useServices().bank.getQuestion(item.questionId);
  if (!question || !item.answer) {
    return null;
  }
  const {options, correctIndex} = question;
  return (
    <QuestionLinkCard question={question}>
      <Column gap="xs">
        {!item.answer.correct && (
          <OptionLine grade="wrong" text={options[item.answer.optionIndex] ?? ''} />
        )}
        <OptionLine grade="correct" text={options[correctIndex] ?? ''} />
      </Column>
    </QuestionLinkCard>
  );
}
