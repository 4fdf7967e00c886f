import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';
import {defineStyles, RADII} from './theme';

interface ToggleRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// The whole row is the control, so the switch and the box are drawings with no handlers.

export function SwitchRow({value, onChange, ...props}: ToggleRowProps): ReactElement {
  const styles = useSheet();
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
    />
  );
}

export function CheckboxRow({value, onChange, ...props}: ToggleRowProps): ReactElement {
  const indicator = value ? (
    <Icon name="checkbox-marked" color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" />
  );
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
    />
  );
}

const useSheet = defineStyles(colors => ({
  track: {width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline},
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.filled},
  thumb: {width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.onFilled},
}));
