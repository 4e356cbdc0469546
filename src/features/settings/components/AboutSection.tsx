import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

interface AboutItemProps {
  icon: IconName;
  title: string;
  text: string;
}

function AboutItem({ icon, title, text }: AboutItemProps): ReactNode {
  return (
    <View style={[layout.tightStack, styles.item]}>
      <View style={layout.row}>
        <IconTile icon={icon} />
        <AppText variant="row" style={layout.fill}>
          {title}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{text}</AppText>
    </View>
  );
}

export function AboutSection(): ReactNode {
  const { t } = useLocalization();

  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <AboutItem
          icon="lock-closed-outline"
          title={t('settings.privacyTitle')}
          text={t('settings.privacyText')}
        />
        <AboutItem
          icon="library-outline"
          title={t('settings.creditsTitle')}
          text={t('settings.creditsText')}
        />
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant" style={layout.centeredText}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { padding: 14 },
});
