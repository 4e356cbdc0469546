import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';

import { Card } from './Card';

const PLACEHOLDER_COUNT = 7;

export type SkeletonShape = 'imageCard' | 'avatarRow';

interface Props {
  shape: SkeletonShape;
  /** True inside a container that already has the screen margin. */
  isInline?: boolean;
}

export function SkeletonList({ shape, isInline = false }: Props): ReactNode {
  const { t } = useLocalization();
  const fillStyle = { backgroundColor: useAppTheme().colors.surfaceVariant };

  // Reanimated skips this animation when the system asks for reduced motion.
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.scrollContent, styles.list, isInline && styles.inlineList, { opacity }]}
    >
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <Card key={index}>
          {shape === 'imageCard' && <View style={[styles.image, fillStyle]} />}
          <View style={[layout.row, styles.body]}>
            {shape === 'avatarRow' && <View style={[styles.avatar, fillStyle]} />}
            <View style={[layout.fill, layout.tightStack]}>
              <View style={[styles.titleLine, fillStyle]} />
              <View style={[styles.captionLine, fillStyle]} />
            </View>
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, flexBasis: 0, overflow: 'hidden' },
  inlineList: { paddingHorizontal: 0 },
  image: { height: 128 },
  body: { padding: spacing.lg },
  avatar: { width: 48, height: 48, borderRadius: radius.full },
  titleLine: { width: '70%', height: 16, borderRadius: radius.full },
  captionLine: { width: '45%', height: 12, borderRadius: radius.full },
});
