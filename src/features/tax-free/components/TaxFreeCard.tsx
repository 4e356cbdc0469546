import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyCard } from '@/components/EmptyCard';
import { Icon } from '@/components/Icon';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';
import { useIsCompactLayout } from '@/utils/useIsCompactLayout';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { getRuleForGoods } from '../utils/goodsCategory';
import { formatMinSpend, formatRefundRate } from '../utils/ruleTexts';

function RuleFigure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={useIsCompactLayout() && styles.compactFigure}>
      <AppText variant="row" color="onPrimaryContainer">
        {value}
      </AppText>
      <AppText variant="caption" color="onPrimaryContainer">
        {label}
      </AppText>
    </View>
  );
}

export function TaxFreeCard({ countryCode }: { countryCode: string }): ReactNode {
  const localization = useLocalization();
  const { t, formatPercent, joinLabels } = localization;
  const { colors } = useAppTheme();
  const { translateCountry } = useFeedText();
  const openScreen = useOpenScreen();
  const countryRule = useCatalogue().taxFreeRules.get(countryCode);

  if (!countryRule) {
    return (
      <EmptyCard
        icon="receipt-outline"
        title={t('taxFree.noRuleTitle')}
        message={t('taxFree.noRuleMessage')}
      />
    );
  }

  const rule = getRuleForGoods(countryRule);
  const exportDaysKey = rule.exportPeriod ? 'taxFree.approximateDays' : 'taxFree.days';

  return (
    <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={layout.wrap}>
        <Icon name="receipt" size={18} color="onPrimaryContainer" />
        <AppText role="heading" variant="row" color="onPrimaryContainer" style={styles.title}>
          {joinLabels([t('tabs.taxFree'), translateCountry(countryCode)])}
        </AppText>
        <Button
          shape="pill"
          label={t('taxFree.calculate')}
          onPress={() => openScreen('Calculator', { countryCode })}
        />
      </View>
      <View style={[layout.spread, styles.figures]}>
        <RuleFigure value={formatMinSpend(rule, localization)} label={t('taxFree.minSpend')} />
        <RuleFigure value={formatPercent(rule.vatRate)} label={t('taxFree.vat')} />
        <RuleFigure value={formatRefundRate(rule, localization)} label={t('taxFree.refund')} />
        <RuleFigure
          value={t(exportDaysKey, { count: rule.exportDays })}
          label={t('taxFree.toExport')}
        />
      </View>
      <AppText variant="caption" color="onPrimaryContainer">
        {joinLabels([rule.clothingRule && t('taxFree.clothing'), t('taxFree.disclaimer')])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14, borderRadius: radius.card },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  figures: { rowGap: spacing.sm, columnGap: spacing.sm },
  compactFigure: { minWidth: '45%' },
});
