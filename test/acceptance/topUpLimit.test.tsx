import { screen } from '@testing-library/react-native';

import { createUserWithCard, renderSignedIn } from '../support/accountDriver';
import { fillFields, pressControl } from '../support/controls';

test('Top-up limit', async () => {
  const { user } = await createUserWithCard({ balancePence: 8500 });
  await renderSignedIn(user);
  await pressControl(/^Commute,/);
  await pressControl('Top up');

  await fillFields({ 'Another amount': '10' });

  expect(screen.getByRole('button', { name: 'Pay £10.00' })).toBeDisabled();
  expect(screen.getByText("Your balance can't go over £90. You can add up to £5.")).toBeVisible();
});
