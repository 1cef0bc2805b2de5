import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const LAYOUT_DELAY_MS = 600;
const GAP_PIXELS = 24;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const DEFAULT_VARIANT = {
  name: 'light',
  ...LARGE_PHONE,
  colorScheme: 'light',
  textScale: 1,
};
const OTHER_VARIANTS = [
  { name: 'dark', ...LARGE_PHONE, colorScheme: 'dark', textScale: 1 },
  { name: 'large-text', ...LARGE_PHONE, colorScheme: 'light', textScale: 2 },
  { name: 'small', ...SMALL_PHONE, colorScheme: 'light', textScale: 1 },
  { name: 'small-dark-large-text', ...SMALL_PHONE, colorScheme: 'dark', textScale: 2 },
];

async function applyVariant(page, devTools, { viewport, insets, colorScheme, textScale }) {
  await page.emulateMedia({ colorScheme });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => globalThis.alight.setTextScale(scale), textScale);
}

async function saveScreenshot(page, variant, screenName) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${screenName}.png`) });
}

/** Saves each variant, and all of them side by side as `screenshots/<screenName>.png`. */
export async function captureScreen(page, devTools, screenName) {
  const images = [await saveScreenshot(page, DEFAULT_VARIANT, screenName)];
  for (const variant of OTHER_VARIANTS) {
    await applyVariant(page, devTools, variant);
    images.push(await saveScreenshot(page, variant, screenName));
  }
  await applyVariant(page, devTools, DEFAULT_VARIANT);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, {
    join: { across: images.length, shim: GAP_PIXELS, background: '#8A8F9C' },
  }).toFile(path.join(OUTPUT_DIRECTORY, `${screenName}.png`));
}
