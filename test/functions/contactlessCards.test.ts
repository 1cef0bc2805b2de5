import { randomUUID } from 'node:crypto';

import { buildTap } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';
import { createTestUser } from '../support/testUsers';

const server = setUpAccountServer();

async function linkCard(user, { fingerprint = randomUUID(), state = 'succeeded' } = {}) {
  const { cardLink } = await server.callFunction(
    'addCard',
    { type: 'contactless', label: 'Debit' },
    user,
  );
  await server.gateway.setCheckoutCard(cardLink.providerRef, { fingerprint, last4: '0937' });
  await server.completeCheckout(cardLink.providerRef, state);
  return (await server.callFunction('getCardLink', { cardLinkId: cardLink.id }, user)).cardLink;
}

test('a succeeded checkout adds a card with no balance', async () => {
  const user = await createTestUser();

  const { cardId } = await linkCard(user);

  expect((await server.getAccount(user)).cards).toMatchObject([
    { id: cardId, type: 'contactless', label: 'Debit', last4: '0937', balancePence: null },
  ]);
});

test.each(['failed', 'pending'])('a %s checkout adds no card', async (state) => {
  expect(await linkCard(await createTestUser(), { state })).toMatchObject({ state, cardId: null });
});

test('a repeated webhook does not restore a removed card', async () => {
  const user = await createTestUser();
  const { cardId, providerRef } = await linkCard(user);
  await server.callFunction('removeCard', { cardId }, user);

  await server.completeCheckout(providerRef, 'succeeded');

  expect((await server.getAccount(user)).cards).toEqual([]);
});

test('a bank card belongs to one account', async () => {
  const fingerprint = randomUUID();
  await linkCard(await createTestUser(), { fingerprint });

  expect(await linkCard(await createTestUser(), { fingerprint })).toMatchObject({
    state: 'failed',
    errorCode: 'cardInUse',
  });
});

test('a contactless card cannot be topped up', async () => {
  const user = await createTestUser();
  const { cardId } = await linkCard(user);

  await expect(server.topUpCard(user, { id: cardId }, 1000)).rejects.toThrow(
    '400: cardId must be a storedValue card',
  );
});

test("a contactless card shows today's fares", async () => {
  const user = await createTestUser();
  const fingerprint = randomUUID();
  await linkCard(user, { fingerprint });

  await server.recordTaps({ type: 'contactless', fingerprint }, [
    buildTap('2026-11-19T08:00:00Z'),
    buildTap('2026-11-20T12:00:00Z'),
  ]);

  expect((await server.getAccount(user)).cards[0]).toMatchObject({
    spentTodayPence: 310,
    balancePence: null,
  });
});

test("today's fares exclude the previous owner's", async () => {
  const [previousOwner, owner] = [await createTestUser(), await createTestUser()];
  const fingerprint = randomUUID();
  const { cardId } = await linkCard(previousOwner, { fingerprint });
  await server.recordTaps({ type: 'contactless', fingerprint }, [buildTap('2026-11-20T12:00:00Z')]);
  await server.callFunction('removeCard', { cardId }, previousOwner);

  await linkCard(owner, { fingerprint });

  expect((await server.getAccount(owner)).cards).toMatchObject([{ spentTodayPence: 0 }]);
});
