import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createCardNumber } from '../support/accountClient';
import { getServerAccount, listCardLabels } from '../support/accountDriver';
import { fillFields, pressControl } from '../support/controls';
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
