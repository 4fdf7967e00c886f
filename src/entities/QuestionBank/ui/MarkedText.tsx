import type {ReactElement} from 'react';
import {Text} from 'react-native';
import {AppText, type AppTextProps, defineStyles, FONTS, TYPOGRAPHY} from '../../../shared/ui';
import {splitParagraph, type WordSpan} from '../lib/splitParagraph';

export interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  highlights?: readonly WordSpan[];
  /** The book's lead words; only for the serif face. */
  boldRanges?: readonly WordSpan[];
  /** Multiplies the font size and line height of `variant`. */
  scale?: number;
}

/** One paragraph with some of its words highlighted or bold. */
export function MarkedText({
  text,
  highlights = [],
  boldRanges = [],
  scale = 1,
  variant = 'body',
  style,
  ...props
}: MarkedTextProps): ReactElement {
  const styles = useSheet();
  const {fontSize, lineHeight} = TYPOGRAPHY[variant];
  const size = {fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale)};
  return (
    <AppText {...props} variant={variant} style={[size, style]}>
      {splitParagraph(text, boldRanges, highlights).map((span, index) =>
        span.bold || span.highlighted ? (
          <Text
            key={index}
            testID={span.highlighted ? 'highlight' : undefined}
            style={[span.bold && styles.bold, span.highlighted && styles.highlighted]}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </AppText>
  );
}

const useSheet = defineStyles(colors => ({
  bold: {fontFamily: FONTS.serifBold},
  highlighted: {backgroundColor: colors.highlight},
}));
