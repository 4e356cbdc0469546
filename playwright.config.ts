import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type Project } from '@playwright/test';

const SERVER_PORT = '3901';
const PREVIEW_PORT = '8902';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

function createScreenshotProject(variant: string, use: Project['use']): Project {
  return { name: `screenshots-${variant}`, testDir: 'e2e/screenshots', use };
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    createScreenshotProject('light', {}),
    createScreenshotProject('dark', { colorScheme: 'dark' }),
    createScreenshotProject('arabic', { locale: 'ar' }),
    createScreenshotProject('german-320', { locale: 'de', viewport: { width: 320, height: 693 } }),
  ],
  webServer: [
    {
      command: 'npm run dev:e2e',
      cwd: 'server',
      env: { PORT: SERVER_PORT },
      url: `http://localhost:${SERVER_PORT}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: {
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_PORT: SERVER_PORT,
      },
      url: `http://localhost:${PREVIEW_PORT}`,
      timeout: 120_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
