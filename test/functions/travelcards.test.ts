import { addDays, MS_PER_DAY, MS_PER_HOUR } from '@alight/core';

import { buildTap } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';

const server = setUpAccountServer();
let user;
let card;

beforeEach(async () => {
  ({ user, card } = await server.createUserWithCard());
});

function requestTravelcard(fields) {
  const body = { cardId: card.id, zones: '1-2', duration: 'd7', idempotencyKey: 'key', ...fields };
  return server.sendRequest('createTravelcard', body, user);
}

async function listTravelcardStates() {
  return (await server.getAccount(user)).travelcards.map(({ state }) => state);
}

describe('buying on 20 November', () => {
  test('the server sets the price and the end date', async () => {
    await server.buyTravelcard(user, card, {
      zones: '1-3',
      duration: 'monthly',
      startDate: '2026-11-23',
      amountPence: 500,
      pricePence: 1,
    });

    expect(await server.getAccount(user)).toMatchObject({
      cards: [{ balancePence: 0 }],
      travelcards: [
        { cardId: card.id, endDate: '2026-12-22', pricePence: 20_160, state: 'pendingCollection' },
      ],
    });
  });

  test.each([
    ['2026-11-19', 400],
    ['2026-11-20', 200],
    ['2026-12-20', 200],
    ['2026-12-21', 400],
  ])('a start on %s gets %i', async (startDate, status) => {
    expect(await requestTravelcard({ startDate })).toMatchObject({ status });
  });

  test.each([
    ['pending', '2026-11-29', 409],
    ['succeeded', '2026-11-29', 409],
    ['succeeded', '2026-11-30', 200],
    ['failed', '2026-11-29', 200],
  ])(
    'after a %s purchase for 23 to 29 November, a start on %s gets %i',
    async (state, startDate, status) => {
      await server.buyTravelcard(user, card, { startDate: '2026-11-23' }, state);

      expect(await requestTravelcard({ startDate })).toMatchObject({ status });
    },
  );

  test('a pending payment gives no Travelcard', async () => {
    await server.buyTravelcard(user, card, { startDate: '2026-11-23' }, 'pending');

    expect(await listTravelcardStates()).toEqual([]);
  });

  test('a webhook before the app returns gives one Travelcard and one settled payment', async () => {
    const { payment } = (await requestTravelcard({ startDate: '2026-11-23' })).body;
    await server.completeCheckout(payment.providerRef, 'succeeded');

    await requestTravelcard({ startDate: '2026-11-23' });

    expect(await listTravelcardStates()).toEqual(['pendingCollection']);
    expect((await server.getHistory(user, card)).payments).toMatchObject([{ state: 'succeeded' }]);
  });

  test('a retry after midnight still finds a purchase that starts today', async () => {
    const firstResponse = await requestTravelcard({ startDate: '2026-11-20' });
    server.advanceClock(5 * MS_PER_HOUR);

    expect((await requestTravelcard({ startDate: '2026-11-20' })).body).toEqual(firstResponse.body);
  });
});

describe('a paid Travelcard for 23 to 29 November', () => {
  let payment;

  beforeEach(async () => {
    payment = await server.buyTravelcard(user, card, { startDate: '2026-11-23' });
    server.advanceClock(3 * MS_PER_DAY);
  });

  test.each([
    ['2026-11-22T12:00:00Z', 'pendingCollection', -310],
    ['2026-11-23T12:00:00Z', 'active', 0],
  ])('after a tap at %s is %s, with a balance of %i', async (at, expectedState, expectedPence) => {
    await server.recordTaps(card, [buildTap(at)]);

    expect([await listTravelcardStates(), await server.getBalance(user)]).toEqual([
      [expectedState],
      expectedPence,
    ]);
  });

  test('is expired after its end date', async () => {
    server.advanceClock(7 * MS_PER_DAY);

    expect(await listTravelcardStates()).toEqual(['expired']);
  });

  test.each([
    [7, ['expired', 'pendingCollection']],
    [80, ['pendingCollection']],
  ])('after another purchase %i days later, the card lists %j', async (dayCount, expected) => {
    server.advanceClock(dayCount * MS_PER_DAY);

    await server.buyTravelcard(user, card, { startDate: addDays('2026-11-23', dayCount) });

    expect(await listTravelcardStates()).toEqual(expected);
  });

  test('is withdrawn by a refund', async () => {
    await server.completeCheckout(payment.providerRef, 'refunded');

    expect(await listTravelcardStates()).toEqual([]);
  });

  test('covers the rides before its refund and none after', async () => {
    await server.recordTaps(card, [buildTap('2026-11-23T12:00:00Z')]);
    await server.completeCheckout(payment.providerRef, 'refunded');
    server.advanceClock(MS_PER_DAY);

    await server.recordTaps(card, [buildTap('2026-11-24T12:00:00Z')]);

    expect(await server.getBalance(user)).toBe(-310);
  });
});
