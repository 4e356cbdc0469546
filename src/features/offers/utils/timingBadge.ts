import type { Offer } from '@/api/types';
import type { BadgeProps } from '@/components/Badge';
import type { Localization } from '@/i18n';
import { countDaysBetween } from '@/utils/dates';

import { ENDING_SOON_DAY_COUNT } from './offerCollections';
import type { OfferState } from './offerState';

/** Describes the offer as seen on `date`, a day on which it is valid. */
export function getValidityBadge(
  offer: Offer,
  date: string,
  { t, formatDate }: Localization,
): BadgeProps {
  if (offer.endDate === date) {
    return { label: t('offers.lastDay'), tone: 'warning', icon: 'time-outline' };
  }
  return { label: t('offers.until', { date: formatDate(offer.endDate, 'dayMonth') }) };
}

export function getTimingBadge(
  offer: Offer,
  state: OfferState,
  todayDate: string,
  localization: Localization,
): BadgeProps {
  const { t, formatDate } = localization;
  if (state === 'ended') return { label: t('offers.ended') };
  if (state === 'upcoming') {
    const date = formatDate(offer.startDate, 'dayMonth');
    return { label: t('offers.startsOn', { date }), tone: 'info' };
  }

  const count = countDaysBetween(todayDate, offer.endDate);
  if (count === 0 || count > ENDING_SOON_DAY_COUNT) {
    return getValidityBadge(offer, todayDate, localization);
  }
  const label = count === 1 ? t('offers.endsTomorrow') : t('offers.daysLeft', { count });
  return { label, tone: 'warning', icon: 'time-outline' };
}
