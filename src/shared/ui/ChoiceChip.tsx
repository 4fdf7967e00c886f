import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {defineStyles, RADII, SPACING} from './theme';
import {Touchable, type TouchableProps} from './Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected: boolean;
}

export function ChoiceChip({label, selected, style, ...props}: ChoiceChipProps): ReactElement {
  const styles = useSheet();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      {...props}
      style={[styles.chip, selected && styles.selected, style]}>
      <AppText variant="bodyMedium" color={selected ? 'onFilled' : 'text'} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useSheet = defineStyles(colors => ({
  chip: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: colors.neutral.tint,
  },
  selected: {backgroundColor: colors.filled},
}));
