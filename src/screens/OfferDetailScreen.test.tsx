import { clearCacheOffline, getTexts, openOffer, pickDate, press } from '@test/actions';
import { foregroundApp, getFireTimes, launchApp, publishFeed, services } from '@test/app';
import { device } from '@test/device';
import { buildDelta, buildFeed, buildOffer, buildSavedOffer, OFFER_TITLE } from '@test/factories';
import { storeSavedOffers } from '@test/storedData';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

describe('an active offer', () => {
  beforeEach(async () => {
    const offers = [
      buildOffer(),
      buildOffer({ id: 'here', title: 'Sale here' }),
      buildOffer({ id: 'elsewhere', title: 'Sale elsewhere', centreId: 'bicester' }),
    ];
    await launchApp(buildFeed({ offers }));
    await openOffer();
  });

  it('opens its source page in the in-app browser', async () => {
    await press('View on the official page', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/offers/1');
  });

  it('lists more offers from its centre', () => {
    expect(getTexts(/^Sale/)).toEqual(['Sale here']);
  });

  it('is shared with its source URL', async () => {
    await press('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      text: 'Nike: Running shoes clearance. Up to 50% off at Serravalle Designer Outlet until 20 January 2027.',
      url: 'https://example.com/offers/1',
    });
  });

  it('adds its last day to the calendar once', async () => {
    await press('Calendar');
    await press('Calendar');

    expect(services.calendar.events).toMatchObject([
      { title: 'Last day: Running shoes clearance at Nike', date: '2027-01-20' },
    ]);
  });

  it.each([
    ['denied', /^Calendar access is off/],
    ['noCalendar', /^This phone has no calendar/],
  ])('shows a toast for the calendar result "%s"', async (result, expectedToast) => {
    services.calendar.result = result;

    await press('Calendar');

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  it.each([
    ['1 day before', '2027-01-19T08:00:00.000Z'],
    ['3 days before', '2027-01-17T08:00:00.000Z'],
  ])('gets a reminder %s its end', async (choice, expectedTime) => {
    await press('Remind me');

    await press(choice, 'radio');

    expect(getFireTimes()).toEqual([expectedTime]);
  });

  it('gets a reminder on a custom date', async () => {
    await press('Remind me');
    await press('On another date', 'radio');

    await pickDate('2027-01-12');

    expect(getFireTimes()).toEqual(['2027-01-12T08:00:00.000Z']);
  });

  it.each([
    ['2027-01-07', 'That time has already passed. Choose a later day.'],
    ['2027-01-20', 'Choose a day before the offer’s last day.'],
  ])('rejects a reminder on %s', async (date, expectedError) => {
    await press('Remind me');
    await press('On another date', 'radio');

    await pickDate(date);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('is saved when it gets a reminder', async () => {
    await press('Remind me');

    await press('1 day before', 'radio');

    expect(screen.getByRole('button', { name: 'Saved' })).toBeSelected();
  });
});

it('offers no reminder on the last day of an offer', async () => {
  await launchApp(buildFeed({ offers: [buildOffer({ endDate: '2027-01-08' })] }));

  await openOffer();

  expect(getTexts(/^(Save|Remind me|Calendar|Share)$/)).toEqual(['Save', 'Calendar', 'Share']);
});

describe('a reminder set for 18 January', () => {
  beforeEach(async () => {
    storeSavedOffers(buildSavedOffer({ reminder: { customDate: '2027-01-18' } }));
    await launchApp();
  });

  it('survives "Clear cached data"', async () => {
    await clearCacheOffline();

    expect(getFireTimes()).toEqual(['2027-01-18T08:00:00.000Z']);
  });

  it('is cancelled by "Remove reminder"', async () => {
    await openOffer();
    await press('Remind me');

    await press('Remove reminder');

    expect(getFireTimes()).toEqual([]);
  });

  it('is cancelled when the offer is removed from Favorites', async () => {
    await openOffer();

    await press('Saved');

    expect(getFireTimes()).toEqual([]);
  });

  it('is cancelled when the offer is withdrawn', async () => {
    await publishFeed(buildDelta({ deletedIds: { offers: ['offer-1'] } }));

    expect(getFireTimes()).toEqual([]);
  });

  it('is cancelled when the offer has ended', async () => {
    await foregroundApp({ now: '2027-01-21T08:00:00Z' });

    expect(getFireTimes()).toEqual([]);
  });

  it('moves before a shortened end date', async () => {
    await publishFeed(buildDelta({ offers: [buildOffer({ endDate: '2027-01-12' })] }));

    expect(getFireTimes()).toEqual(['2027-01-11T08:00:00.000Z']);
  });
});

describe('a tapped reminder', () => {
  beforeEach(() => services.notifications.emitOpen({ type: 'offer', offerId: 'offer-1' }));

  it('opens the offer', async () => {
    await launchApp();

    expect(screen.getByRole('heading', { name: OFFER_TITLE })).toBeOnTheScreen();
  });

  it('shows "Available when online" for an offer that is not on the device', async () => {
    device.isConnected = false;

    await launchApp();

    expect(screen.getByRole('heading', { name: 'Available when online' })).toBeOnTheScreen();
  });

  it('shows "No longer listed" for an offer that is not in the feed', async () => {
    await launchApp(buildFeed({ offers: [] }));

    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });
});
