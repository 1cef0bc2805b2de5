import { setUpAccountServer } from '../support/accountServer';
import { createTestUser } from '../support/testUsers';

jest.mock('firebase-functions/logger');

const server = setUpAccountServer();

describe('getAccount', () => {
  test('creates the profile on the first call', async () => {
    const user = await createTestUser();

    expect(await server.getAccount(user)).toEqual({
      user: {
        id: user.id,
        email: user.email,
        name: user.name,
        region: 'GB',
        createdAt: '2026-11-20T20:00:00+00:00',
      },
      cards: [],
      travelcards: [],
      pendingPayments: [],
    });
  });

  test('stores a name that arrives after the first call', async () => {
    const user = await createTestUser({ name: '' });
    await server.getAccount(user);

    await server.callFunction('getAccount', { name: 'Late Name' }, user);

    expect((await server.getAccount(user)).user.name).toBe('Late Name');
  });

  test('lists pending payments and no settled ones', async () => {
    const { user, card } = await server.createUserWithCard({ balancePence: 2000 });
    const payment = await server.topUpCard(user, card, 1000, 'pending');

    expect((await server.getAccount(user)).pendingPayments).toEqual([payment]);
  });
});

describe('deleteAccount', () => {
  test('invalidates the token', async () => {
    const user = await createTestUser();

    await server.callFunction('deleteAccount', {}, user);

    expect(await server.sendRequest('getAccount', {}, user)).toMatchObject({ status: 401 });
  });

  test('leaves no document that names the user', async () => {
    const { user, card } = await server.createUserWithCard({ balancePence: 1000 });
    await server.addCard(user);
    await server.callFunction('removeCard', { cardId: card.id }, user);
    await server.callFunction('addCard', { type: 'contactless' }, user);
    await server.getAccount(user);

    await server.callFunction('deleteAccount', {}, user);

    const { users, accounts, ledgers, payments, removedCards, cardLinks } =
      server.dependencies.database;
    const queries = [
      ...[users, accounts].map((collection) => collection.where('__name__', '==', user.id)),
      ...[payments, removedCards, cardLinks].map((collection) =>
        collection.where('userId', '==', user.id),
      ),
      ledgers.where('owner.userId', '==', user.id),
    ];
    const results = await Promise.all(queries.map((query) => query.get()));
    expect(results.flatMap(({ docs }) => docs.map(({ ref }) => ref.path))).toEqual([]);
  });

  test('is refused while a payment is pending, even on a removed card', async () => {
    const { user, card } = await server.createUserWithCard();
    await server.topUpCard(user, card, 1000, 'pending');
    await server.callFunction('removeCard', { cardId: card.id }, user);

    expect(await server.sendRequest('deleteAccount', {}, user)).toMatchObject({
      status: 409,
      code: 'paymentPending',
    });
  });

  test('releases a card number with its balance', async () => {
    const { user, card } = await server.createUserWithCard({ balancePence: 2000 });
    await server.callFunction('deleteAccount', {}, user);

    const response = await server.callFunction('addCard', card, await createTestUser());

    expect(response.card.balancePence).toBe(2000);
  });
});

test('a document of another format version is refused and left as it is', async () => {
  const { user, card } = await server.createUserWithCard();
  const reference = server.dependencies.database.accounts.doc(user.id).withConverter(null);
  await reference.update({ formatVersion: 2 });

  expect(await server.sendRequest('removeCard', { cardId: card.id }, user)).toMatchObject({
    status: 503,
  });
  expect((await reference.get()).data()).toMatchObject({
    formatVersion: 2,
    cards: [{ id: card.id }],
  });
});
