import { screen, waitFor } from '@testing-library/react-native';

import {
  createUserWithCards,
  dragCard,
  getServerAccount,
  listCardLabels,
  renderSignedIn,
} from '../support/accountDriver';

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
