import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaxFreeRule } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';
import { openWebPage } from '@/utils/openWebPage';

export function ClaimGuide({ rule }: { rule: TaxFreeRule }): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { translateText } = useFeedText();
  const numberStyle = { backgroundColor: useAppTheme().colors.primaryContainer };
  const { steps, notes = [], sourceUrl } = rule;

  return (
    <>
      {steps.length > 0 && (
        <Section title={t('taxFree.howToClaim')}>
          <Card isPadded>
            {steps.map((step, index) => (
              <View key={index} accessible style={styles.item}>
                <View style={[layout.centered, styles.number, numberStyle]}>
                  <AppText variant="badge" color="onPrimaryContainer" allowFontScaling={false}>
                    {formatNumber(index + 1)}
                  </AppText>
                </View>
                <AppText style={layout.fill}>{translateText(step)}</AppText>
              </View>
            ))}
          </Card>
        </Section>
      )}
      {notes.length > 0 && (
        <Section title={t('taxFree.goodToKnow')}>
          <Card isPadded>
            {notes.map((note, index) => (
              <View key={index} style={styles.item}>
                <Icon name="information-circle-outline" color="primary" />
                <AppText style={layout.fill}>{translateText(note)}</AppText>
              </View>
            ))}
          </Card>
        </Section>
      )}
      {sourceUrl ? (
        <Button
          role="link"
          variant="outline"
          icon="open-outline"
          label={t('taxFree.authority')}
          onPress={() => openWebPage(sourceUrl)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  number: { width: 24, height: 24, borderRadius: radius.full },
});
