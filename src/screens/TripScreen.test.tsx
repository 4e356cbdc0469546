import {
  clearCacheOffline,
  getTexts,
  launchWithDraftTrip,
  openFavorites,
  pickDate,
  press,
  typeText,
} from '@test/actions';
import { flushUpdates, launchApp, restartOffline, services, setConnected } from '@test/app';
import {
  buildCentre,
  buildFeed,
  buildFollowedBrand,
  buildOffer,
  buildTrip,
  CENTRE_NAME,
} from '@test/factories';
import { readStoredTrips, storeFollowedBrands, storeTrips } from '@test/storedData';
import { fireEvent, screen } from '@testing-library/react-native';

const FURLA = { brandId: 'furla', brandName: 'Furla', checked: false };
const NIKE = { brandId: 'nike', brandName: 'Nike', checked: false };

const startTrip = (feed?) => launchWithDraftTrip('2027-01-16', feed);

async function openSavedTrip(feed?) {
  storeTrips(buildTrip({ brands: [FURLA, NIKE], notes: 'Take passport' }));
  await launchApp(feed);
  await press(/^In 8 days/);
}

describe('a new trip', () => {
  it('survives an offline restart', async () => {
    await startTrip();
    await typeText('Notes', ' <b>H&M</b> {{size}}\n42 ');
    await press('Save trip');

    await restartOffline();
    await press(/^In 8 days/);

    expect(screen.getByLabelText('Notes').props.value).toBe(' <b>H&M</b> {{size}}\n42 ');
  });

  it.each(['Your trip needs a centre', 'Your trip needs a date'])(
    'shows "%s" when saved empty',
    async (expectedError) => {
      await launchApp();
      await press(/^Plan a trip/);

      await press('Save trip');

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
    },
  );

  it('rejects a past date', async () => {
    await startTrip();
    await press('Saturday 16 January');
    await pickDate('2027-01-07');

    await press('Save trip');

    expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
  });

  it.each([
    [2000, 1],
    [2001, 0],
  ])('with %i characters of notes stores %i trips', async (length, expectedCount) => {
    await startTrip();
    await typeText('Notes', '👟'.repeat(length));

    await press('Save trip');

    expect(readStoredTrips()).toHaveLength(expectedCount);
  });

  it('finds its centre by the nearest city', async () => {
    await launchApp();
    await press(/^Plan a trip/);
    await press('Choose a centre');

    await typeText('Centre, city or country', 'london');

    expect(screen.getByRole('radio')).toHaveTextContent(/Bicester Village/);
  });

  it('offers followed brands first', async () => {
    storeFollowedBrands(buildFollowedBrand({ brandId: 'geox' }));
    await startTrip(buildFeed({ offers: [] }));

    await press(/^Add brands/);

    expect(getTexts(/^(Furla|Geox|Nike)$/)).toEqual(['Geox', 'Furla', 'Nike']);
  });

  it('offers every brand if the centre lists none', async () => {
    await startTrip(buildFeed({ centres: [buildCentre({ brandIds: [] })], offers: [] }));

    await press(/^Add brands/);

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('stores the added brands', async () => {
    await startTrip();
    await press(/^Add brands/);
    await press('Furla', 'checkbox');
    await press('Done');

    await press('Save trip');

    expect(readStoredTrips()).toMatchObject([{ brands: [FURLA] }]);
  });
});

describe('a double tap on Save', () => {
  beforeEach(async () => {
    await startTrip();
    const saveButton = screen.getByRole('button', { name: 'Save trip' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
  });

  it('stores one trip', () => {
    expect(readStoredTrips()).toHaveLength(1);
  });

  it('schedules one reminder', () => {
    expect(services.notifications.pending).toHaveLength(1);
  });

  it('goes back one screen', () => {
    expect(screen.getByRole('heading', { name: CENTRE_NAME })).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  it('stores a tick at once while offline', async () => {
    await openSavedTrip();
    await setConnected(false);

    await press('Furla', 'checkbox');

    expect(readStoredTrips()[0].brands).toEqual([{ ...FURLA, checked: true }, NIKE]);
  });

  it('closes without a prompt after a tick', async () => {
    await openSavedTrip();
    await press('Furla', 'checkbox');

    await press('Back');

    expect(screen.getByText('Find your next deal')).toBeOnTheScreen();
  });

  it('counts the offers of a checklist brand on that day', async () => {
    await openSavedTrip();

    expect(screen.getByRole('checkbox', { name: 'Nike' })).toHaveTextContent(/1 offer/);
  });

  it('lists the offers valid on that day, checklist brands first', async () => {
    const offers = [
      buildOffer({ id: 'a', title: 'Sale ending', brandId: 'geox', endDate: '2027-01-16' }),
      buildOffer({ id: 'b', title: 'Sale starting', startDate: '2027-01-16' }),
      buildOffer({ id: 'c', title: 'Sale before', endDate: '2027-01-15' }),
      buildOffer({ id: 'd', title: 'Sale after', startDate: '2027-01-17' }),
    ];

    await openSavedTrip(buildFeed({ offers }));

    expect(getTexts(/^Sale/)).toEqual(['Sale starting', 'Sale ending']);
  });

  it('opens the calculator from the tax-free minimum', async () => {
    await openSavedTrip();

    await press('Tax-free · Min. spend €100.00');

    expect(screen.getByRole('button', { name: 'Country: Italy' })).toBeOnTheScreen();
  });

  it('keeps unsaved notes on "Keep editing"', async () => {
    await openSavedTrip();
    await typeText('Notes', 'Changed');
    await press('Back');

    await press('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Changed');
  });

  it('drops unsaved notes on "Discard"', async () => {
    await openSavedTrip();
    await typeText('Notes', 'Changed');
    await press('Back');

    await press('Discard');
    await press(/^In 8 days · /);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Take passport');
  });

  it.each([
    ['Cancel', 1],
    ['Delete', 0],
  ])('after "%s" in the deletion prompt leaves %i trips', async (buttonName, expectedCount) => {
    await openSavedTrip();
    await press('Delete trip');

    await press(buttonName);

    expect(readStoredTrips()).toHaveLength(expectedCount);
  });

  it('names the brands that another centre would drop', async () => {
    await openSavedTrip();
    await press(CENTRE_NAME);

    await press('Bicester Village', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent(/leave your checklist:Furla$/);
  });

  it('keeps the brands that the other centre has', async () => {
    await openSavedTrip();
    await press(CENTRE_NAME);
    await press('Bicester Village', 'radio');
    await press('Change centre');

    await press('Save trip');

    expect(readStoredTrips()).toMatchObject([{ centreId: 'bicester', brands: [NIKE] }]);
  });

  it('stays readable after "Clear cached data"', async () => {
    storeTrips(buildTrip({ brands: [FURLA] }));
    await launchApp();
    await clearCacheOffline();

    await press(CENTRE_NAME);

    expect(screen.getByRole('checkbox', { name: 'Furla' })).toBeOnTheScreen();
  });
});

describe('a past trip', () => {
  beforeEach(async () => {
    storeTrips(
      buildTrip({ date: '2027-01-02', notes: 'P3', brands: [{ ...FURLA, checked: true }] }),
    );
    await launchApp();
    await openFavorites('Trips');
  });

  it('is listed apart', () => {
    expect(getTexts(/^(Upcoming|Past) trips$/)).toEqual(['Past trips']);
  });

  it('stays readable', async () => {
    await press(CENTRE_NAME);

    expect(screen.getByText('P3')).toBeOnTheScreen();
  });

  it('is planned again as a second trip with an unticked checklist', async () => {
    await press(CENTRE_NAME);
    await press('Plan again');
    await press('Choose a date');
    await pickDate('2027-02-06');

    await press('Save trip');

    expect(readStoredTrips()).toMatchObject([
      { date: '2027-01-02' },
      { date: '2027-02-06', notes: 'P3', brands: [FURLA] },
    ]);
  });
});
