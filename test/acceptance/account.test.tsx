import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { ADDRESSES, createCardNumber } from '../support/accountClient';
import {
  completeOpenCheckout,
  confirmPayment,
  createUserWithCard,
  createUserWithCards,
  dragCard,
  getServerAccount,
  listCardLabels,
  renderSignedIn,
} from '../support/accountDriver';
import { fillFields, pressControl } from '../support/controls';
import { chooseDepartureTime, chooseStation, listJourneyLabels } from '../support/planDriver';
import { renderAppOnEmulators } from '../support/renderApp';

test('Create account and add card', async () => {
  const cardNumber = createCardNumber();
  const app = await renderAppOnEmulators();
  await app.openTab('Account');

  await pressControl('Create account');
  await fillFields({
    Name: 'Test User',
    'E-mail': `${randomUUID()}@example.com`,
    Password: randomUUID(),
  });
  await pressControl('Create account');
  await screen.findByText('No cards yet');
  await pressControl('Add card');
  await fillFields({ 'Card number': cardNumber, 'Card name (optional)': 'Commute' });
  await pressControl('Add card');

  await screen.findByText('Commute');
  expect(listCardLabels()).toEqual(['Commute']);
  expect(await getServerAccount({ idToken: await app.services.auth.findIdToken() })).toMatchObject({
    user: { name: 'Test User' },
    cards: [{ last4: cardNumber.slice(-4), position: 0 }],
  });
});

test('Top-up limit', async () => {
  const { user } = await createUserWithCard({ balancePence: 8500 });
  await renderSignedIn(user);
  await pressControl(/^Commute,/);
  await pressControl('Top up');

  await fillFields({ 'Another amount': '10' });

  expect(screen.getByRole('button', { name: 'Pay £10.00' })).toBeDisabled();
  expect(screen.getByText("Your balance can't go over £90. You can add up to £5.")).toBeVisible();
});

test('Top-up success', async () => {
  const { user } = await createUserWithCard({ balancePence: 2000 });
  const app = await renderSignedIn(user);
  await pressControl(/^Commute,/);
  await pressControl('Top up');
  await pressControl('£10', 'radio');
  await confirmPayment('Pay £10.00');
  await screen.findByText('Payment pending');

  await completeOpenCheckout(app, 'succeeded');

  expect(await screen.findByLabelText('New balance, £30.00')).toBeVisible();
  await pressControl('View history');
  expect(await screen.findByLabelText(/^Top-up, \d\d:\d\d, \+£10\.00$/)).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByLabelText(/Pay as you go balance, £30\.00$/)).toBeVisible();
});

test('Reorder survives restart', async () => {
  const { user, cards } = await createUserWithCards(['First', 'Second', 'Third']);
  const expectedLabels = ['Third', 'First', 'Second'];
  const app = await renderSignedIn(user);
  await screen.findByText('Third');

  await dragCard(cards[2], -330);
  await waitFor(() => expect(app.requestPaths).toContain('/reorderCards'));
  await waitFor(() => expect(app.services.queryClient.isMutating()).toBe(0));
  await app.restartApp();
  await app.openTab('Account');

  await screen.findByText('Third');
  expect(listCardLabels()).toEqual(expectedLabels);
  expect((await getServerAccount(user)).cards.map(({ label }) => label)).toEqual(expectedLabels);
});

test('Region block', async () => {
  const app = await renderAppOnEmulators({
    scenario: {},
    headers: { 'X-Forwarded-For': ADDRESSES.unitedStates },
  });

  await app.openTab('Account');

  expect(
    await screen.findByText('Account features are only available in the UK and Europe'),
  ).toBeVisible();
  await pressControl('Plan a journey');
  await chooseDepartureTime();
  await chooseStation('Where from?', 'Brixton');
  await chooseStation('Where to?', 'Green Park');
  expect(await listJourneyLabels()).toContainEqual(expect.stringContaining('Victoria line'));
});
