import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A virtualized list leaves a container's `gap` out of its offsets, so it spaces items with this. */
export function ListSeparator(): ReactNode {
  return <View style={{ height: 10 }} />;
}
