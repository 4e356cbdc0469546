import { getTexts, openCentre, press } from '@test/actions';
import { advanceTime, foregroundApp, launchApp, restartOffline } from '@test/app';
import { buildCentre, buildFeed, buildOffer, CENTRE_NAME, OFFER_TITLE } from '@test/factories';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

describe('acceptance check 4: after an offline restart', () => {
  beforeEach(async () => {
    await launchApp();
    await openCentre();
    await restartOffline();
    await openCentre();
  });

  it('shows the centre', () => {
    expect(screen.getByRole('heading', { name: CENTRE_NAME })).toBeOnTheScreen();
  });

  it('shows its offers', () => {
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});

it('lists offers by end date with the ended ones last', async () => {
  const offers = [
    buildOffer({ id: 'a', title: 'Sale ended', endDate: '2027-01-07' }),
    buildOffer({ id: 'b', title: 'Sale late', endDate: '2027-02-01' }),
    buildOffer({ id: 'c', title: 'Sale soon', endDate: '2027-01-09' }),
  ];
  await launchApp(buildFeed({ offers }));

  await openCentre();

  expect(getTexts(/^Sale/)).toEqual(['Sale soon', 'Sale late', 'Sale ended']);
});

it('marks an offer as ended at midnight without a restart', async () => {
  jest.setSystemTime(new Date('2027-01-08T22:59:30Z'));
  await launchApp(buildFeed({ offers: [buildOffer({ endDate: '2027-01-08' })] }));
  await openCentre();
  expect(screen.getByText('Last day')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

it('takes the date of the new time zone after a flight', async () => {
  await launchApp(buildFeed({ offers: [buildOffer({ endDate: '2027-01-08' })] }));
  await openCentre();

  await foregroundApp({ now: '2027-01-08T21:30:00Z', timeZone: 'Asia/Dubai' });

  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

it.each(['€100.00', '20%', '12–18%', '90 days', 'Estimate only — confirm in store'])(
  'shows "%s" on the tax-free card',
  async (expectedText) => {
    await launchApp();

    await openCentre();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('says so if the country has no tax-free rule', async () => {
  await launchApp();

  await openCentre('Bicester Village');

  expect(screen.getByText('No tax-free information for this country')).toBeOnTheScreen();
});

it('lists the brand of an offer as a store', async () => {
  await launchApp(buildFeed({ centres: [buildCentre({ brandIds: ['furla'] })] }));
  await openCentre();

  await press('Stores · 2', 'tab');

  expect(getTexts(/^(Furla|Geox|Nike)$/)).toEqual(['Furla', 'Nike']);
});

it('opens the website in the in-app browser', async () => {
  await launchApp();
  await openCentre();

  await press('Visit the website', 'link');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/serravalle');
});

describe('a centre without hours, stores or offers', () => {
  beforeEach(async () => {
    await launchApp(
      buildFeed({ centres: [buildCentre({ hoursText: '', brandIds: [] })], offers: [] }),
    );
    await openCentre();
  });

  it.each(['Opening hours not listed', 'No offers right now'])('shows "%s"', (expectedText) => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('explains the empty store list', async () => {
    await press('Stores · 0', 'tab');

    expect(screen.getByText('No store list yet')).toBeOnTheScreen();
  });
});
