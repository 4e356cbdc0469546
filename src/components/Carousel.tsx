import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, SCREEN_MARGIN, spacing } from '@/theme';

const MAX_ITEM_COUNT = 12;

interface Props<Item> {
  items: Item[];
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A horizontal preview of the first items of a list. */
export function Carousel<Item>({ items, renderItem }: Props<Item>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={layout.fullBleed}
      contentContainerStyle={styles.content}
    >
      {items.slice(0, MAX_ITEM_COUNT).map(renderItem)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xs,
  },
});
