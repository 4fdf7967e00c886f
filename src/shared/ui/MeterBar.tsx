import type {ReactElement} from 'react';
import {View} from 'react-native';
import {defineStyles, RADII} from './theme';

const BAR_HEIGHT = 6;

/** Decorative: the text beside it gives the value. `share` is in (0, 1]. */
export function MeterBar({share}: {share: number}): ReactElement {
  const styles = useSheet();
  return (
    <View testID="meter" style={styles.track}>
      <View style={[styles.bar, {width: `${100 * share}%`}]} />
    </View>
  );
}

const useSheet = defineStyles(colors => ({
  track: {borderRadius: RADII.pill, backgroundColor: colors.neutral.tint},
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.success.main,
  },
}));
