import { expect } from '@playwright/test';

import { getDateFromToday, test } from '../AppDriver';

test.beforeEach(({ app }) => app.launch());

test('a shopper goes from the centre list through an offer to a refund estimate', async ({
  app,
  page,
}) => {
  await app.openTab('centres');
  await page.getByRole('button', { name: 'Italy', exact: true }).click();
  await app.press('Barberino Designer Outlet');
  await app.press(/% off/);
  await expect(app.getByRole('link', 'View on the official page')).toBeVisible();
  await app.press('Back');
  await app.press('Calculate');

  await app.getByRole('textbox', 'Amount on the receipt').fill('480');

  await expect(app.getByText('€52.80 – €74.40')).toBeVisible();
});

test('a followed brand is in Favorites after a reload with the API blocked', async ({ app }) => {
  await app.searchFor('levis');
  await app.press("Follow Levi's");

  await app.blockApi();
  await app.restart();
  await app.openFavorites('brands');

  await expect(app.getByRole('button', "Following Levi's")).toBeVisible();
});

test('a saved offer is in Favorites after a reload with the API blocked', async ({ app }) => {
  await app.searchFor('running shoes clearance');
  await app.press('Save Running shoes clearance');

  await app.blockApi();
  await app.restart();
  await app.openFavorites('offers');

  await expect(
    app.getByRole('button', 'Remove Running shoes clearance from Favorites'),
  ).toBeVisible();
});

test('a planned trip schedules its reminder', async ({ app, page }) => {
  await app.openCentre('Fidenza Village');
  await app.press('Plan a trip');
  await app.press('Choose a date');
  await app.pickDate(getDateFromToday(8));

  await app.press('Save trip');

  await expect
    .poll(() => page.evaluate(() => window.fakes.notifications.pending))
    .toMatchObject([{ title: 'Tomorrow: Fidenza Village' }]);
});

test('acceptance check 10: Arabic mirrors the tab bar after the restart', async ({ app }) => {
  await app.press('Settings');
  await app.press('العربية', 'radio');

  await app.pressInModal('إعادة التشغيل الآن');

  const homeTab = await app.getByRole('tab', 'الرئيسية').boundingBox();
  const favoritesTab = await app.getByRole('tab', 'المفضلة').boundingBox();
  expect(homeTab.x).toBeGreaterThan(favoritesTab.x);
});
