import { getTexts, openCentre, openTab, press, searchFor } from '@test/actions';
import { launchApp, restartOffline } from '@test/app';
import { buildFeed, buildOffer, OFFER_TITLE } from '@test/factories';
import { screen } from '@testing-library/react-native';

it.each(['Geox', OFFER_TITLE, 'Showing saved data'])(
  'acceptance check 12: shows "%s" for "shoes" while offline',
  async (expectedText) => {
    await launchApp();
    await restartOffline();

    await searchFor('shoes');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('groups the results by type', async () => {
  await launchApp();

  await searchFor('italy');

  expect(getTexts(/^(Countries|Cities|Centres|Brands|Offers)$/)).toEqual([
    'Countries',
    'Centres',
    'Offers',
  ]);
});

it('opens the centres of a city', async () => {
  await launchApp();
  await searchFor('london');

  await press('London');

  expect(screen.getByRole('button', { name: /^Add .* to Favorites$/ })).toHaveAccessibleName(
    /Bicester/,
  );
});

it('opens every result of a group', async () => {
  const offers = [1, 2, 3, 4, 5, 6].map((id) => buildOffer({ id: `o${id}`, title: `Sale ${id}` }));
  await launchApp(buildFeed({ offers }));
  await searchFor('sale');

  await press('See all 6 · Offers');

  expect(getTexts(/^Sale/)).toHaveLength(6);
});

it('shows recently viewed centres before typing', async () => {
  await launchApp();
  await openCentre('Bicester Village');
  await press('Back');
  await openTab('Home');

  await press('Search');

  expect(getTexts(/Outlet$|Village$/)).toEqual(['Bicester Village']);
});

it('repeats a query without a match as typed', async () => {
  await launchApp();

  await searchFor('H&M <b> {{x}} $t(tabs.home)');

  expect(screen.getByText('No results for “H&M <b> {{x}} $t(tabs.home)”')).toBeOnTheScreen();
});
