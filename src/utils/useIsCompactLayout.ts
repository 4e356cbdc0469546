import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** True on a narrow screen or with enlarged text, where side-by-side labels no longer fit. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
