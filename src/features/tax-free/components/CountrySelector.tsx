import { useState, type ReactNode } from 'react';

import type { TaxFreeRule } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Flag } from '@/components/Flag';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { PickerModal } from '@/components/PickerModal';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { getRuleKey } from '@/features/catalogue/utils/recordKeys';
import { getAllTranslations, getCountryName } from '@/features/catalogue/utils/selectors';
import { useLocalization } from '@/i18n';

import { getRuleForGoods } from '../utils/goodsCategory';
import { describeMinSpend, formatRefundRate } from '../utils/ruleTexts';

interface Props {
  countryCode: string;
  onSelect: (countryCode: string) => void;
}

/** A button that opens the comparison of all countries with a rule. */
export function CountrySelector({ countryCode, onSelect }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatPercent, joinLabels, sortByName } = localization;
  const catalogue = useCatalogue();
  const { translateCountry } = useFeedText();
  const [isOpen, setIsOpen] = useState(false);

  const namedRules = [...catalogue.taxFreeRules.values()].map((rule) => ({
    ...getRuleForGoods(rule),
    name: translateCountry(rule.countryCode),
  }));

  function describeRule(rule: TaxFreeRule): string {
    return joinLabels([
      t('taxFree.vatValue', { rate: formatPercent(rule.vatRate) }),
      describeMinSpend(rule, localization),
      rule.clothingRule && t('taxFree.clothing'),
    ]);
  }

  return (
    <>
      <Button
        shape="pill"
        variant="outline"
        label={translateCountry(countryCode)}
        aria-label={t('taxFree.countryLabel', { country: translateCountry(countryCode) })}
        leading={<Flag countryCode={countryCode} width={21} />}
        trailing={<Icon name="chevron-down" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal
          title={t('taxFree.pickerTitle')}
          searchPlaceholder={t('taxFree.pickerSearch')}
          items={sortByName(namedRules)}
          getKey={getRuleKey}
          getSearchTexts={(rule) =>
            getAllTranslations(catalogue, getCountryName(catalogue, rule.countryCode))
          }
          renderRow={(rule) => (
            <ChoiceRow
              role="radio"
              leading={<Flag countryCode={rule.countryCode} width={33} />}
              title={rule.name}
              titleBadge={
                <Badge
                  tone="success"
                  label={t('taxFree.refundValue', { range: formatRefundRate(rule, localization) })}
                />
              }
              subtitle={describeRule(rule)}
              isChecked={rule.countryCode === countryCode}
              onPress={() => {
                setIsOpen(false);
                onSelect(rule.countryCode);
              }}
            />
          )}
          footer={<IconLabel icon="information-circle-outline" label={t('taxFree.disclaimer')} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
