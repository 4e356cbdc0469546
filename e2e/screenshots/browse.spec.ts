import { test } from '../AppDriver';
import { launchWithUserData, SERRAVALLE } from './userData';

test.beforeEach(({ app, page }) => launchWithUserData(app, page));

test('Home', async ({ app }) => {
  await app.capture('home');
  await app.scrollBy(2000);
  await app.capture('home-scrolled');
  await app.press(app.t('home.endingSoon'));
  await app.press(app.t('categories.fashion'));
  await app.capture('offer-list');
});

test('Centres', async ({ app, page }) => {
  await app.openTab('centres');
  await app.capture('centres');
  await app.press(app.t('centres.map'), 'tab');
  await app.capture('map');
  await app.press(app.t('nearMe.label'));
  await page.getByRole('button', { name: SERRAVALLE, exact: true }).click();
  await app.capture('map-preview');
  await app.press(app.t('centres.list'), 'tab');
  await app.capture('centres-near-me');
});

test('Centre detail', async ({ app, page }) => {
  await app.openCentre(SERRAVALLE);
  await app.capture('centre');
  await page.getByRole('tab').last().click();
  await app.scrollBy(380);
  await app.capture('centre-stores');
});

test('Offer detail', async ({ app }) => {
  await app.openFavorites('offers');
  await app.press(app.t('offers.daysLeft', { count: 5 }));
  await app.capture('offer');
  await app.press(app.t('offerReminder.action'));
  await app.capture('offer-reminder-sheet');
  await app.press(app.t('offerReminder.daysBefore', { count: 3 }), 'radio');
  await app.updateFakes({ calendar: { result: 'denied' } });
  await app.press(app.t('calendar.action'));
  await app.scrollBy(300);
  await app.capture('offer-reminder-set');
});

test('Brand', async ({ app, page }) => {
  await app.press('Nike');
  await app.capture('brand');
  await page.getByRole('tab').last().click();
  await app.capture('brand-centres');
});

test('Favorites', async ({ app }) => {
  for (const segment of ['trips', 'brands', 'centres', 'offers']) {
    await app.openFavorites(segment);
    await app.capture(`favorites-${segment}`);
  }
  await app.press(app.t('offers.ended'));
  await app.capture('offer-ended');
});

test('Search', async ({ app, page }) => {
  await app.openCentre(SERRAVALLE);
  await app.press(app.t('common.back'));
  await page.getByRole('searchbox').fill('');
  await app.capture('search-suggestions');
  await page.getByRole('searchbox').fill('paris');
  await app.capture('search');
  await page.getByRole('searchbox').fill('zebra');
  await app.capture('search-no-match');
  await app.goOffline();
  await page.getByRole('searchbox').fill('shoes');
  await app.capture('search-offline');
});

test('Settings', async ({ app, locale }) => {
  await app.press(app.t('settings.title'));
  await app.capture('settings');
  await app.scrollBy(2000);
  await app.capture('settings-scrolled');
  await app.press(app.t('settings.clearCache'));
  await app.capture('settings-clear-cache');
  await app.pressInModal(app.t('common.cancel'));
  await app.press(locale === 'ar' ? 'English' : 'العربية', 'radio');
  await app.capture('settings-restart');
});

test('Search result lists', async ({ app }) => {
  await app.searchFor('milano');
  await app.press(app.t('centres.count', { count: 4 }));
  await app.capture('search-city');
  await app.press(app.t('common.back'));
  await app.press(new RegExp(`· .?${app.t('search.offers')}.?$`));
  await app.capture('search-all-offers');
});
