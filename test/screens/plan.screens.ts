import { expect, test } from './support/fixtures';

const NOW = '2027-06-08T09:41:00+01:00';
const JOURNEYS_URL = '**/serveTransit/journeys';
const LOCATIONS_URL = '**/serveTransit/locations*';
const GREEN_PARK_JUBILEE_LIFT = '940GZZLUGPK-Lift-2';
const MINOR_DELAYS = {
  severity: 9,
  reason: 'An earlier faulty train.',
};

const getControl = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).first();
const pressControl = (page, name, role = 'button') => getControl(page, name, role).click();
const getFirstResult = (page) => page.getByTestId('journey-card').locator('visible=true').first();
const waitForText = (page, text) =>
  expect(page.getByText(text).locator('visible=true').first()).toBeVisible();

async function chooseLocation(page, controlName, query) {
  await pressControl(page, controlName);
  await page.getByRole('searchbox').fill(query);
  await pressControl(page, new RegExp(`^${query},`));
}

async function planJourney(page, fromName, toName) {
  await chooseLocation(page, 'Where from?', fromName);
  await chooseLocation(page, 'Where to?', toName);
}

async function requireStepFree(page) {
  await pressControl(page, 'Options');
  await pressControl(page, 'Step-free to vehicle', 'switch');
  await pressControl(page, 'Done');
}

test.beforeEach(async ({ app, page, transit }) => {
  transit.setNow(NOW);
  await page.clock.setSystemTime(NOW);
  await app.openApp('journeys');
});

test('plan form', async ({ app, page }) => {
  await app.captureScreen('plan-first-use');

  await pressControl(page, 'Leave now');
  await pressControl(page, 'Arrive by', 'radio');
  await app.captureScreen('plan-time');
  await pressControl(page, 'Done');

  await pressControl(page, 'Options');
  await pressControl(page, 'Step-free to vehicle', 'switch');
  await pressControl(page, /^Largest gap/);
  await page.getByRole('textbox').first().fill('85');
  await page.getByRole('textbox').last().fill('900');
  await pressControl(page, 'Save limits');
  await app.captureScreen('travel-options-limits');
  await page.getByRole('textbox').last().fill('50');
  await pressControl(page, 'Save limits');
  await app.captureScreen('travel-options');

  await app.openScreen('DefaultTravelOptions');
  await app.captureScreen('travel-options-defaults');
});

test('search', async ({ app, page }) => {
  await pressControl(page, 'Where to?');
  await app.captureScreen('search-first-use');

  await page.getByRole('searchbox').fill('victoria');
  await expect(getControl(page, /, (place|street|bus stop),/)).toBeVisible();
  await app.captureScreen('search-filled');

  await page.getByRole('searchbox').fill('qqqqzzzz');
  await waitForText(page, 'Nothing found');
  await app.captureScreen('search-empty');

  await app.suspendRequests(LOCATIONS_URL);
  await page.getByRole('searchbox').fill('sw1a 1aa');
  await app.captureScreen('search-loading');

  await app.failRequests(LOCATIONS_URL);
  await page.getByRole('searchbox').fill('sw1a 2aa');
  await waitForText(page, "Search isn't working");
  await app.captureScreen('search-error');

  await app.setOnline(false);
  await page.getByRole('searchbox').fill('heathrow');
  await app.captureScreen('search-offline');
});

test('result states', async ({ app, page }) => {
  await app.suspendRequests(JOURNEYS_URL);
  await planJourney(page, 'Brixton', 'Heathrow Terminals 2 & 3');
  await app.captureScreen('plan-loading');

  await app.failRequests(JOURNEYS_URL);
  await pressControl(page, 'Swap from and to');
  await waitForText(page, "We couldn't plan this journey");
  await app.captureScreen('plan-error');

  await app.restoreRequests(JOURNEYS_URL);
  await pressControl(page, 'Swap from and to');
  await expect(getFirstResult(page)).toBeVisible();
  await app.captureScreen('plan-results');

  await pressControl(page, 'Options');
  for (const mode of ['Tube', 'Bus', 'Elizabeth line', 'National Rail'])
    await pressControl(page, mode, 'checkbox');
  await pressControl(page, 'Show journeys');
  await waitForText(page, 'No journey by these modes');
  await app.captureScreen('plan-empty');
});

test('step-free journey', async ({ app, page, transit }) => {
  transit.setScenario({
    brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT],
    lineStatuses: [{ ...MINOR_DELAYS, lineId: 'jubilee' }],
  });
  await requireStepFree(page);
  await planJourney(page, 'Brixton', 'Wembley Park');
  await expect(getFirstResult(page)).toBeVisible();
  await app.captureScreen('plan-results-adjusted');

  await getFirstResult(page).click();
  await app.captureScreen('journey-detail-step-free');
  await pressControl(page, 'Show all steps');
  await app.captureScreen('journey-detail-expanded');

  await page
    .getByRole('button', { name: /^If a lift is out/ })
    .last()
    .click();
  await waitForText(page, /^Without Lift/);
  await app.captureScreen('lift-fallback');
});

test('lift failure', async ({ app, page, transit }) => {
  await requireStepFree(page);
  await planJourney(page, 'Brixton', 'Wembley Park');
  await pressControl(page, /Victoria line, then Jubilee line/);
  transit.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
  await page.clock.fastForward('00:31');
  await expect(getFirstResult(page)).toBeVisible({ timeout: 45_000 });
  await app.captureScreen('journey-detail-lift-out');
});

test('saved journeys', async ({ app, page, transit }) => {
  transit.setScenario({ lineStatuses: [{ ...MINOR_DELAYS, lineId: 'victoria' }] });
  await chooseLocation(page, 'Set Home', 'Walthamstow Central');
  await chooseLocation(page, 'Set Work', 'Canary Wharf');
  await planJourney(page, 'Brixton', 'Tate Modern');
  await getFirstResult(page).click();
  await app.captureScreen('journey-detail');
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
  await pressControl(page, /Bus /);
  await app.captureScreen('journey-detail-bus');
  await pressControl(page, 'Back');
  await pressControl(page, 'Clear journey');
  await waitForText(page, 'from Work');
  await app.captureScreen('plan-filled');

  await app.setOnline(false);
  await planJourney(page, 'Stratford', 'Vauxhall');
  await app.captureScreen('plan-offline');
  await pressControl(page, /^Brixton to Tate Modern/);
  await app.captureScreen('journey-detail-offline');
});

test('guidance', async ({ app, page }) => {
  await app.openScreen('Guidance');
  await app.captureScreen('guidance-empty');
  await pressControl(page, 'Plan a journey');

  await requireStepFree(page);
  await planJourney(page, 'Brixton', 'Wembley Park');
  await pressControl(page, /Victoria line, then Jubilee line/);
  await pressControl(page, 'Start');
  await app.captureScreen('guidance-boarding');

  await app.setOnline(false);
  await pressControl(page, "I'm on board");
  await app.captureScreen('guidance-offline');

  await pressControl(page, 'If a lift is out at Green Park');
  await app.captureScreen('lift-fallback-offline');
  await pressControl(page, 'Back');

  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, 'Clear journey');
  await app.captureScreen('plan-guidance-active');
});
