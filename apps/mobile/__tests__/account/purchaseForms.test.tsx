import { addDays, getLondonDate, HttpError } from '@alight/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  accounts,
  confirmPayment,
  createUserWithCard,
  getPayButton,
  getServerAccount,
  renderCardScreen,
} from '../../../../test/support/accountDriver';
import { fillFields, pressControl } from '../../../../test/support/controls';
import { failFirstRequest, interceptFirstRequest } from '../../../../test/support/requestFaults';
import { formatLongDay } from '../../src/screens/account/formatCards';
import { setTextScale } from '../../src/stores/appearanceStore';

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

  test('has its error repeated beside Pay at large text sizes', async () => {
    setTextScale(2);
    await renderCardScreen('TopUp', await createUserWithCard({ balancePence: 8500 }));

    expect(await screen.findByText('Over the £90 limit')).toBeVisible();
  });

  test('has its error repeated beside Pay while the keyboard is open', async () => {
    await renderCardScreen('TopUp', await createUserWithCard({ balancePence: 8500 }));

    fireEvent(screen.getByLabelText('Another amount'), 'focus');

    expect(await screen.findByText('Over the £90 limit')).toBeVisible();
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

  test('preselects the day after the current Travelcard ends', async () => {
    const { user, card } = await createUserWithCard();
    const { travelcard } = await accounts.buyTravelcard(user, card, {
      startDate: getLondonDate(Date.now()),
    });

    await renderCardScreen('TravelcardPurchase', { user, card });

    const name = formatLongDay(addDays(travelcard.endDate, 1));
    expect(screen.getByRole('radio', { name })).toBeChecked();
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
