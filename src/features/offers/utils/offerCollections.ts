import type { Offer } from '@/api/types';
import { compareStrings } from '@/utils/collections';
import { addCalendarDays } from '@/utils/dates';

import { getCurrentOffers, getOffersValidOn, sortByEndDate } from './offerState';

export const ENDING_SOON_DAY_COUNT = 7;
const JUST_ADDED_DAY_COUNT = 7;

export function sortByNewest(offers: Offer[]): Offer[] {
  return [...offers].sort((first, second) => compareStrings(second.publishedAt, first.publishedAt));
}

export function getEndingSoonOffers(offers: Offer[], todayDate: string): Offer[] {
  const latestEndDate = addCalendarDays(todayDate, ENDING_SOON_DAY_COUNT);
  const endingOffers = offers.filter((offer) => offer.endDate <= latestEndDate);
  return sortByEndDate(getOffersValidOn(endingOffers, todayDate), todayDate);
}

export function getJustAddedOffers(offers: Offer[], todayDate: string): Offer[] {
  const earliestDate = addCalendarDays(todayDate, -JUST_ADDED_DAY_COUNT);
  const recentOffers = offers.filter((offer) => offer.publishedAt >= earliestDate);
  return sortByNewest(getCurrentOffers(recentOffers, todayDate));
}
