import { expect, test as base, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { resources } from '../src/i18n/resources';
import { isolateText } from '../src/utils/bidi';
import { addCalendarDays, getDateInZone } from '../src/utils/dates';

const ANIMATION_DURATION_MS = 1200;

export function getDateFromToday(dayCount: number) {
  return addCalendarDays(getDateInZone(Date.now(), 'Europe/Rome'), dayCount);
}

/** Operates the browser preview in the language of the Playwright project. */
class AppDriver {
  private i18n = createInstance();

  constructor(
    private page: Page,
    language: string,
  ) {
    this.i18n.init({ resources, lng: language, interpolation: { escapeValue: false } });
    this.i18n.services.formatter.add('isolate', isolateText);
  }

  t = (key, values?) => this.i18n.t(key, values);

  /** Resolves to the feed that the app downloaded, once it is stored. */
  async launch() {
    const feed = this.page.waitForResponse('**/catalogue', { timeout: 100_000 });
    await this.page.goto('/');
    const body = await (await feed).json();
    await this.page.waitForFunction(() => localStorage.getItem('cache:cursor'));
    return body;
  }

  async restart() {
    await this.page.goto('/');
    await expect(this.getByRole('heading', this.t('home.title'))).toBeVisible();
  }

  blockApi() {
    return this.page.route('**/catalogue*', (route) => route.abort());
  }

  /** Unlike the browser's offline mode, this leaves the assets that a phone bundles available. */
  async goOffline(expectedTextKey = 'catalogue.savedData') {
    await this.blockApi();
    await this.page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', { value: false });
      navigator.connection.dispatchEvent(new Event('change'));
    });
    await expect(this.getByText(this.t(expectedTextKey))).toBeVisible();
  }

  /** Changes the fakes as the user would change system settings, then returns to the app. */
  async updateFakes(changes) {
    await this.page.evaluate((entries) => {
      for (const [name, fields] of entries) Object.assign(window.fakes[name], fields);
      document.dispatchEvent(new Event('visibilitychange'));
    }, Object.entries(changes));
  }

  getByRole(role, name): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  getByText(text): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  press(name, role = 'button') {
    return this.getByRole(role, name).click();
  }

  /** Presses a control of the modal that covers the screen. */
  pressInModal(name, role = 'button') {
    return this.page.getByRole('dialog').getByRole(role, { name }).first().click();
  }

  openTab(tab) {
    return this.page
      .getByRole('tab', { name: this.t(`tabs.${tab}`) })
      .last()
      .click();
  }

  async openFavorites(segment) {
    await this.openTab('favorites');
    await this.press(this.t(`favorites.${segment}`), 'tab');
  }

  async searchFor(query) {
    await this.page.getByRole('button', { name: this.t('search.title'), exact: true }).click();
    await this.page.getByRole('searchbox').fill(query);
  }

  async openCentre(name) {
    await this.searchFor(name);
    await this.press(name);
  }

  async pickDate(date) {
    await expect(this.page.getByTestId('date-picker')).toBeVisible();
    if (!(await this.getByRole('button', date).isVisible())) await this.press('Next month');
    await this.press(date);
  }

  async scrollBy(deltaY) {
    await this.page.mouse.move(8, 420);
    await this.page.mouse.wheel(0, deltaY);
  }

  waitForAnimations() {
    return this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  async capture(name) {
    await this.waitForAnimations();
    const variant = base.info().project.name.replace('screenshots-', '');
    await this.page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const isNetworkError = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkError) errors.push(message.text());
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });

    await runTest(new AppDriver(page, locale));

    expect(errors).toEqual([]);
  },
});
