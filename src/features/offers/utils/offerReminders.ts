import type { Offer } from '@/api/types';
import { translateFeedText } from '@/features/catalogue/utils/selectors';
import type { Reminder, ReminderContext } from '@/features/reminders/types';
import { getReminderTime } from '@/features/reminders/utils/reminderTiming';
import type { Clock } from '@/utils/clockStore';
import { addCalendarDays } from '@/utils/dates';

import type { OfferReminder, SavedOffer } from '../savedOfferStore';

export type OfferReminderError = 'notBeforeEnd' | 'inPast';

export function getOfferReminderDate(reminder: OfferReminder, offer: Offer): string {
  return 'customDate' in reminder
    ? reminder.customDate
    : addCalendarDays(offer.endDate, -reminder.daysBeforeEnd);
}

export function validateOfferReminder(
  reminder: OfferReminder,
  offer: Offer,
  { nowMs, timeZone }: Clock,
): OfferReminderError | null {
  const reminderDate = getOfferReminderDate(reminder, offer);
  if (reminderDate >= offer.endDate) return 'notBeforeEnd';
  return getReminderTime(reminderDate, timeZone).getTime() <= nowMs ? 'inPast' : null;
}

export function buildOfferReminder(
  { snapshot: offer, reminder, brandName, centreName }: SavedOffer,
  { catalogue, todayDate, timeZone, localization }: ReminderContext,
): Reminder | null {
  const { t, language, formatDate } = localization;
  if (!reminder || todayDate > offer.endDate) return null;

  // A custom date moves forward if the operator has shortened the offer since.
  const chosenDate = getOfferReminderDate(reminder, offer);
  const reminderDate = chosenDate < offer.endDate ? chosenDate : addCalendarDays(offer.endDate, -1);

  return {
    id: `offer:${offer.id}`,
    dueAt: getReminderTime(reminderDate, timeZone),
    title: t('offerReminder.notificationTitle', {
      brand: brandName,
      discount: translateFeedText(catalogue, offer.discountText, language),
    }),
    body: t('offerReminder.notificationBody', {
      title: translateFeedText(catalogue, offer.title, language),
      centre: centreName,
      date: formatDate(offer.endDate, 'longWeekday'),
    }),
    payload: { type: 'offer', offerId: offer.id },
  };
}
