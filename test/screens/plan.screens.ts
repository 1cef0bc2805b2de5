import { expect, test } from './support/fixtures';

const NOW = '2027-06-08T09:41:00+01:00';
const JOURNEYS_URL = '**/serveTransit/journeys';
const LOCATIONS_URL = '**/serveTransit/locations*';
const GREEN_PARK_JUBILEE_LIFT = '940GZZLUGPK-Lift-2';
const MINOR_DELAYS = {
  severity: 9,
  reason: 'Victoria Line: Minor delays due to an earlier faulty train.',
};

const getFirstResult = (page) => page.getByTestId('journey-card').locator('visible=true').first();

async function chooseLocation(app, page, controlName, query) {
  await app.pressControl(controlName);
  await page.getByRole('searchbox').fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^${query},`) })
    .first()
    .click();
}

async function planJourney(app, page, fromName, toName) {
  await chooseLocation(app, page, 'Where from?', fromName);
  await chooseLocation(app, page, 'Where to?', toName);
}

async function requireStepFree(app) {
  await app.pressControl('Options');
  await app.pressControl('Step-free to vehicle', 'switch');
  await app.pressControl('Done');
}

test.beforeEach(async ({ app, page, transit }) => {
  transit.setNow(NOW);
  await page.clock.setSystemTime(NOW);
  await app.openApp('journeys');
});

test('plan form', async ({ app, page }) => {
  await app.captureScreen('plan-first-use');

  await app.pressControl('Leave now');
  await app.pressControl('Arrive by', 'radio');
  await app.pressControl(/^Date/);
  await page.locator('input[type=date]').fill('2027-06-09');
  await app.captureWithText('plan-time', 'Wed 9 Jun');
  await app.pressControl('Done');
  await app.captureWithText('plan-arrive-by', 'Tomorrow');

  await app.pressControl('Options');
  await app.pressControl('Step-free to vehicle', 'switch');
  await app.pressControl(/^Largest gap/);
  await page.getByRole('textbox').first().fill('85');
  await page.getByRole('textbox').last().fill('900');
  await app.pressControl('Save limits');
  await app.captureScreen('travel-options-limits', page.getByText('Largest step (mm)'));
  await page.getByRole('textbox').last().fill('50');
  await app.pressControl('Save limits');
  await app.captureScreen('travel-options');

  await app.openScreen('DefaultTravelOptions');
  await app.captureScreen('travel-options-defaults');
});

test('search', async ({ app, page }) => {
  await app.pressControl('Where to?');
  await app.captureScreen('search-first-use');

  await page.getByRole('searchbox').fill('victoria');
  await app.captureWithText('search-filled', 'Victoria Park');

  await page.getByRole('searchbox').fill('qqqqzzzz');
  await app.captureWithText('search-empty', 'Nothing found');

  await app.suspendRequests(LOCATIONS_URL);
  await page.getByRole('searchbox').fill('sw1a 1aa');
  await app.captureScreen('search-loading');

  await app.failRequests(LOCATIONS_URL);
  await page.getByRole('searchbox').fill('sw1a 2aa');
  await app.captureWithText('search-error', "Search isn't working");

  await app.setOnline(false);
  await page.getByRole('searchbox').fill('heathrow');
  await app.captureScreen('search-offline');
});

test('result states', async ({ app, page }) => {
  await app.suspendRequests(JOURNEYS_URL);
  await planJourney(app, page, 'Brixton', 'Heathrow Terminals 2 & 3');
  await app.captureScreen('plan-loading');

  await app.failRequests(JOURNEYS_URL);
  await app.pressControl('Swap from and to');
  await app.captureWithText('plan-error', "We couldn't plan this journey");

  await app.restoreRequests(JOURNEYS_URL);
  await app.pressControl('Swap from and to');
  await expect(getFirstResult(page)).toBeVisible();
  await app.captureScreen('plan-results');

  await app.failRequests(JOURNEYS_URL);
  await app.refetchQueries();
  await app.captureWithText('plan-stale', 'Last updated');
  await app.captureScreen('plan-results-end', page.getByRole('button', { name: 'Earlier' }));
  await app.restoreRequests(JOURNEYS_URL);

  await app.pressControl('Options');
  for (const mode of ['Tube', 'Bus', 'Elizabeth line', 'National Rail'])
    await app.pressControl(mode, 'checkbox');
  await app.pressControl('Show journeys');
  await app.captureWithText('plan-empty', 'No journey on your chosen transport');
});

test('step-free journey', async ({ app, page, transit }) => {
  transit.setScenario({
    brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT],
    lineStatuses: [{ lineId: 'jubilee', severity: MINOR_DELAYS.severity }],
  });
  await requireStepFree(app);
  await planJourney(app, page, 'Brixton', 'Wembley Park');
  await expect(getFirstResult(page)).toBeVisible();
  await app.captureScreen('plan-results-adjusted');

  await getFirstResult(page).click();
  await app.captureScreen('journey-detail-step-free');
  await app.pressControl('Show all steps');
  await app.captureScreen('journey-detail-expanded');
  // `click` would also scroll the sheet's container, which a user cannot do.
  await page
    .getByRole('button', { name: /^\d+ stops/ })
    .last()
    .dispatchEvent('click');
  await app.captureScreen('journey-detail-stops', page.getByRole('button', { expanded: true }));

  await app.pressControl(/^If a lift is out/);
  await app.captureWithText('lift-fallback', /^Without Lift/);
});

test('lift failure', async ({ app, page, transit }) => {
  await requireStepFree(app);
  await planJourney(app, page, 'Brixton', 'Wembley Park');
  await app.pressControl(/Victoria line, then Jubilee line/);
  transit.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
  await page.clock.fastForward('00:31');
  await expect(getFirstResult(page)).toBeVisible({ timeout: 45_000 });
  await app.captureScreen('journey-detail-lift-out');

  await app.pressControl('Start anyway');
  await app.pressControl("I'm on board");
  await app.captureWithText('guidance-lift-out', 'See what to do');

  await app.openScreen('Tabs', { screen: 'Map' });
  await app.captureWithText('map-guidance-lift-out', 'On your way to');
});

test('walking journey', async ({ app, page }) => {
  await planJourney(app, page, 'Charing Cross', 'Leicester Square');
  await app.pressControl(/minutes, Walk \d+ minutes, leave/);
  await page.clock.fastForward('04:00');
  await app.captureWithText('journey-detail-departed', 'was due to start');

  await app.pressControl('Start');
  await app.captureScreen('guidance-walk');
  await app.pressControl('Next');
  await app.captureScreen('guidance-arrival');
});

test('saved journeys', async ({ app, page, transit }) => {
  transit.setScenario({ lineStatuses: [{ ...MINOR_DELAYS, lineId: 'victoria' }] });
  await chooseLocation(app, page, 'Set Home', 'Walthamstow Central');
  await chooseLocation(app, page, 'Set Work', 'Canary Wharf');
  await planJourney(app, page, 'Brixton', 'Tate Modern');
  await getFirstResult(page).click();
  await app.captureScreen('journey-detail');
  await app.pressControl('Save');
  const toast = page.getByText('You can open it with no signal');
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await app.pressControl('Back');
  await app.pressControl(/Bus /);
  await app.captureScreen('journey-detail-bus');
  await app.pressControl('Back');
  await app.pressControl('Clear journey');
  await app.captureWithText('plan-filled', 'from Work');

  await app.pressControl('Where to?');
  await app.captureScreen('search-recent');
  await app.pressControl('Back');

  await app.setOnline(false);
  await planJourney(app, page, 'Stratford', 'Vauxhall');
  await app.captureScreen('plan-offline');
  await app.pressControl(/^Brixton to Tate Modern/);
  await app.captureScreen('journey-detail-offline');
});

test('guidance', async ({ app, page }) => {
  await app.openScreen('Guidance');
  await app.captureScreen('guidance-empty');
  await app.pressControl('Plan a journey');

  await requireStepFree(app);
  await planJourney(app, page, 'Brixton', 'Wembley Park');
  await app.pressControl(/Victoria line, then Jubilee line/);
  await app.pressControl('Start');
  await app.captureScreen('guidance-boarding');

  await app.setOnline(false);
  await app.pressControl("I'm on board");
  await app.captureScreen('guidance-offline');

  await app.pressControl('If a lift is out at Green Park');
  await app.captureScreen('lift-fallback-offline');
  await app.pressControl('Back');

  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Clear journey');
  await app.captureScreen('plan-guidance-active');
});
