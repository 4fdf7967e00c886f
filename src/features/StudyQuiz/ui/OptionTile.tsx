import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Column,
  defineStyles,
  Icon,
  RADII,
  Row,
  SPACING,
  Touchable,
  TOUCH_TARGET_SIZE,
} from '../../../shared/ui';

export function OptionTile({text, onPress}: {text: string; onPress: () => void}): ReactElement {
  const styles = useSheet();
  return (
    <Touchable testID="option" onPress={onPress} style={[styles.tile, styles.selectable]}>
      <AppText variant="bodyMedium">{text}</AppText>
    </Touchable>
  );
}

export function GradedOptionTile({text, correct}: {text: string; correct: boolean}): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  return (
    <Row
      accessible
      role="group"
      aria-label={t(correct ? 'quiz.correctOption' : 'quiz.chosenOption', {option: text})}
      gap="sm"
      style={[styles.tile, correct ? styles.correct : styles.wrong]}>
      <Column fill>
        <AppText variant="bodyMedium">{text}</AppText>
      </Column>
      {correct ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Icon name="close-circle" color="error" />
      )}
    </Row>
  );
}

const useSheet = defineStyles(colors => ({
  tile: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.md,
  },
  selectable: {flexGrow: 1, borderColor: colors.divider, backgroundColor: colors.card},
  correct: {borderColor: colors.success.main, backgroundColor: colors.success.tint},
  wrong: {borderColor: colors.error.main, backgroundColor: colors.error.tint},
}));
