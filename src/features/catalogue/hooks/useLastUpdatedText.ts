import { useLocalization } from '@/i18n';
import { useClockStore, useTodayDate } from '@/utils/clockStore';
import { getDateInZone, getTimeInZone } from '@/utils/dates';

import { useCatalogueStore } from '../catalogueStore';

export function useLastUpdatedText(): string {
  const { t, formatDate } = useLocalization();
  const fetchedAt = useCatalogueStore((state) => state.fetchedAt);
  const timeZone = useClockStore((state) => state.timeZone);
  const todayDate = useTodayDate();
  if (fetchedAt === null) return t('catalogue.neverUpdated');

  const date = getDateInZone(fetchedAt, timeZone);
  const time = getTimeInZone(fetchedAt, timeZone);
  if (date === todayDate) return t('catalogue.lastUpdatedToday', { time });
  return t('catalogue.lastUpdated', { date: formatDate(date, 'dayMonth'), time });
}
