import { mersenne } from 'pure-rand/generator/mersenne';
import { describe, expect, it } from 'vitest';

import { generateOfferDates } from './generateOfferDates.ts';

const TODAY_DATE = '2027-01-08';
const random = mersenne(1);
const offers = Array.from({ length: 5000 }, () => generateOfferDates(random, TODAY_DATE));

describe('generateOfferDates', () => {
  it.each([
    ['are active', 79, 85, (offer) => offer.startDate <= TODAY_DATE && offer.endDate >= TODAY_DATE],
    ['are upcoming', 6, 10, (offer) => offer.startDate > TODAY_DATE],
    ['have ended', 8, 12, (offer) => offer.endDate < TODAY_DATE],
    ['end today', 2, 5, (offer) => offer.endDate === TODAY_DATE],
    ['end tomorrow', 2, 5, (offer) => offer.endDate === '2027-01-09'],
    ['were published in the last 7 days', 13, 17, (offer) => offer.publishedAt >= '2027-01-01'],
  ])('keeps the offers that %s between %i and %i percent', (_state, min, max, predicate) => {
    const percentage = (100 * offers.filter(predicate).length) / offers.length;

    expect(percentage).toBeGreaterThan(min);
    expect(percentage).toBeLessThan(max);
  });

  it.each([
    ['ends before it starts', (offer) => offer.endDate < offer.startDate],
    ['ended over 30 days ago', (offer) => offer.endDate < '2026-12-09'],
    [
      'is published after the start of today',
      (offer) => offer.publishedAt > '2027-01-08T00:00:00.000Z',
    ],
    [
      'is published after its startDate',
      (offer) => offer.publishedAt.slice(0, 10) > offer.startDate,
    ],
  ])('generates no offer that %s', (_state, predicate) => {
    expect(offers.filter(predicate)).toEqual([]);
  });

  it('moves the dates with todayDate', () => {
    const { endDate } = generateOfferDates(mersenne(1), '2027-01-08');
    const { endDate: nextEndDate } = generateOfferDates(mersenne(1), '2027-01-09');

    expect(Date.parse(nextEndDate) - Date.parse(endDate)).toBe(86_400_000);
  });
});
