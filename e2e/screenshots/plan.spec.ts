import { getDateFromToday, test } from '../AppDriver';
import { launchWithUserData, SERRAVALLE } from './userData';

test.beforeEach(({ app, page }) => launchWithUserData(app, page));

test('Calculator', async ({ app, page }) => {
  const amountField = page.getByRole('textbox').last();
  await app.openTab('taxFree');
  await app.capture('calculator-empty');
  await amountField.fill('55');
  await app.capture('calculator-below-minimum');
  await amountField.fill('1e3');
  await app.capture('calculator-error');
  await amountField.fill('480.00');
  await app.capture('calculator');
  await app.scrollBy(2000);
  await app.capture('calculator-scrolled');
});

test('Calculator from a centre in Türkiye', async ({ app, page }) => {
  await app.openCentre('Viaport Asia Outlet');
  await app.capture('centre-clothing-rule');
  await app.press(app.t('taxFree.calculate'));
  await page.getByRole('textbox').last().fill('24500');
  await app.press(app.t('taxFree.addReceipt'));
  await page.getByRole('textbox').last().fill('900');
  await app.capture('calculator-receipts');
  await app.press(app.t('taxFree.countryLabel').split(':')[0]);
  await app.capture('calculator-countries');
});

test('Saved trip', async ({ app }) => {
  await app.press(app.t('trips.inDays', { count: 8 }));
  await app.capture('trip');
  await app.press(app.t('trips.addBrands'));
  await app.capture('trip-brands');
  await app.pressInModal(app.t('common.close'));
  await app.press(SERRAVALLE);
  await app.pressInModal('212 Outlet', 'radio');
  await app.capture('trip-centre-change');
  await app.pressInModal(app.t('common.close'));
  await app.scrollBy(2000);
  await app.capture('trip-scrolled');
  await app.press(app.t('trips.delete'));
  await app.capture('trip-delete');
});

test('New trip', async ({ app }) => {
  await app.press(app.t('trips.plan'));
  await app.press(app.t('trips.save'));
  await app.capture('trip-errors');
  await app.press(app.t('trips.chooseCentre'));
  await app.pressInModal(SERRAVALLE, 'radio');
  await app.press(app.t('trips.chooseDate'));
  await app.pickDate(getDateFromToday(0));
  await app.capture('trip-too-late');
});

test('Past trip', async ({ app }) => {
  await app.openFavorites('trips');
  await app.press('Designer Outlet Roermond');
  await app.capture('trip-past');
});

test('Notifications denied', async ({ app }) => {
  await app.updateFakes({ notifications: { permission: 'denied' } });
  await app.openFavorites('trips');
  await app.capture('favorites-trips-denied');
  await app.openFavorites('brands');
  await app.capture('favorites-brands-denied');
});

test('Trip offers and unsaved changes', async ({ app }) => {
  await app.press(app.t('trips.inDays', { count: 8 }));
  await app.press(app.t('trips.offersTitle'));
  await app.capture('trip-offers');
  await app.press(app.t('common.back'));
  await app.press(app.t('trips.remind'), 'switch');
  await app.press(app.t('common.back'));
  await app.capture('trip-discard');
});

test('Passed export deadline', async ({ app, page }) => {
  await app.openTab('taxFree');
  await page.getByRole('textbox').fill('480');
  await app.press(app.t('taxFree.boughtToday'));
  for (let monthCount = 0; monthCount < 5; monthCount++) await app.press('Previous month');
  await app.pressInModal(/-15$/);
  await app.capture('calculator-deadline-passed');
});

test('Offer reminder in the past', async ({ app }) => {
  await app.openCentre(SERRAVALLE);
  await app.press(app.t('offers.daysLeft', { count: 2 }));
  await app.press(app.t('offerReminder.action'));
  await app.waitForAnimations();
  await app.press(app.t('offerReminder.daysBefore', { count: 3 }), 'radio');
  await app.capture('offer-reminder-error');
});
