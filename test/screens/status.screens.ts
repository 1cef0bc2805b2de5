import { buildTypicalDayScenario } from '../../dev/functions/typicalDayScenario';
import { test } from './support/fixtures';

const STATUS_URL = '**/serveTransit/status';

test('status lists', async ({ app, transit }) => {
  transit.setScenario(buildTypicalDayScenario(new Date()));
  await app.openApp('lines');
  await app.captureWithText('status-lines', 'Running well');

  await app.pressControl(/^Stations/, 'tab');
  await app.captureWithText('status-stations', 'Closed now');

  await app.pressControl(/^Lifts/, 'tab');
  await app.captureWithText('status-lifts', 'Lift out');

  await app.pressControl(/^Lines/, 'tab');
  await app.setOnline(false);
  await app.captureWithText('status-offline', "You're offline");
});

test('line detail', async ({ app, transit }) => {
  transit.setScenario(buildTypicalDayScenario(new Date()));
  await app.openApp('lines');

  for (const [lineId, text, stateName] of [
    ['district', 'Affected stations', 'part-closed'],
    ['metropolitan', 'Coming up', 'planned'],
    ['victoria', 'Good service.', 'good'],
  ]) {
    await app.openScreen('LineStatus', { lineId });
    await app.captureWithText(`line-${stateName}`, text);
  }
  await app.setOnline(false);
  await app.openScreen('LineStatus', { lineId: 'southern' });
  await app.captureWithText('line-offline', "You're offline");
});

test('status with a stale or partial feed', async ({ app, transit }) => {
  transit.setScenario({ dataAgeSeconds: 900 });
  await app.openApp('lines');
  await app.captureWithText('status-stale', 'No live status right now.');

  await app.pressControl(/^Lifts/, 'tab');
  await app.captureWithText('status-lifts-unavailable', 'Lift status not available');

  await app.openScreen('LineStatus', { lineId: 'bakerloo' });
  await app.captureWithText('line-stale', 'All stations');
});

test('status with nothing to list', async ({ app }) => {
  await app.openApp('lines');
  await app.pressControl(/^Lifts/, 'tab');
  await app.captureWithText('status-empty', 'No fault reported');

  await app.setOnline(false);
  await app.captureWithText('status-empty-offline', 'Lift status not available');
});

test('status while loading', async ({ app }) => {
  await app.suspendRequests(STATUS_URL);
  await app.openApp('lines');
  await app.captureWithText('status-loading', 'Checking the lines');

  await app.openScreen('LineStatus', { lineId: 'district' });
  await app.captureWithText('line-loading', 'District line');
});

test('status after an error', async ({ app }) => {
  await app.failRequests(STATUS_URL);
  await app.openApp('lines');
  await app.captureWithText('status-error', "Couldn't load status");

  await app.openScreen('LineStatus', { lineId: 'district' });
  await app.captureWithText('line-error', "Couldn't load status");

  await app.openScreen('LineStatus', { lineId: 'unknown' });
  await app.captureWithText('line-not-found', 'Line not found');

  await app.pressControl('See all lines');
  await app.setOnline(false);
  await app.captureWithText('status-offline-first-use', 'Status will appear');
});
