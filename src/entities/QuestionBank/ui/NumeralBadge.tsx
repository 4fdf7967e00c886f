import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatHebrewNumeral} from '../../../shared/lib/hebrewNumerals';
import {AppText, defineStyles, RADII} from '../../../shared/ui';

/** The number of a chapter or a section. */
export function NumeralBadge({value}: {value: number}): ReactElement {
  const styles = useSheet();
  return (
    <View style={styles.badge}>
      <AppText variant="label" color="primary" centered limitScale>
        {formatHebrewNumeral(value)}
      </AppText>
    </View>
  );
}

const useSheet = defineStyles(colors => ({
  badge: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.primary.tint,
  },
}));
