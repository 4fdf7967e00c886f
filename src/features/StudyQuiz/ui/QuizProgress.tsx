import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Quiz} from '../../../entities/Quiz';
import {AppText, defineStyles, RADII, Row, SPACING} from '../../../shared/ui';

export function QuizProgress({quiz}: {quiz: Quiz}): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  return (
    <Row gap="xs">
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {t('quiz.progress', {number: quiz.currentIndex + 1, total: quiz.items.length})}
      </AppText>
      {quiz.items.map(({questionId, answer}, index) => (
        <View
          key={questionId}
          style={[
            styles.segment,
            index === quiz.currentIndex && styles.current,
            answer && (answer.correct ? styles.correct : styles.wrong),
          ]}
        />
      ))}
    </Row>
  );
}

const useSheet = defineStyles(colors => ({
  label: {marginEnd: SPACING.sm},
  segment: {flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.neutral.tint},
  current: {backgroundColor: colors.primary.main},
  correct: {backgroundColor: colors.success.main},
  wrong: {backgroundColor: colors.error.main},
}));
