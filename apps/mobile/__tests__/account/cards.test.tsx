import { HttpError } from '@alight/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ADDRESSES, buildTap, createCardNumber } from '../../../../test/support/accountClient';
import {
  accounts,
  createUserWithCard,
  createUserWithCards,
  dragCard,
  listCardLabels,
  renderCardScreen,
  renderSignedIn,
  returnFromCheckout,
} from '../../../../test/support/accountDriver';
import { fillFields, pressControl } from '../../../../test/support/controls';
import {
  dropFirstResponse,
  failFirstRequest,
  interceptFirstRequest,
} from '../../../../test/support/requestFaults';
import { createTestUser } from '../../../../test/support/testUsers';

describe('adding a card', () => {
  async function renderAddCard(options = {}) {
    const app = await renderSignedIn(await createTestUser(), options);
    await pressControl('Add card');
    return app;
  }

  async function submitCardNumber(cardNumber) {
    await fillFields({ 'Card number': cardNumber });
    await pressControl('Add card');
  }

  function findCard(cardNumber) {
    return screen.findByLabelText(new RegExp(`ending ${cardNumber.slice(-4)},`));
  }

  test.each([' ', '-'])('accepts digit groups separated by "%s"', async (separator) => {
    const cardNumber = createCardNumber();
    await renderAddCard();

    await submitCardNumber(cardNumber.match(/\d{4}/g).join(separator));

    expect(await findCard(cardNumber)).toBeVisible();
  });

  test.each(['1234 5678 901', '1234 5678 9012 3456'])('rejects %s', async (cardNumber) => {
    await renderAddCard();

    await submitCardNumber(cardNumber);

    expect(await screen.findByText('Enter the 12 digits on your card.')).toBeVisible();
  });

  test('disables Add card offline', async () => {
    const app = await renderAddCard();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Add card' })).toBeDisabled();
  });

  test("accepts a used card only with its last journey's start", async () => {
    const cardNumber = createCardNumber();
    await accounts.recordTaps({ type: 'storedValue', cardNumber }, [
      buildTap(new Date().toISOString()),
    ]);
    await renderAddCard();
    await submitCardNumber(cardNumber);

    await fillFields({ 'Where did its last journey start?': 'Morden' });
    await pressControl('Add card');
    await screen.findByText(/^That doesn't match the card's last journey/);
    await fillFields({ 'Where did its last journey start?': 'brixton' });
    await pressControl('Add card');

    expect(await findCard(cardNumber)).toBeVisible();
  });

  test('lists a card whose response was lost', async () => {
    const cardNumber = createCardNumber();
    await renderAddCard({ wrapApi: dropFirstResponse('/addCard') });

    await submitCardNumber(cardNumber);

    await screen.findByText(/That took too long/);
    await pressControl('Back');
    expect(await findCard(cardNumber)).toBeVisible();
  });

  async function startCardLink(options = {}) {
    const app = await renderAddCard(options);
    await pressControl('Contactless', 'tab');
    await pressControl('Link bank card');
    return app;
  }

  test.each([
    ['succeeded', '£0.00 today'],
    ['failed', "We couldn't link that card. Please try again."],
  ])('shows a contactless link that %s after a restart', async (state, expectedText) => {
    const app = await startCardLink();
    await screen.findByText('Linking your contactless card');

    await app.restartApp();
    await returnFromCheckout(app, state);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the retry of a contactless link whose response was lost adds one card', async () => {
    const app = await startCardLink({ wrapApi: dropFirstResponse('/addCard') });
    await screen.findByText(/^We couldn't confirm that the card was added/);

    await pressControl('Link bank card');
    await returnFromCheckout(app, 'succeeded');

    await waitFor(() => expect(listCardLabels()).toEqual(['Contactless card']));
  });

  test('discards a contactless link that the server has deleted', async () => {
    const wrapApi = failFirstRequest('/getCardLink', new HttpError(404, 'notFound', 'expired'));

    await startCardLink({ wrapApi });

    await screen.findByText('No cards yet');
    await waitFor(() =>
      expect(screen.queryByText('Linking your contactless card')).not.toBeOnTheScreen(),
    );
  });
});

describe('reordering', () => {
  async function renderTwoCards(options = {}) {
    const { user, cards } = await createUserWithCards(['First', 'Second']);
    await renderSignedIn(user, options);
    await screen.findByText('Second');
    return cards;
  }

  test.each([
    ['moveUp', /^Second,/],
    ['moveDown', /^First,/],
  ])('the %s accessibility action moves a card', async (actionName, cardLabel) => {
    await renderTwoCards();

    fireEvent(screen.getByLabelText(cardLabel), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    await waitFor(() => expect(listCardLabels()).toEqual(['Second', 'First']));
  });

  test('Move to top needs no drag', async () => {
    await renderTwoCards();
    await pressControl(/^Second,/);

    await pressControl('Move to top');

    await waitFor(() => expect(listCardLabels()).toEqual(['Second', 'First']));
  });

  test('a failed save rolls the optimistic order back, with a toast', async () => {
    let rejectRequest;
    const wrapApi = interceptFirstRequest(
      '/reorderCards',
      () => new Promise((_resolve, reject) => (rejectRequest = reject)),
    );
    const [firstCard] = await renderTwoCards({ wrapApi });
    await dragCard(firstCard, 170);
    await waitFor(() => expect(listCardLabels()).toEqual(['Second', 'First']));

    await act(async () => rejectRequest(new HttpError(503, 'unavailable', 'unavailable')));

    await screen.findByText(/^We couldn't save the new order/);
    await waitFor(() => expect(listCardLabels()).toEqual(['First', 'Second']));
  });

  test("a save whose response was lost ends in the server's order", async () => {
    const [firstCard] = await renderTwoCards({ wrapApi: dropFirstResponse('/reorderCards') });

    await dragCard(firstCard, 170);

    await screen.findByText(/That took too long/);
    await waitFor(() => expect(listCardLabels()).toEqual(['Second', 'First']));
  });
});

describe('Card detail', () => {
  test.each([
    ['request', failFirstRequest],
    ['response', dropFirstResponse],
  ])(
    'a rename whose %s was lost keeps the typed name for a retry',
    async (_lostMessage, createFault) => {
      await renderCardScreen('CardDetail', await createUserWithCard(), {
        wrapApi: createFault('/renameCard'),
      });
      await pressControl('Rename');
      await fillFields({ 'Card name': 'Weekend' });
      await pressControl('Save');
      await screen.findByText(/Check your connection/);

      await pressControl('Save');

      await waitFor(() => expect(screen.queryByText('Rename card')).not.toBeOnTheScreen());

      expect(await screen.findByRole('heading', { name: 'Weekend' })).toBeVisible();
    },
  );

  test('a rename that fails after its sheet has closed shows a toast', async () => {
    let rejectRequest;
    const wrapApi = interceptFirstRequest(
      '/renameCard',
      () => new Promise((_resolve, reject) => (rejectRequest = reject)),
    );
    await renderCardScreen('CardDetail', await createUserWithCard(), { wrapApi });
    await pressControl('Rename');
    await pressControl('Save');
    await waitFor(() => expect(rejectRequest).toBeDefined());
    await pressControl('Close');

    await act(async () => rejectRequest(new HttpError(503, 'unavailable', 'unavailable')));

    expect(await screen.findByText(/^We couldn't confirm the new name/)).toBeOnTheScreen();
  });

  test('Remove hides the card', async () => {
    await renderCardScreen('CardDetail', await createUserWithCard());

    await pressControl('Remove card');
    await pressControl('Remove');

    expect(await screen.findByText('No cards yet')).toBeVisible();
  });

  test('a removal whose response was lost shows the card as removed', async () => {
    await renderCardScreen('CardDetail', await createUserWithCard(), {
      wrapApi: dropFirstResponse('/removeCard'),
    });

    await pressControl('Remove card');
    await pressControl('Remove');

    await screen.findByText(/^We couldn't confirm that the card was removed/);
    expect(await screen.findByText('Card removed')).toBeVisible();
  });

  test('a blocked card offers no payment', async () => {
    const { user, card } = await createUserWithCard();
    await accounts.setCardStatus(card, 'blocked');

    await renderCardScreen('CardDetail', { user, card });

    await screen.findByText('This card is blocked.');
    expect(screen.queryByRole('button', { name: /Top up|Buy Travelcard/ })).toBeNull();
  });
});

test('the cards stay readable after an offline restart', async () => {
  const { user } = await createUserWithCard();
  const app = await renderSignedIn(user);
  await screen.findByText('Commute');

  await app.setOnline(false);
  await app.restartApp();

  await screen.findByText(/^You're offline\. Last updated \d\d:\d\d/);
  expect(listCardLabels()).toEqual(['Commute']);
});

test('stored cards are hidden outside the region', async () => {
  const headers = { 'X-Forwarded-For': ADDRESSES.unitedKingdom };
  const { user } = await createUserWithCard();
  const app = await renderSignedIn(user, { headers });
  await screen.findByText('Commute');

  headers['X-Forwarded-For'] = ADDRESSES.unitedStates;
  await app.restartApp();

  await screen.findByText(/only available in the UK and Europe/);
  expect(screen.queryByText('Commute')).toBeNull();
});

test('Try again loads the cards after an error', async () => {
  const wrapApi = failFirstRequest(
    '/getAccount',
    new HttpError(429, 'rateLimited', 'rate limited'),
  );
  await renderSignedIn(await createTestUser(), { wrapApi });
  await screen.findByText("We couldn't load your cards");

  await pressControl('Try again');

  expect(await screen.findByText('No cards yet')).toBeVisible();
});
