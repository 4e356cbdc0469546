import { useMemo } from 'react';

import type { Centre } from '@/api/types';
import { useLocalization } from '@/i18n';

import { usePosition } from '../nearMeStore';
import { sortByDistance } from '../utils/distance';

/** Sorts nearest first while "Near me" is on, otherwise by name. */
export function useSortedCentres(centres: Centre[]): Centre[] {
  const { sortByName } = useLocalization();
  const position = usePosition();

  return useMemo(
    () => (position ? sortByDistance(centres, position) : sortByName(centres)),
    [centres, position, sortByName],
  );
}
