import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TaxFreeRule } from '@/api/types';
import { IconLabel } from '@/components/IconLabel';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

import type { Receipt, ReceiptForm } from '../hooks/useReceiptForm';
import { getShortfallMinor } from '../utils/estimateRefund';
import { MAX_AMOUNT } from '../utils/parseAmount';
import { AmountField } from './AmountField';

export function ReceiptFields({ form, rule }: { form: ReceiptForm; rule: TaxFreeRule }): ReactNode {
  const { t, formatMoney, formatNumber } = useLocalization();
  const hasSeveralReceipts = form.receipts.length > 1;

  function getErrorText({ text, error }: Receipt): string | undefined {
    return (
      error && t(`amountErrors.${error}`, { text: text.trim(), max: formatNumber(MAX_AMOUNT) })
    );
  }

  function getWarningText({ amountMinor }: Receipt): string | undefined {
    if (!hasSeveralReceipts || !rule.perReceipt || amountMinor === undefined) return undefined;
    const shortfallMinor = getShortfallMinor(amountMinor, rule);
    if (shortfallMinor === 0) return undefined;
    return t('taxFree.receiptBelowMinimum', { amount: formatMoney(shortfallMinor, rule.currency) });
  }

  return (
    <View style={layout.tightStack}>
      {form.receipts.map((receipt, index) => {
        const number = index + 1;
        const removeAction = {
          label: t('taxFree.removeReceipt', { number }),
          onPress: () => form.removeReceipt(index),
        };
        return (
          <AmountField
            key={index}
            label={hasSeveralReceipts ? t('taxFree.receipt', { number }) : t('taxFree.amount')}
            currency={rule.currency}
            text={receipt.text}
            error={getErrorText(receipt)}
            warning={getWarningText(receipt)}
            autoFocus={index > 0}
            removeAction={hasSeveralReceipts ? removeAction : undefined}
            onChangeText={(text) => form.setReceiptText(index, text)}
          />
        );
      })}
      {hasSeveralReceipts && (
        <IconLabel
          icon="receipt-outline"
          label={t(rule.perReceipt ? 'taxFree.receiptsSeparate' : 'taxFree.receiptsCombined')}
        />
      )}
    </View>
  );
}
