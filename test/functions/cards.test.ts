import { MAX_CARD_COUNT, MS_PER_DAY } from '@alight/core';

import { buildTap, createCardNumber } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';
import { createTestUser } from '../support/testUsers';

const server = setUpAccountServer();

function removeCard(user, card) {
  return server.callFunction('removeCard', { cardId: card.id }, user);
}

async function listLabelsByPosition(user) {
  return (await server.getAccount(user)).cards.map(({ position, label }) => `${position} ${label}`);
}

describe('adding a stored-value card', () => {
  test('puts a first card, typed with separators, at position 0', async () => {
    const cardNumber = createCardNumber();
    const body = { type: 'storedValue', cardNumber: cardNumber.replace(/(....)(....)/, '$1 $2-') };

    const { card } = await server.callFunction('addCard', body, await createTestUser());

    expect(card).toMatchObject({
      position: 0,
      last4: cardNumber.slice(-4),
      balancePence: 0,
      status: 'active',
    });
  });

  test('does not store the number', async () => {
    const { user, card } = await server.createUserWithCard();

    const { accounts, ledgers } = server.dependencies.database;
    const account = (await accounts.doc(user.id).get()).data();
    const ledger = (await ledgers.doc(account.cards[0].ledgerId).get()).data();
    expect(JSON.stringify([account, ledger])).not.toContain(card.cardNumber.slice(0, 8));
  });

  test('refuses a number that is already on the account', async () => {
    const { user, card } = await server.createUserWithCard();

    expect(await server.sendRequest('addCard', card, user)).toMatchObject({
      status: 409,
      code: 'cardAlreadyAdded',
    });
  });

  test('refuses a number that is on another account', async () => {
    const { card } = await server.createUserWithCard();

    expect(await server.sendRequest('addCard', card, await createTestUser())).toMatchObject({
      status: 409,
      code: 'cardInUse',
    });
  });

  test('refuses a card beyond MAX_CARD_COUNT', async () => {
    const user = await createTestUser();
    for (let cardCount = 0; cardCount < MAX_CARD_COUNT; cardCount++) {
      await server.addCard(user);
    }

    await expect(server.addCard(user)).rejects.toThrow(`at most ${MAX_CARD_COUNT} cards`);
  });
});

describe('adding a used card', () => {
  async function createUsedCard(lastTapFields = {}) {
    const card = { type: 'storedValue', cardNumber: createCardNumber() };
    await server.recordTaps(card, [buildTap('2026-11-20T12:00:00Z', lastTapFields)]);
    await server.recordTaps(card, [buildTap('2026-11-19T12:00:00Z', { entry: 'Oval' })]);
    return card;
  }

  async function submitAnswer(card, lastJourneyStart) {
    const { code } = await server.sendRequest(
      'addCard',
      { ...card, lastJourneyStart },
      await createTestUser(),
    );
    return code ?? 'added';
  }

  async function createLockedCard() {
    const card = await createUsedCard();
    for (const answer of ['Bank', 'Waterloo', 'Victoria']) {
      await submitAnswer(card, answer);
    }
    return card;
  }

  test.each([
    ['Brixton', undefined, 'verificationRequired'],
    ['Brixton', ' brixton station ', 'added'],
    ["King's Cross St. Pancras", 'KINGS X', 'added'],
    ['Bus 38', '38', 'added'],
    ['Brixton', 'Oval', 'verificationFailed'],
    ['Brixton', 'Bank Brixton Waterloo', 'verificationFailed'],
    ['Brixton', 'station', 'verificationFailed'],
    ['Finsbury Park', 'park pk', 'verificationFailed'],
  ])('after a journey from %s, the answer "%s" gives %s', async (entry, answer, expected) => {
    expect(await submitAnswer(await createUsedCard({ entry }), answer)).toBe(expected);
  });

  test('three wrong answers from any accounts lock the number', async () => {
    expect(await submitAnswer(await createLockedCard(), 'Brixton')).toBe('verificationLocked');
  });

  test('the lock ends after a day', async () => {
    const card = await createLockedCard();
    server.advanceClock(MS_PER_DAY);

    expect(await submitAnswer(card, 'Brixton')).toBe('added');
  });
});

