import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {defineStyles, RADII, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY} from './theme';

interface NumericInputProps extends TextInputProps {
  /** The accessible name; the caller shows it beside the input. */
  label: string;
  invalid: boolean;
  ref?: Ref<TextInput>;
}

export function NumericInput({label, invalid, ...props}: NumericInputProps): ReactElement {
  const styles = useSheet();
  return (
    <TextInput
      aria-label={label}
      inputMode="numeric"
      selectTextOnFocus
      {...props}
      style={[styles.input, invalid && styles.invalid]}
    />
  );
}

const useSheet = defineStyles(colors => ({
  input: {
    ...TYPOGRAPHY.title,
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.sm,
    color: colors.text,
    textAlign: 'center',
  },
  invalid: {borderWidth: 2, borderColor: colors.error.main},
}));
