import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {useHasLargeText} from './hooks/useWindowTraits';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Column} from './Stack';
import {SPACING, type Tone} from './theme';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  onPress: () => void;
}

/** Inside a wrapping Row, tiles form two columns, or one at large text sizes. */
export function IconTile({icon, tone, title, caption, onPress}: IconTileProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card onPress={onPress} style={[styles.tile, hasLargeText && styles.fullWidth]}>
      <IconBadge icon={icon} tone={tone} size={44} />
      <Column>
        <AppText variant="label" centered>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" centered>
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
  fullWidth: {flexBasis: '100%'},
});
