import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, defineStyles, Icon, RADII, Row, SPACING} from '../../../shared/ui';
import {MarkedText, type MarkedTextProps} from './MarkedText';

interface GeneratedTextProps extends Pick<MarkedTextProps, 'text' | 'highlights' | 'scale'> {
  kind: 'summary' | 'explanation';
}

/** Machine-made text: always labelled, boxed and in the interface face. */
export function GeneratedText({kind, ...textProps}: GeneratedTextProps): ReactElement {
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
      <MarkedText {...textProps} />
    </Column>
  );
}

const useSheet = defineStyles(colors => ({
  box: {padding: SPACING.md, borderRadius: RADII.md, backgroundColor: colors.primary.tint},
}));
