import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TaxFreeRule } from '@/api/types';
import { FormScrollView } from '@/components/FormScrollView';
import { IconLabel } from '@/components/IconLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextButton } from '@/components/TextButton';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { layout } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';

import { useReceiptForm } from '../hooks/useReceiptForm';
import { estimateRefund } from '../utils/estimateRefund';
import { getExportDeadline } from '../utils/getExportDeadline';
import { DEFAULT_GOODS_CATEGORY, getRuleForGoods } from '../utils/goodsCategory';
import { ClaimGuide } from './ClaimGuide';
import { ReceiptFields } from './ReceiptFields';
import { RefundCard } from './RefundCard';

export function Calculator({ countryRule }: { countryRule: TaxFreeRule }): ReactNode {
  const { t, formatDate } = useLocalization();
  const { translateText } = useFeedText();
  const { DatePicker } = useServices();
  const todayDate = useTodayDate();
  const form = useReceiptForm();
  const [goodsCategory, setGoodsCategory] = useState(DEFAULT_GOODS_CATEGORY);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const rule = getRuleForGoods(countryRule, goodsCategory);
  const purchaseDate = chosenDate ?? todayDate;
  const amountsMinor = form.receipts.flatMap((receipt) => receipt.amountMinor ?? []);
  const canEstimate = amountsMinor.length > 0 && form.receipts.every((receipt) => !receipt.error);
  const purchaseLabel =
    purchaseDate === todayDate
      ? t('taxFree.boughtToday')
      : t('taxFree.boughtOn', { date: formatDate(purchaseDate, 'shortYear') });

  return (
    <FormScrollView>
      {rule.clothingRule && (
        <SegmentedControl
          options={[
            { value: 'clothing', label: t('taxFree.clothing') },
            { value: 'other', label: t('taxFree.otherGoods') },
          ]}
          selectedValue={goodsCategory}
          onChange={setGoodsCategory}
        />
      )}
      <View>
        <ReceiptFields form={form} rule={rule} />
        <View style={layout.spread}>
          <TextButton icon="add" label={t('taxFree.addReceipt')} onPress={form.addReceipt} />
          <TextButton
            icon="calendar-outline"
            label={purchaseLabel}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        <RefundCard
          rule={rule}
          estimate={canEstimate ? estimateRefund(amountsMinor, rule) : null}
          deadlineDate={getExportDeadline(purchaseDate, rule)}
        />
      </View>
      <View style={layout.tightStack}>
        <IconLabel icon="information-circle-outline" label={t('taxFree.disclaimer')} />
        {rule.eligibility ? (
          <IconLabel icon="person-outline" label={translateText(rule.eligibility)} />
        ) : null}
      </View>
      <ClaimGuide rule={rule} />
      {isPickerOpen && (
        <DatePicker
          initialDate={purchaseDate}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            setChosenDate(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FormScrollView>
  );
}
