import { expect, test } from './support/fixtures';

const GREEN_PARK = '940GZZLUGPK';
const PICCADILLY_STOP = '490000179B';
const ARRIVALS_URL = '**/arrivals';
const DETAIL_URL = '**/serveTransit/stations/*';

test.beforeEach(({ transit }) => transit.setNow('2027-01-12T09:41:00Z'));

function getHeading(page, name) {
  return page.getByRole('heading', { name }).first();
}

test('station arrivals', async ({ app, page, transit }) => {
  await app.openApp();
  await app.suspendRequests(ARRIVALS_URL);
  await app.openScreen('Station', { stationId: 'HUBH13' });
  await app.captureScreen('station-loading');
  await app.restoreRequests(ARRIVALS_URL);

  await app.openScreen('Station', { stationId: GREEN_PARK });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await app.captureScreen('station-arrivals');
  await app.captureScreen('station-bus-stops', getHeading(page, 'Bus stops outside'));

  transit.setScenario({
    lineStatuses: [{ lineId: 'central', severity: 6, reason: 'Signal failure at Leytonstone.' }],
  });
  await app.openScreen('Station', { stationId: 'HUBSRA' });
  await app.captureWithText('station-hub', 'Central line: Severe delays.');

  await app.openScreen('Station', { stationId: '910GSURBITN' });
  await expect(page.getByRole('heading', { name: 'Platform 1' })).toBeVisible();
  await app.captureScreen('station-national-rail');

  transit.setNow('2027-01-12T03:00:00Z');
  await app.openScreen('Station', { stationId: 'HUBBRX' });
  await app.captureWithText('station-no-service', 'No service right now.');

  transit.setScenario({ closedStationIds: ['940GZZLUCGN'] });
  await app.openScreen('Station', { stationId: '940GZZLUCGN' });
  await app.captureWithText('station-closed', 'No departures');

  await app.failRequests(ARRIVALS_URL);
  await app.openScreen('Station', { stationId: '940GZZLUOXC' });
  await app.captureWithText('station-error', "Couldn't load departures");

  await app.setOnline(false);
  await app.openScreen('Station', { stationId: '940GZZLUAGL' });
  await app.captureScreen('station-offline');
});

test('station with long names', async ({ app, page, transit }) => {
  const destination = 'Heathrow Terminals 2 & 3';
  transit.setScenario({
    arrivals: [{ stopId: 'HUBHX5', lineId: 'piccadilly', destination, secondsAway: 750 }],
  });
  await app.openApp('station/HUBHX5');
  await expect(page.getByLabel(`Piccadilly line to ${destination}, 12 minutes`)).toBeVisible();
  await app.captureScreen('station-long-names', page.getByText('Live', { exact: true }));
});

test('station with a cancellation, stale or unknown', async ({ app, transit }) => {
  const train = {
    stopId: 'HUBABW',
    lineId: 'elizabeth',
    destination: 'Reading',
    platform: 'Platform 3',
  };
  transit.setScenario({
    arrivals: [
      { ...train, secondsAway: 240, isCancelled: true },
      { ...train, secondsAway: 840 },
    ],
  });
  await app.openApp('station/HUBABW');
  await app.captureWithText('station-cancellation', 'Cancelled:');

  await app.failRequests(ARRIVALS_URL);
  await app.refetchQueries();
  await app.captureWithText('station-stale', 'Last updated');

  await app.openScreen('Station', { stationId: 'UNKNOWN' });
  await app.captureWithText('station-not-found', "We can't find that station");
});

test('station access', async ({ app, page, transit }) => {
  transit.setScenario({ brokenLiftIds: ['940GZZLUGPK-Lift-2'] });
  await app.openApp(`station/${GREEN_PARK}`);
  await expect(page.getByText('Lift 2 is out of service.')).toBeVisible();
  await app.pressControl('Facilities', 'tab');
  await app.captureScreen('station-facilities');
  await app.pressControl('Access', 'tab');
  await app.captureScreen('station-lift-fault');
  await app.captureScreen('station-platforms', getHeading(page, 'Platforms'));
  await app.captureScreen('station-lifts', getHeading(page, 'Lifts'));

  await app.failRequests(DETAIL_URL);
  await app.openScreen('Station', { stationId: 'HUBWAT' });
  await app.pressControl('Access', 'tab');
  await app.captureWithText('station-access-error', "Couldn't check lifts and crowds.");

  await app.setOnline(false);
  await app.openScreen('Station', { stationId: 'HUBZWL' });
  await app.pressControl('Access', 'tab');
  await app.captureScreen('station-access-offline');
});

test('bus stop', async ({ app, page }) => {
  await app.openApp(`stop/${PICCADILLY_STOP}`);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await app.captureScreen('bus-stop');

  await app.pressControl('Bus 14', 'radio');
  await app.captureScreen('bus-stop-one-route');
  await app.pressControl('All', 'radio');

  await app.failRequests(ARRIVALS_URL);
  await app.refetchQueries();
  await app.captureWithText('bus-stop-stale', /Last updated/);

  await app.openScreen('BusStop', { stopId: '490000002A' });
  await app.captureWithText('bus-stop-error', "Couldn't load departures");

  await app.suspendRequests('**/serveTransit/stops/**');
  await app.openScreen('BusStop', { stopId: '490000002B' });
  await app.captureScreen('bus-stop-loading');

  await app.setOnline(false);
  await app.openScreen('BusStop', { stopId: PICCADILLY_STOP });
  await app.captureScreen('bus-stop-offline');
});

test('arrival alerts', async ({ app, page }) => {
  const firstBell = page.getByRole('button', { name: /^Set alert/ }).first();
  const setPermission = (permission) =>
    page.evaluate((value) => (globalThis.alight.services.push.permission = value), permission);
  await app.openApp();
  await app.openScreen('ArrivalAlerts');
  await app.captureScreen('alerts-empty');

  await app.openScreen('BusStop', { stopId: PICCADILLY_STOP });
  await setPermission('denied');
  await firstBell.click();
  await app.captureScreen('alerts-refused');

  await app.pressControl('Not now');
  await setPermission('granted');
  await app.pressControl('Add to favourites');
  await firstBell.click();
  await app.captureScreen('bus-stop-alert-set');

  await app.openScreen('ArrivalAlerts');
  await app.captureScreen('alerts-filled');
});
