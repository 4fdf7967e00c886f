import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {type Tone, useColors} from './theme';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({icon, tone = 'primary', size = 40}: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[tone].tint},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({badge: {alignItems: 'center', justifyContent: 'center'}});
