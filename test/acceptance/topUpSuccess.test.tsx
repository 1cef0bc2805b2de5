import { screen } from '@testing-library/react-native';

import {
  completeOpenCheckout,
  confirmPayment,
  createUserWithCard,
  renderSignedIn,
} from '../support/accountDriver';
import { pressControl } from '../support/controls';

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
