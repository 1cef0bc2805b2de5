import { COMMUTER_LOGIN } from '../../dev/seed/testLogins';
import { buildTap, createAccountClient, createCardNumber } from '../support/accountClient';
import { createTestUser } from '../support/testUsers';
import { createSteps } from './support/accountSteps';
import { expect, test } from './support/fixtures';

const accounts = createAccountClient();

test('signed out', async ({ app, page }) => {
  const { captureWithText, pressControl, fillField } = createSteps(app, page);
  await app.failRequests('**/getRegion', 451, 'regionBlocked');
  await app.openApp('account');
  await captureWithText('account-region-blocked', 'only available in the UK and Europe');
  await app.failRequests('**/getRegion');
  await pressControl('Try again');
  await captureWithText('account-error', 'Accounts are unavailable');
  await app.restoreRequests('**/getRegion');
  await pressControl('Try again');
  await captureWithText('account-signed-out', 'Top up anywhere');

  await pressControl('Sign in');
  await fillField('E-mail', 'name@example.com');
  await fillField('Password', 'wrong-password');
  await pressControl('Sign in');
  await captureWithText('sign-in-error', "don't match");
  await pressControl('Forgot password?');
  await captureWithText('reset-password', 'Send link');
  await pressControl('Send link');
  await captureWithText('reset-password-sent', 'Check your e-mail');
  await pressControl('Back to sign in');
  await pressControl('Create account');
  await fillField('Name', 'Test User');
  await pressControl('Create account');
  await app.captureScreen('create-account-invalid', page.getByText('E-mail', { exact: true }));
  await pressControl('Back');
  await app.setOnline(false);
  await captureWithText('account-offline', 'Connect to sign in');
});

test('cards without data', async ({ app, page }) => {
  const { captureWithText, pressControl, openAccountAs } = createSteps(app, page);
  await app.failRequests('**/getAccount');
  await openAccountAs(await createTestUser());
  await captureWithText('cards-error', "couldn't load your cards");
  await app.setOnline(false);
  await pressControl('Try again');
  await captureWithText('cards-offline-empty', "You're offline");
  await app.suspendRequests('**/getAccount');
  await app.setOnline(true);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.captureScreen('cards-loading');
});

test('adding cards', async ({ app, page }) => {
  const { captureWithText, pressControl, fillField, openAccountAs } = createSteps(app, page);
  const card = { type: 'storedValue', cardNumber: createCardNumber() };
  await accounts.recordTaps(card, [buildTap(new Date().toISOString())]);
  await openAccountAs(await createTestUser());
  await captureWithText('cards-empty', 'No cards yet');
  await pressControl('Add card');
  await captureWithText('add-card', 'digits printed on');
  await fillField('Card number', card.cardNumber);
  await pressControl('Add card');
  await app.captureScreen('add-card-verification', page.getByText('This card has been used'));
  await fillField('Where did its last journey start?', 'Brixton');
  await pressControl('Add card');
  await expect(page.getByText('has been added')).toBeVisible();
  await expect(page.getByText('has been added')).toBeHidden();

  await pressControl('Add card');
  await pressControl('Contactless', 'tab');
  await captureWithText('add-card-contactless', 'never sees your bank card number');
  await pressControl('Link bank card');
  await captureWithText('cards-linking', 'Linking your contactless card');

  await accounts.setCardStatus(card, 'blocked');
  await pressControl(/ending \d{4}/);
  await captureWithText('card-detail-blocked', 'This card is blocked');
  await pressControl('History');
  await captureWithText('history-empty', 'Nothing on these dates');
});