describe('editing three cards', () => {
  let user;
  let cards;

  beforeEach(async () => {
    user = await createTestUser();
    cards = {};
    for (const label of ['A', 'B', 'C']) {
      cards[label] = await server.addCard(user, { label });
    }
  });

  function reorderCards(labels) {
    return server.sendRequest(
      'reorderCards',
      { cardIds: [...labels].map((label) => cards[label].id) },
      user,
    );
  }

  test('reorderCards saves positions 0 to 2', async () => {
    await reorderCards('CAB');

    expect(await listLabelsByPosition(user)).toEqual(['0 C', '1 A', '2 B']);
  });

  test.each(['CA', 'CAA', 'CABB'])('reorderCards refuses the order %s', async (labels) => {
    expect(await reorderCards(labels)).toMatchObject({
      status: 400,
      message: expect.stringContaining('cardIds'),
    });
  });

  test('renameCard changes one label', async () => {
    await server.callFunction('renameCard', { cardId: cards.B.id, label: ' Work ' }, user);

    expect(await listLabelsByPosition(user)).toEqual(['0 A', '1 Work', '2 C']);
  });

  test('removeCard leaves no gap in the positions', async () => {
    await removeCard(user, cards.A);

    expect(await listLabelsByPosition(user)).toEqual(['0 B', '1 C']);
  });
});

describe('a removed card', () => {
  test('keeps its balance and Travelcard for its owner', async () => {
    const { user, card } = await server.createUserWithCard({ balancePence: 2000 });
    await server.buyTravelcard(user, card, { startDate: '2026-11-23' });
    await removeCard(user, card);

    await server.callFunction('addCard', card, user);

    expect(await server.getAccount(user)).toMatchObject({
      cards: [{ balancePence: 2000 }],
      travelcards: [{ startDate: '2026-11-23' }],
    });
  });

  test('is credited with a top-up that was pending at its removal', async () => {
    const { user, card } = await server.createUserWithCard();
    const { providerRef } = await server.topUpCard(user, card, 1000, 'pending');
    await removeCard(user, card);

    await server.completeCheckout(providerRef, 'succeeded');

    expect((await server.callFunction('addCard', card, user)).card.balancePence).toBe(1000);
  });

  test.each([
    ['a balance', (user, card) => server.topUpCard(user, card, 1000)],
    ['a pending payment', (user, card) => server.topUpCard(user, card, 1000, 'pending')],
    ['a Travelcard', (user, card) => server.buyTravelcard(user, card, { startDate: '2026-11-23' })],
  ])('with %s cannot be added to another account', async (_, addValue) => {
    const { user, card } = await server.createUserWithCard();
    await addValue(user, card);
    await removeCard(user, card);

    expect(await server.sendRequest('addCard', card, await createTestUser())).toMatchObject({
      code: 'cardInUse',
    });
  });

  test('with no value can be added to another account', async () => {
    const { user, card } = await server.createUserWithCard();
    await removeCard(user, card);

    expect(await server.sendRequest('addCard', card, await createTestUser())).toMatchObject({
      status: 200,
    });
  });
});

describe('a blocked card', () => {
  test('stays blocked when it is removed and added again', async () => {
    const { user, card } = await server.createUserWithCard();
    await server.setCardStatus(card, 'blocked');
    await removeCard(user, card);

    expect((await server.callFunction('addCard', card, user)).card.status).toBe('blocked');
  });

  test('takes no payment', async () => {
    const { user, card } = await server.createUserWithCard();
    await server.setCardStatus(card, 'blocked');

    await expect(server.topUpCard(user, card, 1000)).rejects.toThrow(
      '409: cardId refers to a blocked card',
    );
  });

  test('can be unblocked', async () => {
    const { user, card } = await server.createUserWithCard();
    await server.setCardStatus(card, 'blocked');

    await server.setCardStatus(card, 'active');

    expect((await server.getAccount(user)).cards[0].status).toBe('active');
  });
});
