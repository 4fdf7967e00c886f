import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {useHasLargeText} from './hooks/useWindowTraits';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Column, Row} from './Stack';
import {SPACING, type Tone} from './theme';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  caption?: string;
  /** Decorative; left out at large text sizes, where the text needs the width. */
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  /** A tag in place of `trailing`; at large text sizes it moves under the caption. */
  status?: ReactNode;
}

export function ListRow({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  status,
  ...props
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const accessory = status && !hasLargeText ? status : trailing;
  const content = (
    <>
      {icon && !hasLargeText ? <IconBadge icon={icon} tone={tone} /> : leading}
      <Column fill>
        <AppText variant="bodyMedium" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
        {status && hasLargeText && <Row>{status}</Row>}
      </Column>
      {accessory === undefined && props.onPress ? <Icon name="chevron-left" /> : accessory}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