test('cards', async ({ app, page }) => {
  const { captureWithText, pressControl, openAccountAs } = createSteps(app, page);
  await openAccountAs(COMMUTER_LOGIN);
  await captureWithText('cards-filled', 'Personal debit');
  await pressControl(/^Commute,/);
  await captureWithText('card-detail', "Today's cap");
  await pressControl('Rename');
  await captureWithText('card-rename', 'Rename card');
  await app.failRequests('**/renameCard');
  await pressControl('Save');
  await captureWithText('card-rename-error', 'a problem at our end');
  await pressControl('Close');
  await pressControl('Remove card');
  await captureWithText('card-remove', 'Remove Commute?');
  await pressControl('Cancel');
  await pressControl('Buy Travelcard');
  await captureWithText('travelcard', 'based on your last');
  await pressControl('Monthly', 'radio');
  await captureWithText('travelcard-overlap', 'You have a Travelcard for');
  await pressControl('Back');
  await pressControl('Back');
  await app.failRequests('**/history');
  await pressControl(/^Personal debit,/);
  await captureWithText('card-detail-error', "couldn't load your fare caps");
  await app.suspendRequests('**/history');
  await pressControl(/Try again$/);
  await app.captureScreen('card-detail-loading');
  await app.restoreRequests('**/history');
  await pressControl('Back');
  await pressControl(/^Spare,/);
  await captureWithText('card-detail-low-balance', "Today's cap");
  await app.setOnline(false);
  await captureWithText('card-detail-offline', 'Last updated');
  await pressControl('Top up');
  await captureWithText('top-up-offline', 'Connect to pay');
  await pressControl('Back');
  await pressControl('Buy Travelcard');
  await captureWithText('travelcard-offline', 'Connect to pay');
  await pressControl('Back');
  await pressControl('Back');
  await captureWithText('cards-offline', 'Last updated');
  await pressControl('Add card');
  await captureWithText('add-card-offline', 'Connect to add a card');
});

test('dragging a card', async ({ app, page }) => {
  const { openAccountAs } = createSteps(app, page);
  const user = await createTestUser();
  for (const label of ['First', 'Second', 'Third']) await accounts.addCard(user, { label });
  await openAccountAs(user);

  await page.getByRole('button', { name: /^Third,/ }).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(195, 230, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /ending/ })).toContainText([
    'Third',
    'First',
    'Second',
  ]);
  await app.captureScreen('cards-reordered');
});

test('dragging a card to the edge scrolls the list', async ({ app, page }) => {
  const { openAccountAs } = createSteps(app, page);
  const user = await createTestUser();
  for (const label of ['First', ...'BCDEFG']) await accounts.addCard(user, { label });
  await openAccountAs(user);

  await page.getByRole('button', { name: /^First,/ }).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(195, 740, { steps: 10 });
  await expect(page.getByRole('button', { name: 'Add card' })).toBeInViewport();
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /ending/ }).last()).toContainText('First');
});

test('history', async ({ app, page }) => {
  const { captureWithText, pressControl, openAccountAs } = createSteps(app, page);
  await openAccountAs(COMMUTER_LOGIN);
  await pressControl(/^Commute,/);
  await pressControl('History');
  await captureWithText('history-filled', 'Yesterday');
  const downloadPromise = page.waitForEvent('download');
  await pressControl('Export as CSV');
  expect((await downloadPromise).suggestedFilename()).toMatch(/^alight-4821-.*\.csv$/);
  await pressControl('Dates');
  await captureWithText('history-dates', 'Choose dates');
  await pressControl('Close');
  await app.setOnline(false);
  await captureWithText('history-offline', 'Last updated');
  await app.setOnline(true);
  await app.failRequests('**/history');
  await pressControl('4 weeks', 'radio');
  await captureWithText('history-error', "couldn't load your history");
  await app.suspendRequests('**/history');
  await pressControl('Try again');
  await app.captureScreen('history-loading');
  await app.restoreRequests('**/history');
  await pressControl('8 weeks', 'radio');
  await app.captureScreen('history-eight-weeks', page.getByText('Yesterday'));
});

test('settings', async ({ app, page }) => {
  const { captureWithText, pressControl, openAccountAs } = createSteps(app, page);
  await openAccountAs(COMMUTER_LOGIN);
  await pressControl('Settings');
  await captureWithText('settings', 'Default travel options');
  for (const [routeName, screenName, text] of [
    ['Appearance', 'settings-appearance', 'Twice the size'],
    ['AccessibilityHelp', 'settings-accessibility', 'Larger text'],
    ['Support', 'settings-support', 'Common questions'],
    ['Privacy', 'settings-privacy', 'On this phone'],
    ['About', 'settings-about', 'Data credits'],
    ['ChangePassword', 'settings-change-password', 'Save password'],
    ['DeleteAccount', 'settings-delete-account', 'of credit'],
  ]) {
    await app.openScreen(routeName);
    await captureWithText(screenName, text);
    await pressControl('Back');
  }
  await pressControl('Sign out');
  await captureWithText('settings-sign-out', 'Sign out?');
});
