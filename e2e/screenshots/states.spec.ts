import { test } from '../AppDriver';

test('First launch', async ({ app }) => {
  await app.launch();
  await app.capture('home-first-launch');
  for (const segment of ['offers', 'centres', 'brands', 'trips']) {
    await app.openFavorites(segment);
    await app.capture(`favorites-${segment}-empty`);
  }
});

test('First download', async ({ app, page }) => {
  await page.route('**/catalogue*', () => undefined);
  await app.restart();
  await app.capture('home-loading');
  await app.openTab('centres');
  await app.capture('centres-loading');
});

test('First launch without a connection', async ({ app }) => {
  await app.blockApi();
  await app.restart();
  await app.goOffline('catalogue.offlineMessage');
  await app.capture('home-offline');
  await app.openTab('centres');
  await app.capture('centres-offline');
});

test('Location denied', async ({ app }) => {
  await app.launch();
  await app.updateFakes({ location: { result: { failure: 'blocked' } } });
  await app.openTab('centres');
  await app.press(app.t('nearMe.label'));
  await app.capture('centres-location-blocked');
});

test('Map without a connection', async ({ app }) => {
  await app.launch();
  await app.openTab('centres');
  await app.goOffline();
  await app.press(app.t('centres.map'), 'tab');
  await app.capture('map-offline');
});

test('Centres with little data', async ({ app }) => {
  await app.launch();
  await app.openCentre('Killarney Outlet Centre');
  await app.capture('centre-empty');
  await app.restart();
  await app.openCentre('Bicester Village');
  await app.capture('centre-no-tax-free');
});

test('Link to an unknown offer', async ({ app, page }) => {
  await app.launch();
  await page.goto('/offers/unknown');
  await app.getByText(app.t('catalogue.missingTitle')).waitFor();
  await app.capture('offer-missing');
});

test('Corrupt stored value', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => localStorage.setItem('user:trips', '{"state":'));
  await app.restart();
  await app.capture('storage-corrupt');
});

test('Offer images', async ({ app, page, baseURL }) => {
  await page.route('**/photo.png', (route) =>
    route.fulfill({ path: 'assets/artwork/centre-2.png' }),
  );
  await page.route('**/broken.png', (route) => route.abort());
  await page.route('**/catalogue', async (route) => {
    const response = await route.fetch();
    const feed = await response.json();
    feed.offers[0].imageUrl = `${baseURL}/photo.png`;
    feed.offers[1].imageUrl = `${baseURL}/broken.png`;
    await route.fulfill({ response, json: feed });
  });
  const { offers } = await app.launch();

  for (const [index, name] of ['offer-image', 'offer-image-broken'].entries()) {
    await page.goto(`/offers/${offers[index].id}`);
    await app.getByText(app.t('offers.openSource')).waitFor();
    await app.capture(name);
  }
});
