import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n';
import { layout, radius, spacing, tones, useAppTheme, type Tone } from '@/theme';
import type { Action } from '@/utils/feedback';
import { useAnnouncement } from '@/utils/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  title,
  detail,
  tone = 'warning',
  action,
  onDismiss,
}: Props): ReactNode {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const { background, foreground } = tones[tone];
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          <AppText variant="label" color={foreground} style={layout.shrink}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color={foreground} style={layout.shrink}>
              {detail}
            </AppText>
          ) : null}
        </View>
        {action && <Button {...action} shape="pill" variant="outline" style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          color={foreground}
          label={t('common.close')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  dismiss: { margin: -spacing.md, marginStart: -spacing.sm },
  action: { alignSelf: 'flex-start' },
});
