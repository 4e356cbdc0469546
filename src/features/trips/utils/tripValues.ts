import { object, string, type Schema } from 'yup';

import type { Centre } from '@/api/types';
import type { Localization } from '@/i18n';
import { readClock } from '@/utils/clockStore';

import type { Trip, TripValues } from '../tripStore';

export const MAX_NOTES_LENGTH = 2000;

/** Counts code points, so that an emoji does not count twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function createTripSchema({ t, formatNumber }: Localization): Schema {
  return object({
    centreId: string().required(t('trips.centreRequired')),
    date: string()
      .required(t('trips.dateRequired'))
      .test('notPast', t('trips.datePast'), (date) => !date || date >= readClock().todayDate),
    notes: string().test(
      'maxLength',
      t('trips.notesTooLong', { max: formatNumber(MAX_NOTES_LENGTH) }),
      (notes = '') => countCharacters(notes) <= MAX_NOTES_LENGTH,
    ),
  });
}

export function getTripValues(trip: Trip): TripValues {
  const { centreId, centreName, date, notes, remindDayBefore, brands } = trip;
  return { centreId, centreName, date, notes, remindDayBefore, brands };
}

export function getNewTripValues(centre: Centre | undefined): TripValues {
  return {
    centreId: centre?.id ?? '',
    centreName: centre?.name ?? '',
    date: '',
    notes: '',
    remindDayBefore: true,
    brands: [],
  };
}

export function getRepeatedTripValues(pastTrip: Trip): TripValues {
  const brands = pastTrip.brands.map((brand) => ({ ...brand, checked: false }));
  return { ...getTripValues(pastTrip), date: '', remindDayBefore: true, brands };
}
