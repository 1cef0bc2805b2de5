import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ADDRESSES } from '../../../../test/support/accountClient';
import {
  accounts,
  confirmPayment,
  createUserWithCard,
  readAllStorage,
  renderAccountTab,
  renderCardScreen,
  renderSignedIn,
} from '../../../../test/support/accountDriver';
import { fillFields, pressControl } from '../../../../test/support/controls';
import {
  dropFirstResponse,
  failFirstRequest,
  interceptFirstRequest,
} from '../../../../test/support/requestFaults';
import { createTestUser } from '../../../../test/support/testUsers';
import { darkColors } from '../../src/theme';

async function renderSettings(options = {}) {
  const app = await renderAccountTab({ isOnline: false, ...options });
  await app.openScreen('Settings');
  return app;
}

test.each([
  ['signed out', {}, 'Create account'],
  ['offline', { isOnline: false }, "You're offline"],
  [
    'outside the region',
    { headers: { 'X-Forwarded-For': ADDRESSES.unitedStates } },
    /only available in the UK/,
  ],
])('Settings is reachable %s', async (_description, options, accountTabText) => {
  await renderAccountTab(options);
  await screen.findByText(accountTabText);

  await pressControl('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test.each([
  [/^Default travel options/, /^Default/],
  ['Arrival alerts', 'Arrival alerts'],
  ['Text and accessibility help', 'Text and accessibility'],
  ['Privacy', 'On this phone'],
])('the row %s opens its screen', async (rowName, expectedHeading) => {
  await renderSettings();

  await pressControl(rowName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test.each([
  ['Dark', { color: darkColors.textPrimary }],
  ['Twice the size', { fontSize: 32 }],
])('the appearance choice "%s" survives a restart', async (choiceName, expectedStyle) => {
  const app = await renderSettings();
  await pressControl(/^Appearance/);

  await pressControl(choiceName, 'radio');
  await app.restartApp();
  await app.openScreen('Settings');

  expect(screen.getByText('Privacy')).toHaveStyle(expectedStyle);
});

test('About shows every credit that the data licences require', async () => {
  const requiredCredits = [
    'Powered by TfL Open Data',
    'Geomni UK Map data',
    'Open Government Licence v3.0',
    'Powered by National Rail Enquiries',
    'Rail Delivery Group',
    '© OpenStreetMap contributors',
    'National Cycle Network © Walk Wheel Cycle Trust',
    'Contains OS data © Crown copyright and database right 2026',
    'GeoNames',
    'Contains Royal Mail data',
    'Ordnance Survey and National Statistics data',
    'DB-IP',
  ];
  await renderSettings();

  await pressControl('About');

  const missingCredits = requiredCredits.filter(
    (credit) => screen.queryAllByText(credit, { exact: false }).length === 0,
  );
  expect(missingCredits).toEqual([]);
});

test('support e-mail goes to the address in the build settings', async () => {
  await renderSettings({ services: { supportEmail: 'support@example.com' } });
  await pressControl('Help and support');

  await pressControl(/^E-mail support/);

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

test('signing out leaves nothing of the account in storage', async () => {
  const { user, card } = await createUserWithCard();
  const accountPattern = new RegExp([user.id, user.email, card.id, card.label].join('|'));
  const app = await renderCardScreen(
    'TopUp',
    { user, card },
    { wrapApi: failFirstRequest('/createTopUp') },
  );
  await confirmPayment('Pay £10.00');
  await waitFor(async () => expect(await readAllStorage()).toContain(card.label));
  await app.openScreen('Settings');
  app.services.fileExport.deleteExportedFiles.mockClear();

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  await screen.findByText("You've signed out.");
  await waitFor(async () => expect(await readAllStorage()).not.toMatch(accountPattern));
  expect(app.services.fileExport.deleteExportedFiles).toHaveBeenCalled();
});

test('a card link whose response arrives after sign-out is not stored', async () => {
  let cardLink;
  let releaseResponse;
  const wrapApi = interceptFirstRequest('/addCard', async (sendRequest) => {
    const response = await sendRequest();
    cardLink = response.cardLink;
    await new Promise((resolve) => (releaseResponse = resolve));
    return response;
  });
  const app = await renderSignedIn(await createTestUser(), { wrapApi });
  await pressControl('Add card');
  await pressControl('Contactless', 'tab');
  await pressControl('Link bank card');
  await waitFor(() => expect(cardLink).toBeDefined());
  await act(() => app.services.auth.signOut());
  await screen.findByText('Top up anywhere');

  await act(async () => releaseResponse());

  expect(await readAllStorage()).not.toContain(cardLink.id);
});

describe('deleting an account', () => {
  async function renderDeleteAccount(user, options = {}) {
    const app = await renderSignedIn(user, options);
    await app.openScreen('DeleteAccount');
    return app;
  }

  test('deletes the sign-in', async () => {
    const user = await createTestUser();
    await renderDeleteAccount(user);

    await fillFields({ Password: user.password });
    await pressControl('Delete account');

    await screen.findByText('Your account has been deleted.');
    await pressControl('Sign in');
    await fillFields({ 'E-mail': user.email, Password: user.password });
    await pressControl('Sign in');
    expect(await screen.findByText("That e-mail and password don't match.")).toBeVisible();
  });

  test('warns about a balance', async () => {
    const { user } = await createUserWithCard({ balancePence: 2000 });

    await renderDeleteAccount(user);

    expect(await screen.findByText('You still have £20.00 of credit.')).toBeVisible();
  });

  test('is refused while a payment is pending', async () => {
    const { user, card } = await createUserWithCard();
    await accounts.topUpCard(user, card, 1000, 'pending');

    await renderDeleteAccount(user);

    await screen.findByText('A payment is still in progress.');
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  test('confirms a deletion whose response was lost on its retry', async () => {
    const user = await createTestUser();
    const app = await renderDeleteAccount(user, { wrapApi: dropFirstResponse('/deleteAccount') });
    await fillFields({ Password: user.password });
    await pressControl('Delete account');
    await screen.findByText(/^That took too long/);

    await pressControl('Delete account');

    await screen.findByText('Your account has been deleted.');
    expect(app.services.auth.getSession()).toBeNull();
  });
});
