import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, SCREEN_MARGIN, shadows, spacing, useAppTheme } from '@/theme';

import { Footer } from './Footer';
import { StackHeader } from './StackHeader';

const COLLAPSE_OFFSET = 96;

interface Props<Item> {
  title: string;
  /** Extends behind the status bar. */
  hero: ReactNode;
  heroStatusBarStyle: 'light' | 'dark';
  action?: ReactNode;
  /** The content between the hero and the items. */
  children: ReactNode;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  refreshControl: FlatListProps<Item>['refreshControl'];
  footer?: ReactNode;
}

/** A detail screen whose floating buttons turn into a titled header as the hero scrolls away. */
export function HeroScreen<Item extends { id: string }>({
  title,
  hero,
  heroStatusBarStyle,
  action,
  children,
  items,
  renderItem,
  refreshControl,
  footer,
}: Props<Item>): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapsedStyle = { backgroundColor: colors.background, boxShadow: shadows.card };

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      {isFocused && !isCollapsed && <StatusBar style={heroStatusBarStyle} />}
      <View style={[styles.header, { paddingTop: insets.top }, isCollapsed && collapsedStyle]}>
        <StackHeader title={isCollapsed ? title : undefined} action={action} />
      </View>
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <>
            {hero}
            <View style={styles.summary}>{children}</View>
          </>
        }
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      />
      <Footer>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  summary: { gap: spacing.md, padding: SCREEN_MARGIN, paddingBottom: spacing.md },
  item: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
