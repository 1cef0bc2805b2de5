import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from '../../dev/addresses';
import { getChromiumLaunchOptions } from '../../scripts/support/chromium';

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: '../../.cache/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    launchOptions: getChromiumLaunchOptions(),
  },
});
