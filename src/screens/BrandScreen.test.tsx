import { getTexts, openCentre, press } from '@test/actions';
import { flushUpdates, foregroundApp, killApp, launchApp, services, setConnected } from '@test/app';
import {
  buildDelta,
  buildFeed,
  buildFollowedBrand,
  buildOffer,
  CENTRE_NAME,
} from '@test/factories';
import { storeFollowedBrands } from '@test/storedData';
import { act, screen } from '@testing-library/react-native';

const PUSH_PAYLOAD = { type: 'new_offers', brandId: 'nike' };

const feed = buildFeed({
  offers: [
    buildOffer({
      id: 'old',
      title: 'Sale old',
      endDate: '2027-01-09',
      publishedAt: '2026-12-01T00:00:00Z',
    }),
    buildOffer({ id: 'recent', title: 'Sale recent' }),
  ],
});

const laterDelta = buildDelta({
  updatedAt: '2027-01-08T07:30:00.000Z',
  offers: [buildOffer({ id: 'later', title: 'Sale later', publishedAt: '2027-01-08T07:30:00Z' })],
});

function publishLaterOffer() {
  jest.setSystemTime(new Date('2027-01-08T08:00:00Z'));
  services.api.feed = laterDelta;
}

async function tapPush() {
  act(() => services.push.emitOpen(PUSH_PAYLOAD));
  await flushUpdates();
}

beforeEach(() => storeFollowedBrands(buildFollowedBrand({ notify: true })));

describe('a visit', () => {
  beforeEach(async () => {
    await launchApp(feed);
    await press('Nike · 1 new');
  });

  it('lists the new offers first', () => {
    expect(getTexts(/^Sale/)).toEqual(['Sale recent', 'Sale old']);
  });

  it('keeps the "New" label', () => {
    expect(screen.getByRole('button', { name: 'Sale recent' })).toHaveTextContent(/New/);
  });

  it('clears the tab badge', async () => {
    await press('Back');

    expect(screen.getByLabelText('Home')).toBeOnTheScreen();
  });

  it('removes the "New" label from the next visit', async () => {
    await press('Back');

    await tapPush();

    expect(screen.getByRole('button', { name: 'Sale recent' })).not.toHaveTextContent(/New/);
  });

  it('lists the centres that have the brand', async () => {
    await press('Centres · 2', 'tab');

    expect(getTexts(/Outlet$|Village$/)).toEqual(['Bicester Village', CENTRE_NAME]);
  });
});

it('opens from the avatar of an offer', async () => {
  await launchApp();
  await openCentre();

  await press('Nike', 'link');

  expect(screen.getByRole('tab', { name: 'Centres · 2' })).toBeOnTheScreen();
});

describe('acceptance check 8: a tapped push', () => {
  beforeEach(async () => {
    await launchApp(feed);
    publishLaterOffer();
  });

  it('opens the offer that it announces with a "New" label', async () => {
    await tapPush();

    expect(screen.getByRole('button', { name: 'Sale later' })).toHaveTextContent(/New/);
  });

  it('does so from a cold start', async () => {
    killApp();
    services.push.emitOpen(PUSH_PAYLOAD);

    await launchApp();

    expect(screen.getByRole('button', { name: 'Sale later' })).toHaveTextContent(/New/);
  });

  it('leaves the offer new if the refresh fails', async () => {
    await setConnected(false);
    await tapPush();
    await press('Back');

    await setConnected(true);

    expect(screen.getByLabelText('Home · 1 new')).toBeOnTheScreen();
  });
});

describe('with a wrong device clock', () => {
  it('clears the badge although the clock runs behind the offers', async () => {
    jest.setSystemTime(new Date('2027-01-01T00:00:00Z'));
    await launchApp(feed);

    await press('Nike · 1 new');
    await press('Back');

    expect(screen.getByLabelText('Home')).toBeOnTheScreen();
  });

  it('hides no new offer behind a visit made while the clock ran ahead', async () => {
    jest.setSystemTime(new Date('2030-01-01T00:00:00Z'));
    await launchApp(buildFeed({ offers: [] }));
    await tapPush();
    await press('Back');

    publishLaterOffer();
    await foregroundApp();

    expect(screen.getByLabelText('Home · 1 new')).toBeOnTheScreen();
  });
});
