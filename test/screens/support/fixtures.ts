import { test as baseTest, expect } from '@playwright/test';

import { startTransitServer } from '../../support/transitServer';
import { captureScreen, DEFAULT_VARIANT } from './captureScreen';

const FIRST_BUNDLE_TIMEOUT_MS = 180_000;
/** The scenarios themselves cause these: they fail requests and emulate reduced motion. */
const EXPECTED_MESSAGE_PATTERN = /^Failed to load resource|Reduced motion setting is enabled/;
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Each scenario has its own transit server, so that scenarios can set the feed in parallel. */
async function routeTransitRequests(page, transit) {
  await page.route('**/serveTransit/**', async (route) => {
    const url = route
      .request()
      .url()
      .replace(/^.*?(?=\/serveTransit)/, transit.baseUrl);
    const response = await route.fetch({ url });
    await route.fulfill({
      response,
      headers: { ...CORS_HEADERS, 'content-type': 'application/json' },
    });
  });
}

function createAppDriver(page, devTools) {
  const abortRequest = (route) => route.abort('internetdisconnected');
  return {
    async openApp(linkPath = '') {
      await page.goto(`/${linkPath}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
      await page.waitForFunction(() => globalThis.alight?.navigation.isReady());
    },
    openScreen: (routeName, params = undefined) =>
      page.evaluate(
        (route) => globalThis.alight.navigation.navigate(...route),
        [routeName, params],
      ),
    captureScreen: (screenName, anchor = undefined) =>
      captureScreen(page, devTools, screenName, anchor),
    /** Screens below the top one stay in the document, so only a visible match counts. */
    async captureWithText(screenName, text) {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await captureScreen(page, devTools, screenName);
    },
    pressControl: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click(),
    refetchQueries: () =>
      page.evaluate(() => globalThis.alight.services.queryClient.refetchQueries()),
    /** Leaves matching requests unanswered, which shows a loading state. */
    suspendRequests: (urlGlob) => page.route(urlGlob, () => {}),
    failRequests: (urlGlob, status = 503, code = 'unavailable') =>
      page.route(urlGlob, (route) =>
        route.fulfill({ status, headers: CORS_HEADERS, json: { error: { code, message: code } } }),
      ),
    restoreRequests: (urlGlob) => page.unroute(urlGlob),
    async setOnline(isOnline) {
      // Offline emulation does not apply to intercepted requests.
      if (isOnline) await page.unroute('**/europe-west2/**', abortRequest);
      else await page.route('**/europe-west2/**', abortRequest);
      await page.context().setOffline(!isOnline);
      // NetInfo listens for this event, which Chromium does not send for emulated changes.
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },
  };
}

export const test = baseTest.extend({
  transit: async ({ page }, provideFixture) => {
    const transit = await startTransitServer({
      packedDirectory: 'apps/functions/dist/dev/network',
    });
    await routeTransitRequests(page, transit);
    await provideFixture(transit);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    transit.stopServer();
  },
  app: async ({ page, transit: _transit }, provideFixture) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: DEFAULT_VARIANT.insets });
    // Otherwise a screenshot captures each skeleton and sheet at an arbitrary animation frame.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    // Hot reloading would restart the app in the middle of a scenario.
    await page.routeWebSocket(/./, () => {});
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_MESSAGE_PATTERN.test(message.text()))
        console.warn(message.text().slice(0, 500));
    });
    await provideFixture(createAppDriver(page, devTools));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
