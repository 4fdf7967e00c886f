import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Question} from '../../../entities/QuestionBank';
import {GeneratedText, OptionLine} from '../../../entities/QuestionBank/ui';
import {ActionButton, AppText, Card, Column, useAnnouncement} from '../../../shared/ui';

interface SampleQuestionCardProps {
  question: Question;
  initiallyOpen: boolean;
  /** Absent in a build without the book's text. */
  onShowEvidence?: (questionId: string) => void;
}

export function SampleQuestionCard({
  question,
  initiallyOpen,
  onShowEvidence,
}: SampleQuestionCardProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(initiallyOpen);
  const {id, text, options, correctIndex, explanation} = question;
  useAnnouncement(
    isOpen && !initiallyOpen
      ? t('quiz.correctOption', {option: options[correctIndex] ?? ''})
      : undefined,
  );
  return (
    <Card>
      <AppText variant="bodyMedium">{text}</AppText>
      <Column gap="xs">
        {options.map((option, index) => (
          <OptionLine
            key={index}
            text={option}
            grade={isOpen && index === correctIndex ? 'correct' : undefined}
          />
        ))}
      </Column>
      <ActionButton
        kind="outline"
        icon={isOpen ? 'eye-off-outline' : 'eye-outline'}
        label={t(isOpen ? 'library.reader.hideAnswer' : 'library.reader.showAnswer')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <GeneratedText kind="explanation" text={explanation} />}
      {isOpen && onShowEvidence && (
        <ActionButton
          kind="ghost"
          icon="marker"
          label={t('library.reader.showEvidence')}
          onPress={() => onShowEvidence(id)}
        />
      )}
    </Card>
  );
}
