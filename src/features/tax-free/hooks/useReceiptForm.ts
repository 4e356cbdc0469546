import { getIn, useFormik } from 'formik';
import { useEffect } from 'react';
import { array, object, string } from 'yup';

import { useLocalization } from '@/i18n';
import type { Language } from '@/i18n/languages';
import { memoizeByValue } from '@/utils/memoize';

import { parseAmount, type AmountError } from '../utils/parseAmount';

export interface Receipt {
  text: string;
  amountMinor?: number;
  error?: AmountError;
}

export interface ReceiptForm {
  receipts: Receipt[];
  setReceiptText: (index: number, text: string) => void;
  addReceipt: () => void;
  removeReceipt: (index: number) => void;
}

const getValidationSchema = memoizeByValue((language: Language) =>
  object({
    texts: array(
      string().test((text = '', context) => {
        const result = parseAmount(text, language);
        if (text.trim() === '' || 'amountMinor' in result) return true;
        return context.createError({ message: result.error });
      }),
    ),
  }),
);

export function useReceiptForm(): ReceiptForm {
  const { language } = useLocalization();
  const { values, errors, setFieldValue, validateForm } = useFormik({
    initialValues: { texts: [''] },
    validationSchema: getValidationSchema(language),
    // The estimate follows each keystroke, so the form is never submitted.
    onSubmit: () => undefined,
  });
  const { texts } = values;

  // "1,234" is valid in English and ambiguous in German.
  useEffect(() => {
    validateForm();
  }, [language, validateForm]);

  return {
    receipts: texts.map((text, index) => {
      const result = parseAmount(text, language);
      if ('amountMinor' in result) return { text, amountMinor: result.amountMinor };
      return { text, error: getIn(errors, `texts.${index}`) };
    }),
    setReceiptText: (index, text) => setFieldValue(`texts.${index}`, text),
    addReceipt: () => setFieldValue('texts', [...texts, '']),
    removeReceipt: (removedIndex) =>
      setFieldValue(
        'texts',
        texts.filter((_text, index) => index !== removedIndex),
      ),
  };
}
