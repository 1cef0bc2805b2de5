import { MAX_BALANCE_PENCE, MS_PER_MINUTE, sumPence } from '@alight/core';
import fc from 'fast-check';

import { buildTap } from '../support/accountClient';
import { DEFAULT_NOW, setUpAccountServer } from '../support/accountServer';

const server = setUpAccountServer();

const TOP_UP_AMOUNTS_PENCE = [500, 2000, 4000, 5000, 6000, 9000];
const TAP_INTERVAL_MS = 25 * MS_PER_MINUTE;

// The index ranges are small so that keys, webhooks and tap ids repeat and arrive out of order.
const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('topUp'),
      index: fc.nat(TOP_UP_AMOUNTS_PENCE.length - 1),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('webhook'),
      index: fc.nat(TOP_UP_AMOUNTS_PENCE.length - 1),
      state: fc.constantFrom('succeeded', 'succeeded', 'failed', 'failed', 'refunded'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('tap'), index: fc.nat(7) }) },
);

async function runStep({ user, card, providerRefs }, { type, index, state }) {
  if (type === 'topUp') {
    const request = {
      cardId: card.id,
      amountPence: TOP_UP_AMOUNTS_PENCE[index],
      idempotencyKey: `key-${index}`,
    };
    const { body, code } = await server.sendRequest('createTopUp', request, user);
    if (code !== 'balanceLimitExceeded') {
      providerRefs.add(body.payment.providerRef);
    }
  } else if (type === 'tap') {
    const at = new Date(Date.parse(DEFAULT_NOW) - index * TAP_INTERVAL_MS).toISOString();
    await server.recordTaps(card, [
      buildTap(at, { id: `tap-${index}`, mode: index % 2 ? 'bus' : 'tube' }),
    ]);
  } else if (providerRefs.size > 0) {
    await server.completeCheckout([...providerRefs][index % providerRefs.size], state);
  }
}

test('the balance is always succeeded top-ups minus fares, at most £90, and matches the gateway', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 20 }),
    async (steps) => {
      const { user, card } = await server.createUserWithCard();
      const providerRefs = new Set();

      for (const step of steps) {
        await runStep({ user, card, providerRefs }, step);

        const [balancePence, { taps, payments }] = await Promise.all([
          server.getBalance(user),
          server.getHistory(user, card),
        ]);
        const checkouts = await Promise.all(
          payments.map(({ id }) => server.gateway.findCheckout(id)),
        );
        const succeededPayments = payments.filter(({ state }) => state === 'succeeded');
        const topUpsPence = sumPence(succeededPayments.map(({ amountPence }) => amountPence));
        expect(balancePence).toBe(topUpsPence - sumPence(taps.map(({ farePence }) => farePence)));
        expect(balancePence).toBeLessThanOrEqual(MAX_BALANCE_PENCE);
        expect(payments.map(({ state }) => state)).toEqual(checkouts.map(({ state }) => state));
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
});
