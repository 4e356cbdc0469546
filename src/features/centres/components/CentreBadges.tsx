import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Centre } from '@/api/types';
import { Badge } from '@/components/Badge';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useLocalization } from '@/i18n';
import { layout, spacing } from '@/theme';

import { useOfferCount } from '../hooks/useOfferCount';
import { DistanceBadge } from './DistanceBadge';

export function CentreBadges({ centre }: { centre: Centre }): ReactNode {
  const { t } = useLocalization();
  const hasTaxFreeRule = useCatalogue().taxFreeRules.has(centre.countryCode);
  const count = useOfferCount(centre.id);

  return (
    <View style={[layout.wrap, styles.badges]}>
      {count > 0 && <Badge icon="pricetag" tone="discount" label={t('offers.count', { count })} />}
      <DistanceBadge centre={centre} />
      {hasTaxFreeRule && <Badge icon="receipt" tone="success" label={t('tabs.taxFree')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
