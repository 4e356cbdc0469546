import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { Offer } from '../../src/catalogue/schemas.ts';
import { formatUtcDate, subtractDays } from '../../src/dates.ts';
import { pickItem } from './random.ts';

type OfferDates = Pick<Offer, 'startDate' | 'endDate' | 'publishedAt'>;

/** Inclusive bounds in days from today. A negative value is in the past. */
type DayRange = [min: number, max: number];

interface DateProfile {
  percentage: number;
  publishedDays: DayRange;
  startDays: DayRange;
  endDays: DayRange;
}

const MINUTE_MS = 60_000;

// Each profile's ranges are ordered, so that publishedAt <= startDate <= endDate for any draw.
const DATE_PROFILES: Record<string, DateProfile> = {
  active: { percentage: 63, publishedDays: [-28, -21], startDays: [-21, -2], endDays: [2, 40] },
  activeNew: { percentage: 12, publishedDays: [-6, -1], startDays: [-1, 0], endDays: [4, 28] },
  endingSoon: { percentage: 7, publishedDays: [-28, -21], startDays: [-21, -6], endDays: [0, 1] },
  upcoming: { percentage: 5, publishedDays: [-14, -8], startDays: [1, 10], endDays: [14, 35] },
  upcomingNew: { percentage: 3, publishedDays: [-6, -1], startDays: [1, 14], endDays: [18, 45] },
  ended: { percentage: 10, publishedDays: [-52, -45], startDays: [-45, -32], endDays: [-28, -1] },
};

const WEIGHTED_DATE_PROFILES = Object.values(DATE_PROFILES).flatMap((profile) =>
  Array.from({ length: profile.percentage }, () => profile),
);

export function generateOfferDates(random: RandomGenerator, todayDate: string): OfferDates {
  const profile = pickItem(random, WEIGHTED_DATE_PROFILES);
  const publishedDate = pickDate(random, todayDate, profile.publishedDays);
  const timeOfDayMs = uniformInt(random, 6 * 60, 18 * 60) * MINUTE_MS;

  return {
    startDate: pickDate(random, todayDate, profile.startDays),
    endDate: pickDate(random, todayDate, profile.endDays),
    publishedAt: new Date(Date.parse(publishedDate) + timeOfDayMs).toISOString(),
  };
}

function pickDate(random: RandomGenerator, todayDate: string, [min, max]: DayRange): string {
  const offsetDays = uniformInt(random, min, max);
  return formatUtcDate(subtractDays(new Date(todayDate), -offsetDays));
}
