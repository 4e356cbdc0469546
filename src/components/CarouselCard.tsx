import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Touchable } from './Touchable';

const BASE_WIDTH = 224;
const MAX_WIDTH_SCALE = 1.35;

interface Props {
  image: ReactNode;
  children: ReactNode;
  onPress: () => void;
}

export function CarouselCard({ image, children, onPress }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <Card style={{ width: BASE_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) }}>
      <Touchable onPress={onPress} style={styles.touchable}>
        {image}
        <View style={styles.body}>{children}</View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1 },
  body: { gap: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
