import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ListSeparator } from '@/components/ListSeparator';
import { ScreenState, type ScreenStateProps } from '@/components/ScreenState';
import { layout, spacing } from '@/theme';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { getId } from '../utils/recordKeys';

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ScreenStateProps;
}

/** A virtualized list of catalogue records with pull to refresh. */
export function CatalogueList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  emptyState,
}: Props<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  if (items.length === 0 && emptyState) return <ScreenState {...emptyState} />;

  return (
    <FlatList
      data={items}
      keyExtractor={getId}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={ListSeparator}
      refreshControl={refreshControl}
      contentContainerStyle={layout.listContent}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
