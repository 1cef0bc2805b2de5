import { MS_PER_DAY, MS_PER_HOUR } from '@alight/core';

import { buildTap } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';
import { createTestUser } from '../support/testUsers';

const server = setUpAccountServer('2025-06-20T20:00:00+01:00');
const JUNE = { fromDate: '2025-06-01', toDate: '2025-06-30' };
let user;
let card;
let payment;

beforeEach(async () => {
  ({ user, card } = await server.createUserWithCard());
  payment = await server.topUpCard(user, card, 500);
  await server.recordTaps(card, [
    buildTap('2025-06-18T23:59:00+01:00', { entry: 'Oval' }),
    buildTap('2025-06-19T00:00:00+01:00', { entry: 'Brixton' }),
  ]);
});

async function listEntries(owner, ownedCard, range = JUNE) {
  return (await server.getHistory(owner, ownedCard, range)).taps.map(({ entry }) => entry);
}

test('returns priced taps, newest first, and payments', async () => {
  expect(await server.getHistory(user, card, JUNE)).toMatchObject({
    taps: [
      { cardId: card.id, entry: 'Brixton', exit: 'Green Park', farePence: 310 },
      { entry: 'Oval' },
    ],
    payments: [payment],
  });
});

test.each([
  ['2025-06-18', ['Oval']],
  ['2025-06-19', ['Brixton']],
])("%s is bounded by London's midnights", async (date, expected) => {
  expect(await listEntries(user, card, { fromDate: date, toDate: date })).toEqual(expected);
});

test.each([
  ['2025-04-25', 200],
  ['2025-04-24', 400],
  ['2025-06-21', 400],
])('a range from %s to 2025-06-20 gets %i', async (fromDate, status) => {
  expect(
    await server.sendRequest('history', { cardId: card.id, fromDate, toDate: '2025-06-20' }, user),
  ).toMatchObject({ status });
});

describe('after the card is removed', () => {
  let tapCollection;

  beforeEach(async () => {
    await server.callFunction('removeCard', { cardId: card.id }, user);
    const { removedCards, getTaps } = server.dependencies.database;
    tapCollection = getTaps((await removedCards.doc(card.id).get()).data().ledgerId);
  });

  async function addUsedCard(owner, lastJourneyStart = 'Brixton') {
    return (await server.callFunction('addCard', { ...card, lastJourneyStart }, owner)).card;
  }

  test.each([
    [55, 2],
    [56, 0],
  ])('the deletion job on day %i leaves %i taps', async (dayCount, expectedCount) => {
    server.advanceClock(dayCount * MS_PER_DAY);

    await server.functions.deleteExpiredHistory.run();

    expect((await tapCollection.get()).size).toBe(expectedCount);
  });

  test('adding it again restores its history and cancels the deletion', async () => {
    const restoredCard = await addUsedCard(user);
    server.advanceClock(57 * MS_PER_DAY);

    await server.functions.deleteExpiredHistory.run();

    expect(await listEntries(user, restoredCard)).toEqual(['Brixton', 'Oval']);
  });

  test('a refund still applies once the history is deleted', async () => {
    server.advanceClock(57 * MS_PER_DAY);
    await server.functions.deleteExpiredHistory.run();

    await server.completeCheckout(payment.providerRef, 'refunded');

    expect((await addUsedCard(user)).balancePence).toBe(-620);
  });

  test('its last owner does not see later journeys', async () => {
    server.advanceClock(2 * MS_PER_HOUR);

    await server.recordTaps(card, [buildTap('2025-06-20T21:00:00+01:00', { entry: 'Stockwell' })]);

    expect(await listEntries(user, card)).toEqual(['Brixton', 'Oval']);
  });

  test('its next owner sees nothing earlier, not even a tap that arrives late', async () => {
    const nextOwner = await createTestUser();
    const nextCard = await addUsedCard(nextOwner);

    await server.recordTaps(card, [buildTap('2025-06-20T12:00:00+01:00')]);

    expect(await server.getHistory(nextOwner, nextCard, JUNE)).toEqual({ taps: [], payments: [] });
  });
});
