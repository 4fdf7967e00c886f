import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {type TextVariant, type Tone, TYPOGRAPHY, useColors} from './theme';

const LIMITED_FONT_SCALE = 1.2;

export type TextColor = Tone | 'text' | 'textSecondary' | 'onFilled';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  centered?: boolean;
  /** For text in a fixed frame or a pinned bar, which would crowd out the content at 200%. */
  limitScale?: boolean;
}

export function useTextColor(color: TextColor): string {
  const token = useColors()[color];
  return typeof token === 'string' ? token : token.text;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  limitScale,
  style,
  ...props
}: AppTextProps): ReactElement {
  const textColor = useTextColor(color);
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={limitScale ? LIMITED_FONT_SCALE : undefined}
      style={[
        variants[variant],
        centered ? styles.centered : styles.start,
        {color: textColor},
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  // Android mirrors 'left' in a right-to-left layout, which aligns Latin text with the Hebrew.
  start: {textAlign: 'left', writingDirection: 'rtl'},
  centered: {textAlign: 'center', writingDirection: 'rtl'},
});
