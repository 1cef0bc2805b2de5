import { getTestNetwork } from '../support/transitServer';
import { expect, test } from './support/fixtures';

const GREEN_PARK_ID = '940GZZLUGPK';
const LEICESTER_SQUARE = { latitude: 51.5104, longitude: -0.1301 };
const GESTURE_CENTER = { x: 195, y: 420 };
const GESTURE_STEP_COUNT = 8;

function buildDisruptedScenario() {
  return {
    lineStatuses: [
      { lineId: 'central', severity: 6 },
      { lineId: 'piccadilly', severity: 9 },
      { lineId: 'victoria', severity: 5, section: ['HUBVIC', 'HUBBRX'] },
    ],
    closedStationIds: ['940GZZLUCGN'],
    brokenLiftIds: getTestNetwork()
      .stations.findStation('HUBWSM')
      .lifts.map(({ id }) => id),
  };
}

/** `listTouchPoints` receives the gesture's progress, from 0 to 1. */
async function performGesture(page, listTouchPoints) {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', listTouchPoints(0));
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++)
    await sendTouch('touchMove', listTouchPoints(step / GESTURE_STEP_COUNT));
  await sendTouch('touchEnd', []);
}

function pinchMap(page, startRadius, endRadius) {
  return performGesture(page, (progress) => {
    const radius = startRadius + (endRadius - startRadius) * progress;
    return [-1, 1].map((side, id) => ({
      id,
      x: GESTURE_CENTER.x + side * radius,
      y: GESTURE_CENTER.y,
    }));
  });
}

async function panToCorner(page, directionX, directionY) {
  for (let dragIndex = 0; dragIndex < 6; dragIndex++) {
    await performGesture(page, (progress) => [
      {
        x: GESTURE_CENTER.x + directionX * 170 * (1 - 2 * progress),
        y: GESTURE_CENTER.y + directionY * 100 * (1 - 2 * progress),
      },
    ]);
  }
}

async function tapStation(page, stationId) {
  const label = page.getByTestId(`map-label-${stationId}`);
  await (await label.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await label.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

test('map', async ({ app, page, transit }) => {
  transit.setScenario(buildDisruptedScenario());
  await app.openApp();
  await app.captureWithText('map', '3 lines disrupted');

  await page.getByRole('switch', { name: 'Step-free' }).click();
  await app.captureScreen('map-step-free');

  await app.setOnline(false);
  await app.captureWithText('map-offline', "You're offline.");
});

test('map without status', async ({ app }) => {
  await app.failRequests('**/serveTransit/status');
  await app.openApp();
  await app.captureWithText('map-error', 'Status unavailable');

  await app.pressControl('Step-free', 'switch');
  await app.captureWithText('map-step-free-error', 'Lift status not available');
});

test('map zoom', async ({ app, page, transit }) => {
  transit.setScenario(buildDisruptedScenario());
  await app.openApp();
  await expect(page.getByText('3 lines disrupted')).toBeVisible();

  await pinchMap(page, 20, 170);
  await app.captureScreen('map-closest');
  await pinchMap(page, 170, 40);
  await app.captureScreen('map-middle-zoom');
  await pinchMap(page, 170, 15);
  await app.captureScreen('map-widest');
  await pinchMap(page, 80, 170);
  for (const [name, directionX, directionY] of [
    ['north-west', -1, -1],
    ['north-east', 1, -1],
    ['south-east', 1, 1],
    ['south-west', -1, 1],
  ]) {
    await panToCorner(page, directionX, directionY);
    await app.captureScreen(`map-${name}`);
  }
  await pinchMap(page, 20, 170);
  await panToCorner(page, -1, 1);
  await app.captureScreen('map-empty-corner');
});

test('map preview', async ({ app, page, transit }) => {
  transit.setScenario(buildDisruptedScenario());
  await app.openApp();
  await expect(page.getByText('3 lines disrupted')).toBeVisible();

  await tapStation(page, GREEN_PARK_ID);
  await expect(page.getByLabel(/line to /).first()).toBeVisible();
  await app.captureScreen('map-preview');

  await app.suspendRequests('**/arrivals');
  await tapStation(page, '940GZZLUPCC');
  await expect(page.getByLabel('Loading departures')).toBeVisible();
  await app.captureScreen('map-preview-loading');

  await app.failRequests('**/arrivals');
  await tapStation(page, '940GZZLULSQ');
  await app.captureWithText('map-preview-error', "Couldn't load departures");

  await tapStation(page, '940GZZLUCGN');
  await app.captureWithText('map-preview-closed', 'Station closed.');
});

test('map nearby and favourites', async ({ app, page, context }) => {
  await app.openApp();
  const sheetHeader = page.getByRole('button', { name: /^Departures/ });
  await sheetHeader.click();
  await app.captureScreen('map-sheet-first-use');
  await sheetHeader.click();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(LEICESTER_SQUARE);
  await page.getByRole('button', { name: "Show what's near me" }).click();
  await expect(page.getByLabel(/min walk.* to /).first()).toBeVisible();
  await app.captureScreen('map-nearby');
  await sheetHeader.click();
  await app.captureScreen('map-nearest');

  await app.openScreen('Station', { stationId: GREEN_PARK_ID });
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await sheetHeader.click();
  await expect(page.getByText('Added to your favourites')).toBeHidden();
  await app.captureScreen('map-favourites');
  await app.setOnline(false);
  await app.captureScreen('map-favourites-offline');
});

test('map nearby without a result', async ({ app, page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(LEICESTER_SQUARE);
  await app.failRequests('**/serveTransit/locations*');
  await app.openApp();
  await page.getByRole('button', { name: /^Departures/ }).click();
  await app.captureWithText('map-nearby-error', "Couldn't load nearby stops");
});

test('station list', async ({ app, page }) => {
  await app.openApp();
  await page.getByRole('button', { name: 'Stations A to Z' }).click();
  await expect(page.getByRole('button', { name: /^Abbey Road/ })).toBeVisible();
  await app.captureScreen('station-list');

  await page.getByLabel('Filter stations by name').fill('zzzz');
  await app.captureScreen('station-list-empty');
});
