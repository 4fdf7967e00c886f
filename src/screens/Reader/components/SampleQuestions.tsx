import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Question} from '../../../entities/QuestionBank';
import {PracticeButton} from '../../../features/Practice/ui';
import {AfterFirstPaint, Column, Section} from '../../../shared/ui';
import {SampleQuestionCard} from './SampleQuestionCard';

interface SampleQuestionsProps {
  sectionId: string;
  questions: readonly Question[];
  /** The question that the user came from: it is listed first, with its answer shown. */
  openQuestionId?: string;
  onShowEvidence?: (questionId: string) => void;
}

export function SampleQuestions({
  sectionId,
  questions,
  openQuestionId,
  onShowEvidence,
}: SampleQuestionsProps): ReactElement {
  const {t} = useTranslation();
  const orderedQuestions = [
    ...questions.filter(({id}) => id === openQuestionId),
    ...questions.filter(({id}) => id !== openQuestionId),
  ];
  const cards = orderedQuestions.map(question => (
    <SampleQuestionCard
      key={question.id}
      question={question}
      initiallyOpen={question.id === openQuestionId}
      onShowEvidence={onShowEvidence}
    />
  ));
  return (
    <Column gap="lg">
      <Section title={t('library.reader.questions')}>
        {openQuestionId ? cards : <AfterFirstPaint>{cards}</AfterFirstPaint>}
      </Section>
      <PracticeButton scope={{kind: 'section', id: sectionId}} />
    </Column>
  );
}
