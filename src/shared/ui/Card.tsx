import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {CARD_SHADOW, defineStyles, RADII, SPACING} from './theme';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Removes the padding, for rows that bring their own. */
  flush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, flush, onPress, style}: CardProps): ReactElement {
  const styles = useSheet();
  const cardStyle = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useSheet = defineStyles(colors => ({
  card: {backgroundColor: colors.card, borderRadius: RADII.md, boxShadow: CARD_SHADOW},
  padded: {padding: SPACING.lg, gap: SPACING.md},
}));
