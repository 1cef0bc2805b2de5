import { expect, test } from './support/fixtures';

const TIME = '2027-01-13T09:00:00Z';
const SHUTTLE_ROUTE = { from: '940GZZDLSTL', to: '910GWCOMBEP', time: TIME };
const CENTRAL_ROUTE = { from: 'HUBBRX', to: '940GZZLUAGL', time: TIME };

test('cycle route', async ({ app, page, transit }) => {
  transit.setNow(TIME);
  await app.openApp();
  await app.openScreen('CycleRoute', SHUTTLE_ROUTE);
  await expect(page.getByTestId('map-layer-water').last()).toBeAttached();
  await app.captureScreen('cycle-route-shuttle');
  await page.getByRole('button', { name: 'Show all directions' }).click();
  await app.captureScreen('cycle-route-directions');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await app.openScreen('CycleRoute', CENTRAL_ROUTE);
  await expect(page.getByTestId('map-layer-water').last()).toBeAttached();
  await app.captureScreen('cycle-route');
  await page.getByRole('button', { name: 'Show all directions' }).click();
  await expect(page.getByRole('button', { name: 'Show the map' })).toBeVisible();
  await page.getByRole('button', { name: /^Turn/ }).nth(2).click();
  await app.captureScreen('cycle-route-step');
});

test('cycle route without a result', async ({ app, page }) => {
  await app.openApp();
  await app.openScreen('CycleRoute', { ...CENTRAL_ROUTE, to: CENTRAL_ROUTE.from });
  await expect(page.getByText('No cycle route')).toBeVisible();
  await app.captureScreen('cycle-route-empty');

  await app.suspendRequests('**/cycle-routes');
  await app.openScreen('CycleRoute', CENTRAL_ROUTE);
  await app.captureScreen('cycle-route-loading');

  await app.failRequests('**/cycle-routes');
  await app.openScreen('CycleRoute', SHUTTLE_ROUTE);
  await expect(page.getByText("Couldn't load the route")).toBeVisible();
  await app.captureScreen('cycle-route-error');

  await app.setOnline(false);
  await app.openScreen('CycleRoute', CENTRAL_ROUTE);
  await app.captureScreen('cycle-route-offline');
});

test('cycle feedback', async ({ app, page }) => {
  await app.openApp();
  await app.openScreen('CycleFeedback', { journeyHash: 'screenshot' });
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await app.captureScreen('cycle-feedback-invalid');

  await page.getByRole('radio', { name: /^2 out of 5/ }).click();
  await page.getByRole('radio', { name: 'Felt unsafe' }).click();
  await page
    .getByLabel('Comment (optional)')
    .fill('The right turn crosses two lanes of fast traffic.');
  await app.captureScreen('cycle-feedback');

  await app.failRequests('**/postCycleFeedback');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await expect(page.getByText("Your feedback wasn't sent")).toBeVisible();
  await app.captureScreen('cycle-feedback-error');
  await app.restoreRequests('**/postCycleFeedback');

  await page.getByRole('button', { name: 'Send feedback' }).click();
  await expect(page.getByRole('heading', { name: 'Thanks for your feedback' })).toBeVisible();
  await app.captureScreen('cycle-feedback-sent');
});
