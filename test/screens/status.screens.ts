import { buildTypicalDayScenario } from '../../dev/functions/typicalDayScenario';
import { expect, test } from './support/fixtures';

const STATUS_URL = '**/serveTransit/status';

async function openStatusTab(app) {
  await app.openApp();
  await app.openScreen('Tabs', { screen: 'Status' });
}

async function captureWithText({ app, page }, text, screenName) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await app.captureScreen(screenName);
}

test('status lists', async ({ app, page, transit }) => {
  transit.setScenario(buildTypicalDayScenario(new Date()));
  await openStatusTab(app);
  await captureWithText({ app, page }, 'Running well', 'status-lines');

  await page.getByRole('tab', { name: 'Stations' }).click();
  await captureWithText({ app, page }, 'Closed now', 'status-stations');

  await page.getByRole('tab', { name: 'Lifts' }).click();
  await captureWithText({ app, page }, 'Lift out', 'status-lifts');

  await page.getByRole('tab', { name: 'Lines' }).click();
  await app.setOnline(false);
  await captureWithText({ app, page }, "You're offline", 'status-offline');
});

test('line detail', async ({ app, page, transit }) => {
  transit.setScenario(buildTypicalDayScenario(new Date()));
  await openStatusTab(app);

  for (const [lineId, text, stateName] of [
    ['district', 'Affected stations', 'part-closed'],
    ['metropolitan', 'Coming up', 'planned'],
    ['victoria', 'Good service.', 'good'],
  ]) {
    await app.openScreen('LineStatus', { lineId });
    await captureWithText({ app, page }, text, `line-${stateName}`);
  }
  await app.setOnline(false);
  await app.openScreen('LineStatus', { lineId: 'southern' });
  await captureWithText({ app, page }, "You're offline", 'line-offline');
});

test('status with a stale or partial feed', async ({ app, page, transit }) => {
  transit.setScenario({ dataAgeSeconds: 900 });
  await openStatusTab(app);
  await captureWithText({ app, page }, 'No live information', 'status-stale');

  await page.getByRole('tab', { name: 'Lifts' }).click();
  await captureWithText({ app, page }, 'Lift status unavailable', 'status-lifts-unavailable');

  await app.openScreen('LineStatus', { lineId: 'bakerloo' });
  await captureWithText({ app, page }, 'All stations', 'line-stale');
});

test('status with nothing to list', async ({ app, page }) => {
  await openStatusTab(app);
  await page.getByRole('tab', { name: 'Lifts' }).click();
  await captureWithText({ app, page }, 'No fault reported', 'status-empty');
});

test('status while loading', async ({ app, page }) => {
  await app.suspendRequests(STATUS_URL);
  await openStatusTab(app);
  await captureWithText({ app, page }, 'Checking the lines', 'status-loading');

  await app.openScreen('LineStatus', { lineId: 'district' });
  await captureWithText({ app, page }, 'District line', 'line-loading');
});

test('status after an error', async ({ app, page }) => {
  await app.failRequests(STATUS_URL);
  await openStatusTab(app);
  await captureWithText({ app, page }, "Couldn't load status", 'status-error');

  await app.openScreen('LineStatus', { lineId: 'district' });
  await captureWithText({ app, page }, "Couldn't load status", 'line-error');
});
