import type {ReactElement} from 'react';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {SPACING} from './theme';

/** A screen's body of any number of cards, rendered as they scroll into view. */
export function CardList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm},
});
