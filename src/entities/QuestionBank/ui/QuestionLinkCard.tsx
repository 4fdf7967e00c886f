import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Icon, Row} from '../../../shared/ui';
import type {Question} from '../model/questionSchema';

interface QuestionLinkCardProps {
  question: Question;
  /** Shown between the question and its source. */
  children?: ReactNode;
}

/** Opens the reader at the evidence of `question`. */
export function QuestionLinkCard({question, children}: QuestionLinkCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: questionId, sectionId, sourceRef} = question;
  return (
    <Card onPress={() => navigation.navigate('Reader', {sectionId, questionId})}>
      <AppText variant="bodyMedium">{question.text}</AppText>
      {children}
      <Row gap="sm">
        <Icon name="book-open-page-variant-outline" size={20} color="primary" />
        <Column fill>
          <AppText variant="smallMedium" color="primary">
            {t('quiz.openSource', {sourceRef})}
          </AppText>
        </Column>
        <Icon name="chevron-left" size={20} color="primary" />
      </Row>
    </Card>
  );
}
