import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {TextColor} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconActionProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: TextColor;
}

export function IconAction({
  icon,
  label,
  color = 'text',
  style,
  ...props
}: IconActionProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.action, props.disabled && styles.disabled, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({action: {alignItems: 'center'}, disabled: {opacity: 0.35}});
