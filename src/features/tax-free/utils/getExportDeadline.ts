import { addMonths, endOfMonth, parseISO } from 'date-fns';

import type { TaxFreeRule } from '@/api/types';
import { addCalendarDays, toCalendarDate } from '@/utils/dates';

/** Returns the last date on which goods bought on `purchaseDate` can be exported. */
export function getExportDeadline(
  purchaseDate: string,
  { exportDays, exportPeriod }: Pick<TaxFreeRule, 'exportDays' | 'exportPeriod'>,
): string {
  if (!exportPeriod) return addCalendarDays(purchaseDate, exportDays);

  const periodEnd = addMonths(parseISO(purchaseDate), exportPeriod.monthCount);
  return toCalendarDate(exportPeriod.extendsToMonthEnd ? endOfMonth(periodEnd) : periodEnd);
}
