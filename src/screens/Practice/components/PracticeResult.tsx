import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {countCorrectAnswers, isQuizPassed, type Quiz} from '../../../entities/Quiz';
import type {PracticeScope} from '../../../features/Practice';
import {useHasQuestions} from '../../../features/Practice/ui';
import {StepLayout} from '../../../features/StudyQuiz/ui';
import {ActionButton, Callout, Row, useAnnouncement} from '../../../shared/ui';
import {AnsweredQuestionCard} from './AnsweredQuestionCard';

interface PracticeResultProps {
  scope: PracticeScope;
  quiz: Quiz;
  onRestart: () => void;
}

export function PracticeResult({scope, quiz, onRestart}: PracticeResultProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canRestart = useHasQuestions(scope);
  const isPerfect = isQuizPassed(quiz);
  const title = t(isPerfect ? 'library.practice.perfect' : 'library.practice.score', {
    count: countCorrectAnswers(quiz),
    total: quiz.items.length,
  });
  useAnnouncement(title);
  const actions = (
    <Row gap="sm" align="stretch">
      {canRestart && (
        <ActionButton
          label={t('library.practice.again')}
          limitScale
          onPress={onRestart}
          style={styles.action}
        />
      )}
      <ActionButton
        kind={canRestart ? 'outline' : 'filled'}
        label={t('library.practice.done')}
        limitScale
        onPress={() => navigation.goBack()}
        style={styles.action}
      />
    </Row>
  );
  return (
    <StepLayout actions={actions}>
      <Callout
        tone={isPerfect ? 'success' : 'primary'}
        icon={isPerfect ? 'check-decagram' : 'school-outline'}
        title={title}
        text={t(isPerfect ? 'library.practice.perfectHint' : 'library.practice.mistakesHint')}
      />
      {quiz.items.map(item => (
        <AnsweredQuestionCard key={item.questionId} item={item} />
      ))}
    </StepLayout>
  );
}

const styles = StyleSheet.create({action: {flex: 1}});
