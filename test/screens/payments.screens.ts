import { addDays, getLondonDate } from '@alight/core';

import { createAccountClient } from '../support/accountClient';
import { revertPaymentToCreated } from '../support/emulatorDocuments';
import { createTestUser } from '../support/testUsers';
import { createSteps } from './support/accountSteps';
import { expect, test } from './support/fixtures';

const accounts = createAccountClient();

test('payments', async ({ app, page }) => {
  const { captureWithText, pressControl, fillField, openAccountAs } = createSteps(app, page);
  const user = await createTestUser();
  const card = await accounts.addCard(user, { balancePence: 4500 });

  async function openCheckoutPage() {
    const popupPromise = page.waitForEvent('popup');
    await pressControl('Continue to payment');
    return popupPromise;
  }

  await openAccountAs(user);
  await pressControl(/^Commute,/);
  await pressControl('Top up');
  await captureWithText('top-up', 'After top-up');
  await pressControl('£50', 'radio');
  await captureWithText('top-up-over-limit', "can't go over");
  await fillField('Another amount', '10.50');
  await app.captureScreen('top-up-invalid', page.getByText('Another amount'));
  await pressControl('£10', 'radio');
  await pressControl('Pay £10.00');
  await captureWithText('top-up-confirmation', 'Pay £10.00?');

  const declinedPage = await openCheckoutPage();
  await captureWithText('payment-pending', 'Payment pending');
  await declinedPage.getByRole('button', { name: 'Decline' }).click();
  await captureWithText('payment-failed', 'Payment failed');
  await pressControl('Try again');
  await pressControl('Pay £10.00');
  const paidPage = await openCheckoutPage();
  await paidPage.getByRole('button', { name: /^Pay/ }).click();
  await captureWithText('payment-succeeded', 'New balance');

  await accounts.buyTravelcard(
    user,
    card,
    { startDate: addDays(getLondonDate(Date.now()), 1) },
    'pending',
  );
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await app.openApp('account');
  await captureWithText('cards-payment-pending', 'Travelcard pending');
  await pressControl(/^Commute,/);
  await captureWithText('card-detail-payment-pending', "Today's cap");
  await pressControl(/Details$/);
  await captureWithText('payment-still-processing', 'longer than usual');
  await app.setOnline(false);
  await captureWithText('payment-offline', 'Last updated');
});

test('unusual payment results', async ({ app, page }) => {
  const { captureWithText, pressControl, openAccountAs } = createSteps(app, page);
  const user = await createTestUser();
  await accounts.addCard(user);
  let payment;
  await page.route('**/createTopUp', async (route) => {
    ({ payment } = await (await route.fetch()).json());
    await revertPaymentToCreated(payment);
    await route.abort();
  });

  await openAccountAs(user);
  await pressControl(/^Commute,/);
  await pressControl('Top up');
  await pressControl('Pay £10.00');
  await pressControl('Continue to payment');
  await captureWithText('top-up-error', "couldn't start the payment");
  await pressControl('Back');
  await pressControl(/Details$/);
  await captureWithText('payment-not-started', 'Payment not started');
  await page.unroute('**/createTopUp');
  await pressControl('Continue');
  await expect(page.getByText('Payment pending')).toBeVisible();
  await accounts.completeCheckout(payment.providerRef, 'refunded');
  await captureWithText('payment-refunded', '£10.00 refunded');
  await app.openScreen('PaymentResult', { paymentId: 'unknown' });
  await captureWithText('payment-not-found', "couldn't find that payment");
  await app.failRequests('**/getPayment');
  await app.openScreen('PaymentResult', { paymentId: 'unavailable' });
  await captureWithText('payment-error', "couldn't check this payment");
  await app.suspendRequests('**/getPayment');
  await pressControl('Try again');
  await app.captureScreen('payment-loading');
});
