import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Icon, Row} from '../../../shared/ui';

const GRADES = {
  correct: {icon: 'check-circle', color: 'success', labelKey: 'quiz.correctOption'},
  wrong: {icon: 'close-circle', color: 'error', labelKey: 'quiz.chosenOption'},
} as const;

interface OptionLineProps {
  text: string;
  grade?: keyof typeof GRADES;
}

/** A read-only option of a question. */
export function OptionLine({text, grade}: OptionLineProps): ReactElement {
  const {t} = useTranslation();
  const look = grade && GRADES[grade];
  return (
    <Row
      accessible
      role="group"
      aria-label={look ? t(look.labelKey, {option: text}) : text}
      gap="sm">
      <Icon name={look?.icon ?? 'circle-small'} size={20} color={look?.color} />
      <Column fill>
        <AppText variant={look ? 'smallMedium' : 'small'} color={look?.color}>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}
