import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from './spacing';

const listContent = {
  flexGrow: 1,
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
};

/** Flexbox arrangements that most components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 6 },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  textColumn: { flex: 1, gap: 2 },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 64,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  /** A control or banner between the header and the scrolling content. */
  subheader: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  /** Extends a horizontal list over its parent's screen margin. */
  fullBleed: { marginHorizontal: -SCREEN_MARGIN, flexGrow: 0 },
  listContent,
  scrollContent: { ...listContent, gap: spacing.md },
});
