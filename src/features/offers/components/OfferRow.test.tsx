import { getTexts, openCentre, press } from '@test/actions';
import { launchApp } from '@test/app';
import { buildFeed, buildOffer } from '@test/factories';

import { useBookmark } from '../hooks/useBookmark';

// Each render of a row calls useBookmark once.
jest.mock('../hooks/useBookmark', () => ({
  useBookmark: jest.fn(jest.requireActual('../hooks/useBookmark').useBookmark),
}));

beforeEach(async () => {
  const offers = Array.from({ length: 300 }, (_, index) =>
    buildOffer({ id: `offer-${index}`, title: `Sale ${index}` }),
  );
  await launchApp(buildFeed({ offers }));
  await openCentre();
});

it('renders only the first rows of a long list', () => {
  expect(getTexts(/^Sale/)).toHaveLength(10);
});

it('re-renders one row for a bookmark', async () => {
  useBookmark.mockClear();

  await press('Save Sale 1');

  expect(useBookmark.mock.calls).toMatchObject([[{ id: 'offer-1' }]]);
});
