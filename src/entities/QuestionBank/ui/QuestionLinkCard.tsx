import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {AppText, Card} from '../../../shared/ui';
import type {Question} from '../model/questionSchema';
import {SourceRefRow} from './SourceRefRow';

interface QuestionLinkCardProps {
  question: Question;
  /** Shown between the question and its source. */
  children?: ReactNode;
}

/** Opens the reader at the evidence of `question`. */
export function QuestionLinkCard({question, children}: QuestionLinkCardProps): ReactElement {
  const navigation = useNavigation();
  const {id: questionId, sectionId, sourceRef} = question;
  return (
    <Card onPress={() => navigation.navigate('Reader', {sectionId, questionId})}>
      <AppText variant="bodyMedium">{question.text}</AppText>
      {children}
      <SourceRefRow sourceRef={sourceRef} />
    </Card>
  );
}
