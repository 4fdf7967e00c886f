import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, defineStyles, Icon, RADII, Row, SPACING} from '../../../shared/ui';

interface GeneratedTextProps {
  kind: 'summary' | 'explanation';
  text: string;
}

/** Machine-made text: always labelled, boxed and in the interface face. */
export function GeneratedText({kind, text}: GeneratedTextProps): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  return (
    <Column gap="xs" style={styles.box}>
      <Row gap="xs">
        <Icon name="robot-outline" size={16} color="primary" />
        <Column fill>
          <AppText variant="smallMedium" color="primary">
            {t(`quiz.${kind}`)}
          </AppText>
        </Column>
      </Row>
      <AppText>{text}</AppText>
    </Column>
  );
}

const useSheet = defineStyles(colors => ({
  box: {padding: SPACING.md, borderRadius: RADII.md, backgroundColor: colors.primary.tint},
}));
