import { HttpError, STILL_PROCESSING_AFTER_MS } from '@alight/core';
import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { buildTap } from '../../../../test/support/accountClient';
import {
  accounts,
  confirmPayment,
  createUserWithCard,
  getPayButton,
  getServerAccount,
  renderCardScreen,
  renderSignedIn,
  returnFromCheckout,
} from '../../../../test/support/accountDriver';
import { pressControl } from '../../../../test/support/controls';
import { revertPaymentToCreated } from '../../../../test/support/emulatorDocuments';
import { dropFirstResponse, interceptFirstRequest } from '../../../../test/support/requestFaults';
import { createTestUser } from '../../../../test/support/testUsers';

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('after a lost response', () => {
  async function renderAfterLostTopUp(balancePence) {
    const { user, card } = await createUserWithCard({ balancePence });
    const app = await renderCardScreen(
      'TopUp',
      { user, card },
      { wrapApi: dropFirstResponse('/createTopUp') },
    );
    await confirmPayment('Pay £10.00');
    await screen.findByText(/^We couldn't start the payment/);
    await app.restartApp();
    await pressControl(/£10\.00 top-up pending$/);
    const [lostPayment] = (await getServerAccount(user)).pendingPayments;
    return { app, user, lostPayment };
  }

  async function startTopUp() {
    await pressControl('Top up');
    await confirmPayment('Pay £10.00');
    await screen.findByText('Payment pending');
  }

  test('a retry after a restart makes one charge', async () => {
    const { app, user } = await renderAfterLostTopUp(2000);

    await startTopUp();
    await returnFromCheckout(app, 'succeeded');

    await screen.findByLabelText('New balance, £30.00');
    expect(await getServerAccount(user)).toMatchObject({
      cards: [{ balancePence: 3000 }],
      pendingPayments: [],
    });
  });

  test('the retry of a Travelcard purchase buys one Travelcard', async () => {
    const { user, card } = await createUserWithCard();
    const wrapApi = dropFirstResponse('/createTravelcard');
    const app = await renderCardScreen('TravelcardPurchase', { user, card }, { wrapApi });
    await confirmPayment(/^Pay/);
    await screen.findByText(/^We couldn't start the payment/);
    await app.restartApp();
    await pressControl(/Travelcard pending$/);
    await pressControl('Buy Travelcard');

    await confirmPayment(/^Pay/);
    await returnFromCheckout(app, 'succeeded');

    await screen.findByText('Travelcard bought');
    expect(await getServerAccount(user)).toMatchObject({
      travelcards: [{ duration: 'd7' }],
      pendingPayments: [],
    });
  });

  test('the first attempt does not count against its retry', async () => {
    await renderAfterLostTopUp(8000);

    await pressControl('Top up');

    expect(getPayButton()).toBeEnabled();
  });

  test('a retry starts a new payment if the first has expired', async () => {
    const { user, lostPayment } = await renderAfterLostTopUp(0);
    await act(() => accounts.completeCheckout(lostPayment.providerRef, 'failed'));

    await startTopUp();

    expect((await getServerAccount(user)).pendingPayments).toHaveLength(1);
  });

  test('the same amount is a new payment once the first was paid from its card', async () => {
    const { app, user } = await renderAfterLostTopUp(0);
    await pressControl(/Details$/);
    await pressControl('Open checkout');
    await returnFromCheckout(app, 'succeeded');
    await pressControl('Done');

    await startTopUp();

    expect((await getServerAccount(user)).pendingPayments).toHaveLength(1);
  });
});

describe('the payment result', () => {
  test('offers another attempt after a decline', async () => {
    const app = await renderCardScreen('TopUp', await createUserWithCard());
    await confirmPayment('Pay £10.00');

    await returnFromCheckout(app, 'failed');

    await screen.findByText('Payment failed');
    await pressControl('Try again');
    expect(getPayButton()).toBeEnabled();
  });

  test('does not open the checkout offline', async () => {
    const app = await renderCardScreen('TopUp', await createUserWithCard());
    await confirmPayment('Pay £10.00');
    await screen.findByText('Payment pending');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Open checkout' })).toBeDisabled();
  });

  test('resumes a payment whose checkout never opened', async () => {
    const { user, card } = await createUserWithCard();
    const wrapApi = interceptFirstRequest('/createTopUp', async (sendRequest) => {
      await revertPaymentToCreated((await sendRequest()).payment);
      throw new HttpError(503, 'unavailable', 'gateway timeout');
    });
    const app = await renderCardScreen('TopUp', { user, card }, { wrapApi });
    await confirmPayment('Pay £10.00');
    await screen.findByText(/^We couldn't start the payment/);
    await app.openScreen('CardDetail', { cardId: card.id });
    await pressControl(/Details$/);
    await screen.findByText('Payment not started');

    await pressControl('Continue');
    await returnFromCheckout(app, 'succeeded');

    await screen.findByLabelText('New balance, £10.00');
    expect((await getServerAccount(user)).pendingPayments).toEqual([]);
  });

  test('shows the refund of a top-up whose card was blocked during checkout', async () => {
    const { user, card } = await createUserWithCard();
    const app = await renderCardScreen('TopUp', { user, card });
    await confirmPayment('Pay £10.00');
    await screen.findByText('Payment pending');
    await accounts.setCardStatus(card, 'blocked');

    await returnFromCheckout(app, 'succeeded');

    expect(await screen.findByText('£10.00 refunded')).toBeVisible();
  });

  test('says what is still owed after a top-up that leaves a negative balance', async () => {
    const { user, card } = await createUserWithCard();
    await accounts.recordTaps(card, [buildTap(new Date().toISOString(), { exit: null })]);
    const payment = await accounts.topUpCard(user, card, 500);
    const app = await renderSignedIn(user);

    await app.openScreen('PaymentResult', { paymentId: payment.id });

    expect(await screen.findByText(/^You still owe £4\.40/)).toBeVisible();
  });

  test('leads from an unknown payment to the cards', async () => {
    const app = await renderSignedIn(await createTestUser());
    await app.openScreen('PaymentResult', { paymentId: 'unknown' });
    await screen.findByText("We couldn't find that payment");

    await pressControl('See your cards');

    expect(await screen.findByText('No cards yet')).toBeVisible();
  });

  test('reads "Still processing" after 10 minutes', async () => {
    const { user, card } = await createUserWithCard();
    await accounts.topUpCard(user, card, 1000, 'pending');
    await renderCardScreen('CardDetail', { user, card });
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => new Date().getTime() + STILL_PROCESSING_AFTER_MS);

    await pressControl(/Details$/);

    expect(await screen.findByRole('heading', { name: 'Still processing' })).toBeVisible();
  });

  test("ignores the state in a cold start's return link", async () => {
    const app = await renderCardScreen('TopUp', await createUserWithCard());
    await confirmPayment('Pay £10.00');
    await screen.findByText('Payment pending');
    getLinkingURL.mockReturnValueOnce('alight://checkout-return?state=succeeded');

    await app.restartApp();

    expect(await screen.findByText('Payment pending')).toBeVisible();
  });
});
