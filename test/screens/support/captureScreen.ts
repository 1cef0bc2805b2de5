import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const LAYOUT_POLL_INTERVAL_MS = 300;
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
  if (page.viewportSize().width !== viewport.width) {
    await page.setViewportSize(viewport);
    // The resize must reach the map's camera and the sheets before the text scale changes them.
    await waitForStableLayout(page);
  }
  await page.evaluate((scale) => globalThis.alight.setTextScale(scale), textScale);
}

function getControlPositions(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[role=button]')]
      .map((control) => control.getBoundingClientRect().top)
      .join(),
  );
}

/** Sheets and lists take several layout passes after a change of variant. */
async function waitForStableLayout(page) {
  let previousPositions;
  let positions;
  do {
    await page.waitForTimeout(LAYOUT_POLL_INTERVAL_MS);
    previousPositions = positions;
    positions = await getControlPositions(page);
  } while (positions !== previousPositions);
}

/** Runs in the page. `scrollIntoView` would also scroll a sheet's clipped container. */
function scrollToTop(element) {
  const marginPixels = 12;
  let scrollView = element.parentElement;
  while (!['auto', 'scroll'].includes(getComputedStyle(scrollView).overflowY))
    scrollView = scrollView.parentElement;
  scrollView.scrollTop +=
    element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top - marginPixels;
}

async function saveScreenshot(page, variant, screenName, anchor) {
  await waitForStableLayout(page);
  if (anchor) {
    await anchor.evaluate(scrollToTop);
    await waitForStableLayout(page);
  }
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${screenName}.png`) });
}

/**
 * Saves each variant, and all of them side by side as `screenshots/<screenName>.png`. Each variant
 * scrolls the locator `anchor` to the top.
 */
export async function captureScreen(page, devTools, screenName, anchor = undefined) {
  const images = [await saveScreenshot(page, DEFAULT_VARIANT, screenName, anchor)];
  for (const variant of OTHER_VARIANTS) {
    await applyVariant(page, devTools, variant);
    images.push(await saveScreenshot(page, variant, screenName, anchor));
  }
  await applyVariant(page, devTools, DEFAULT_VARIANT);
  await waitForStableLayout(page);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, {
    join: { across: images.length, shim: GAP_PIXELS, background: '#8A8F9C' },
  }).toFile(path.join(OUTPUT_DIRECTORY, `${screenName}.png`));
}
