import type {ReactElement} from 'react';
import {AppText, type TextColor} from './AppText';
import {Icon, type IconName} from './Icon';
import {defineStyles, RADII, SPACING} from './theme';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_COLORS = {
  filled: 'onFilled',
  outline: 'primary',
  ghost: 'primary',
  destructive: 'error',
} satisfies Record<string, TextColor>;

export interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: keyof typeof LABEL_COLORS;
  limitScale?: boolean;
}

/** Unlike Paper's Button, its label wraps at large text sizes. */
export function ActionButton({
  label,
  icon,
  kind = 'filled',
  limitScale,
  style,
  ...props
}: ActionButtonProps): ReactElement {
  const styles = useSheet();
  const color = props.disabled ? 'neutral' : LABEL_COLORS[kind];
  return (
    <Touchable
      {...props}
      style={[styles.button, styles[kind], props.disabled && styles.disabled, style]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} centered limitScale={limitScale} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useSheet = defineStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sm,
  },
  label: {flexShrink: 1},
  filled: {backgroundColor: colors.filled},
  outline: {borderWidth: 1.5, borderColor: colors.primary.text},
  ghost: {},
  destructive: {borderWidth: 1.5, borderColor: colors.error.text},
  disabled: {backgroundColor: colors.neutral.tint, borderWidth: 0},
}));
