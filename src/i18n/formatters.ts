import { isolateText, RIGHT_TO_LEFT_MARK } from '@/utils/bidi';
import { memoizeByValue } from '@/utils/memoize';

import { LANGUAGE_DETAILS, type Language } from './languages';

const DATE_STYLES = {
  month: { month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  shortWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  longWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  shortYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longYear: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatDate: (date: string, style: DateStyle) => string;
  formatNumber: (value: number) => string;
  formatOneDecimal: (value: number) => string;
  formatPercent: (percentage: number) => string;
  formatMoney: (amountMinor: number, currency: string) => string;
  getCurrencySymbol: (currency: string) => string;
  sortByName: <Item extends { name: string }>(items: Item[]) => Item[];
  /** Joins independent labels with a middle dot and skips the empty ones. */
  joinLabels: (labels: (string | false | null | undefined)[]) => string;
}

export function createFormatters(language: Language): Formatters {
  const { locale, isRtl } = LANGUAGE_DETAILS[language];

  const getDateFormat = memoizeByValue(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );
  const getMoneyFormat = memoizeByValue(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
  );
  const numberFormat = new Intl.NumberFormat(locale);
  const oneDecimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  const collator = new Intl.Collator(locale);

  return {
    formatDate: (date, style) => getDateFormat(style).format(new Date(`${date}T12:00:00Z`)),
    formatNumber: (value) => numberFormat.format(value),
    formatOneDecimal: (value) => oneDecimalFormat.format(value),
    formatPercent: (percentage) => percentFormat.format(percentage / 100),
    formatMoney: (amountMinor, currency) => getMoneyFormat(currency).format(amountMinor / 100),
    // Hermes on iOS has no NumberFormat.formatToParts.
    getCurrencySymbol: (currency) =>
      getMoneyFormat(currency)
        .format(0)
        .replace(/[0٠.,٫\s\u200E\u200F]/g, ''),
    sortByName: (items) =>
      [...items].sort((first, second) => collator.compare(first.name, second.name)),
    joinLabels: (labels) => {
      const texts = labels.filter((label): label is string => Boolean(label));
      return isRtl ? RIGHT_TO_LEFT_MARK + texts.map(isolateText).join(' · ') : texts.join(' · ');
    },
  };
}
