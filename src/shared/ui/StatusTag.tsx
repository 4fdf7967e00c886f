import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {RADII, SPACING, type Tone, useColors} from './theme';

export interface StatusTagProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function StatusTag({tone, icon, label}: StatusTagProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.tag, {backgroundColor: colors[tone].tint}]}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="smallMedium" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.lg,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
