import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalization } from '@/i18n';
import { layout, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import type { Action } from '@/utils/feedback';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

// The action wraps below the title if the title would be narrower than this.
const MIN_TITLE_WIDTH = 140;

interface Props {
  title: string;
  detail?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: Props): ReactNode {
  const { joinLabels } = useLocalization();
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View>
      <View style={[layout.spread, styles.header]}>
        <View style={[layout.wrap, styles.title, { flexBasis }]}>
          <AppText role="heading" variant="section" style={layout.shrink}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {detail}
            </AppText>
          ) : null}
        </View>
        {action && <TextButton {...action} aria-label={joinLabels([action.label, title])} />}
      </View>
      <View style={layout.tightStack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center' },
  title: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'baseline',
    rowGap: 0,
    paddingVertical: spacing.xs,
  },
});
