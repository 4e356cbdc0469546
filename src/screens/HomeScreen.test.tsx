import { getTexts, openTab, press } from '@test/actions';
import { launchApp } from '@test/app';
import { buildFeed, buildFollowedBrand, buildOffer } from '@test/factories';
import { storeFollowedBrands } from '@test/storedData';
import { screen } from '@testing-library/react-native';

const OLD_INSTANT = '2026-12-01T00:00:00.000Z';
const feed = buildFeed({
  offers: [
    buildOffer({
      id: 'a',
      title: 'Sale of shoes',
      endDate: '2027-01-09',
      publishedAt: OLD_INSTANT,
    }),
    buildOffer({
      id: 'b',
      title: 'Sale of bags',
      brandId: 'furla',
      centreId: 'bicester',
      endDate: '2027-01-12',
      publishedAt: OLD_INSTANT,
    }),
    buildOffer({ id: 'c', title: 'Sale just published' }),
  ],
});

it('leads from the empty state to brands to follow', async () => {
  await launchApp(feed);

  await press('Find brands');

  expect(screen.getByRole('button', { name: 'Follow Nike' })).toBeOnTheScreen();
});

it('counts the new offers of followed brands on the tab', async () => {
  storeFollowedBrands(buildFollowedBrand());

  await launchApp(feed);

  expect(screen.getByLabelText('Home · 1 new')).toBeOnTheScreen();
});

it('says so if the followed brands have nothing new', async () => {
  storeFollowedBrands(buildFollowedBrand({ brandId: 'furla' }));

  await launchApp(feed);

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

it.each([
  ['New from brands you follow', ['Sale just published']],
  ['Ending soon', ['Sale of shoes', 'Sale of bags']],
  ['Just added', ['Sale just published']],
])('lists the offers of "%s"', async (section, expectedTitles) => {
  storeFollowedBrands(buildFollowedBrand());
  await launchApp(feed);

  await press(`See all · ${section}`);

  expect(getTexts(/^Sale/)).toEqual(expectedTitles);
});

it('puts the offers of a favourite centre first', async () => {
  await launchApp(feed);
  await openTab('Centres');
  await press('Add Bicester Village to Favorites');

  await openTab('Home');

  expect(getTexts(/^Sale of/)).toEqual(['Sale of bags', 'Sale of shoes']);
});

describe('the offer list', () => {
  beforeEach(async () => {
    await launchApp(feed);
    await press('See all · Ending soon');
  });

  it.each([
    ['Italy', 'Sale of shoes'],
    ['Bags', 'Sale of bags'],
  ])('filters by %s', async (chipName, expectedTitle) => {
    await press(chipName);

    expect(getTexts(/^Sale/)).toEqual([expectedTitle]);
  });

  it('recovers from filters that match nothing', async () => {
    await press('Italy');
    await press('Bags');

    await press('Clear filters');

    expect(getTexts(/^Sale/)).toHaveLength(2);
  });
});
