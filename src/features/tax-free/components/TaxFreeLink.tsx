import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useLocalization } from '@/i18n';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { getRuleForGoods } from '../utils/goodsCategory';
import { describeMinSpend } from '../utils/ruleTexts';

/** Shows the country's minimum spend and opens the calculator. */
export function TaxFreeLink({ countryCode }: { countryCode: string }): ReactNode {
  const localization = useLocalization();
  const { t, joinLabels } = localization;
  const openScreen = useOpenScreen();
  const rule = useCatalogue().taxFreeRules.get(countryCode);
  if (!rule) return null;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="receipt-outline" />}
        title={joinLabels([
          t('tabs.taxFree'),
          describeMinSpend(getRuleForGoods(rule), localization),
        ])}
        subtitle={t('taxFree.disclaimer')}
        onPress={() => openScreen('Calculator', { countryCode })}
      />
    </Card>
  );
}
