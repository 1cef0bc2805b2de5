import { addDays, getLondonDate, HttpError, STILL_PROCESSING_AFTER_MS } from '@alight/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  accounts,
  completeOpenCheckout,
  confirmPayment,
  createUserWithCard,
  dropFirstResponse,
  failFirstRequest,
  getServerAccount,
  interceptFirstRequest,
  renderCardScreen,
} from '../../../../test/support/accountDriver';
import { fillFields, pressControl } from '../../../../test/support/controls';

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

function getPayButton() {
  return screen.getByRole('button', { name: /^Pay/ });
}

describe('the top-up amount', () => {
  test('can have a pound sign or zero pence', async () => {
    await renderCardScreen('TopUp', await createUserWithCard());
    await pressControl('£20', 'radio');

    for (const amountText of ['£10', '10.00', ' 10 ']) {
      await fillFields({ 'Another amount': amountText });
      expect(screen.getByRole('button', { name: 'Pay £10.00' })).toBeEnabled();
    }
  });

  test.each([
    ['10.50', 'Enter a whole number of pounds.'],
    ['ten', 'Enter a whole number of pounds.'],
    ['4', 'Enter an amount from £5 to £90.'],
  ])('"%s" disables Pay with "%s"', async (amountText, expectedMessage) => {
    await renderCardScreen('TopUp', await createUserWithCard());

    await fillFields({ 'Another amount': amountText });

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getPayButton()).toBeDisabled();
  });

  test('is limited by pending top-ups', async () => {
    const { user, card } = await createUserWithCard();
    await accounts.topUpCard(user, card, 5000, 'pending');
    await renderCardScreen('TopUp', { user, card });

    await pressControl('£50', 'radio');

    expect(screen.getByText('You can add up to £40.')).toBeVisible();
  });
});

describe('starting a payment', () => {
  test('is disabled offline', async () => {
    const app = await renderCardScreen('TopUp', await createUserWithCard());

    await app.setOnline(false);

    expect(screen.getByText("You're offline.")).toBeVisible();
    expect(getPayButton()).toBeDisabled();
  });

  test('reports that payments are unavailable', async () => {
    const wrapApi = failFirstRequest(
      '/createTopUp',
      new HttpError(503, 'paymentsUnavailable', 'no gateway'),
    );
    await renderCardScreen('TopUp', await createUserWithCard(), { wrapApi });

    await confirmPayment('Pay £10.00');

    expect(await screen.findByText(/^Payments are unavailable/)).toBeVisible();
  });

  test('sends no request if the idempotency key cannot be stored', async () => {
    const app = await renderCardScreen('TopUp', await createUserWithCard());
    const setItem = AsyncStorage.setItem.getMockImplementation();
    const failCheckoutWrite = (key, value) =>
      key === 'alight.checkout' ? Promise.reject(new Error('disk full')) : setItem(key, value);

    await AsyncStorage.setItem.withImplementation(failCheckoutWrite, async () => {
      await confirmPayment('Pay £10.00');
      await screen.findByText(/^We couldn't start the payment/);
    });

    expect(app.requestPaths).not.toContain('/createTopUp');
  });
});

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
    await app.openTab('Account');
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
    await completeOpenCheckout(app, 'succeeded');

    await screen.findByLabelText('New balance, £30.00');
    expect(await getServerAccount(user)).toMatchObject({
      cards: [{ balancePence: 3000 }],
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
    await completeOpenCheckout(app, 'succeeded');
    await pressControl('Done');

    await startTopUp();

    expect((await getServerAccount(user)).pendingPayments).toHaveLength(1);
  });
});

describe('the payment result', () => {
  test('offers another attempt after a decline', async () => {
    const app = await renderCardScreen('TopUp', await createUserWithCard());
    await confirmPayment('Pay £10.00');

    await completeOpenCheckout(app, 'failed');

    await screen.findByText('Payment failed');
    await pressControl('Try again');
    expect(getPayButton()).toBeEnabled();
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
    Linking.getInitialURL.mockResolvedValueOnce('alight://checkout-return?state=succeeded');

    await app.restartApp();

    expect(await screen.findByText('Payment pending')).toBeVisible();
  });
});

describe('buying a Travelcard', () => {
  test('orders the chosen zones, duration and start date at the shown price', async () => {
    const { user, card } = await createUserWithCard();
    await renderCardScreen('TravelcardPurchase', { user, card });

    await pressControl('Zones 1 to 3', 'radio');
    await pressControl('Monthly', 'radio');
    fireEvent.press(within(screen.getByLabelText('Start date')).getAllByRole('radio').at(-1));
    await confirmPayment('Pay £201.60');

    await screen.findByText('Payment pending');
    expect((await getServerAccount(user)).pendingPayments).toMatchObject([
      {
        amountPence: 20160,
        travelcard: {
          zones: '1-3',
          duration: 'monthly',
          startDate: addDays(getLondonDate(Date.now()), 30),
        },
      },
    ]);
  });

  test('gives one Travelcard when the webhook arrives before the app returns', async () => {
    const { user, card } = await createUserWithCard();
    const wrapApi = interceptFirstRequest('/createTravelcard', async (sendRequest) => {
      const response = await sendRequest();
      await accounts.completeCheckout(response.payment.providerRef, 'succeeded');
      return response;
    });
    await renderCardScreen('CardDetail', { user, card }, { wrapApi });
    await pressControl('Buy Travelcard');

    await confirmPayment(/^Pay/);

    await screen.findByText('Travelcard bought');
    await pressControl('Done');
    expect(await screen.findAllByText('Ready to collect')).toHaveLength(1);
    expect(screen.queryByText('Details')).toBeNull();
  });

  test('is disabled for dates that overlap a pending Travelcard', async () => {
    const { user, card } = await createUserWithCard();
    await accounts.buyTravelcard(
      user,
      card,
      { startDate: addDays(getLondonDate(Date.now()), 3) },
      'pending',
    );

    await renderCardScreen('TravelcardPurchase', { user, card });

    await screen.findByText(/^You have a Travelcard for/);
    expect(getPayButton()).toBeDisabled();
  });
});
