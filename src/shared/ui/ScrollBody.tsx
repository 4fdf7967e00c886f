import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {SPACING} from './theme';

export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & {ref?: Ref<ScrollView>}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm},
});
