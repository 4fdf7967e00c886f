import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACING} from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'stretch';
}

export function Column({gap, fill, style, ...props}: StackProps): ReactElement {
  return <View {...props} style={[gap && {gap: SPACING[gap]}, fill && styles.fill, style]} />;
}

export function Row({gap = 'md', wrap, align = 'center', style, ...props}: RowProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, {alignItems: align}, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
