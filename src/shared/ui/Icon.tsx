import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {type TextColor, useTextColor} from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({name, size = 24, color = 'textSecondary'}: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={useTextColor(color)} aria-hidden />;
}
