import { buildOffer, NOW, TODAY_DATE } from '@test/factories';

import { getOfferState, isOfferNew } from './offerState';

const clock = { nowMs: Date.parse(NOW), todayDate: TODAY_DATE };

it.each([
  ['2027-01-09', 'upcoming'],
  ['2027-01-10', 'active'],
  ['2027-01-31', 'active'],
  ['2027-02-01', 'ended'],
])('on %s treats an offer from 10 to 31 January as %s', (todayDate, expectedState) => {
  const offer = buildOffer({ startDate: '2027-01-10', endDate: '2027-01-31' });

  expect(getOfferState(offer, todayDate)).toBe(expectedState);
});

it.each([
  ['2027-01-01T07:00:00Z', undefined, true],
  ['2027-01-01T06:59:59Z', undefined, false],
  ['2027-01-05T08:00:01Z', '2027-01-05T08:00:00.000Z', true],
  ['2027-01-05T08:00:00Z', '2027-01-05T08:00:00.000Z', false],
  ['2027-01-05T09:00:00+02:00', '2027-01-05T08:00:00.000Z', false],
])(
  'for publishedAt %s and lastSeenAt %s reports isNew as %s',
  (publishedAt, lastSeenAt, expected) => {
    expect(isOfferNew(buildOffer({ publishedAt }), lastSeenAt, clock)).toBe(expected);
  },
);

it('never treats an ended offer as new', () => {
  expect(isOfferNew(buildOffer({ endDate: '2027-01-07' }), undefined, clock)).toBe(false);
});
