import { ADDRESSES } from '../support/accountClient';
import { buildRequestBodies, FUNCTION_NAMES } from '../support/accountRequests';
import { setUpAccountServer } from '../support/accountServer';
import { createTestUser } from '../support/testUsers';

const server = setUpAccountServer();
const bodies = buildRequestBodies();
const PUBLIC_FUNCTION_NAMES = ['getRegion', 'postCycleFeedback'];

function requestRegion(forwardedFor) {
  return server.sendRequest('getRegion', {}, undefined, { 'X-Forwarded-For': forwardedFor });
}

test('FUNCTION_NAMES lists every HTTP account function', () => {
  const httpNames = Object.keys(server.functions).filter(
    (name) => server.functions[name].__endpoint.httpsTrigger,
  );

  expect(FUNCTION_NAMES.toSorted()).toEqual(httpNames.toSorted());
});

describe('tokens', () => {
  test.each(FUNCTION_NAMES.filter((name) => !PUBLIC_FUNCTION_NAMES.includes(name)))(
    '%s refuses a missing token',
    async (name) => {
      expect(await server.sendRequest(name, bodies[name])).toMatchObject({
        status: 401,
        code: 'unauthenticated',
      });
    },
  );

  test.each(FUNCTION_NAMES.filter((name) => name !== 'getRegion'))(
    '%s refuses an invalid token',
    async (name) => {
      expect(await server.sendRequest(name, bodies[name], { idToken: 'a.b.c' })).toMatchObject({
        status: 401,
      });
    },
  );

  test("refuses a disabled user's token", async () => {
    const user = await createTestUser();
    await server.dependencies.auth.updateUser(user.id, { disabled: true });

    expect(await server.sendRequest('getAccount', {}, user)).toMatchObject({ status: 401 });
  });

  test.each(['recordTaps', 'setCardStatus'])(
    '%s refuses a user without the operator role',
    async (name) => {
      expect(await server.sendRequest(name, bodies[name], await createTestUser())).toMatchObject({
        status: 403,
      });
    },
  );
});

describe("another user's ids", () => {
  test.each([
    'getCardLink',
    'reorderCards',
    'renameCard',
    'removeCard',
    'createTopUp',
    'createTravelcard',
    'getPayment',
    'history',
  ])('are a 404 to %s, although they work for their owner', async (name) => {
    const { user, card } = await server.createUserWithCard();
    const payment = await server.topUpCard(user, card, 1000, 'pending');
    const { cardLink } = await server.callFunction('addCard', { type: 'contactless' }, user);
    const body = buildRequestBodies({
      cardId: card.id,
      paymentId: payment.id,
      cardLinkId: cardLink.id,
    })[name];
    const { user: otherUser } = await server.createUserWithCard();

    expect(await server.sendRequest(name, body, otherUser)).toMatchObject({ status: 404 });
    expect(await server.sendRequest(name, body, user)).toMatchObject({ status: 200 });
  });
});

describe('region', () => {
  test.each(FUNCTION_NAMES)('%s refuses a non-European address', async (name) => {
    const headers = {
      'X-Forwarded-For': ADDRESSES.unitedStates,
      ...server.createSignature(bodies[name]),
    };

    const response = await server.sendRequest(
      name,
      bodies[name],
      await server.createOperator(),
      headers,
    );

    expect(response).toMatchObject({ status: 451, code: 'regionBlocked' });
  });

  test.each([
    [ADDRESSES.unitedKingdom, 'GB'],
    [`::ffff:${ADDRESSES.unitedKingdom}`, 'GB'],
    [`${ADDRESSES.unitedStates}, ${ADDRESSES.unitedKingdom}`, 'GB'],
    ['2001:620::1', 'CH'],
  ])('accepts %s as %s', async (forwardedFor, region) => {
    expect((await requestRegion(forwardedFor)).body).toEqual({ region });
  });

  test.each([
    `${ADDRESSES.unitedKingdom}, ${ADDRESSES.unitedStates}`,
    '127.0.0.1',
    'unknown',
    '81.2.69',
    '',
  ])('refuses "%s"', async (forwardedFor) => {
    expect(await requestRegion(forwardedFor)).toMatchObject({ status: 451 });
  });
});

describe('a missing setting fails closed', () => {
  test.each([
    ['addCard', 'cardHashKey'],
    ['recordTaps', 'cardHashKey'],
    ['paymentWebhook', 'webhookSecret'],
    ['createTopUp', 'webhookSecret'],
  ])('%s returns 503 without %s', async (name, secretName) => {
    server.dependencies.secrets = { ...server.dependencies.secrets, [secretName]: undefined };

    expect(
      await server.sendRequest(name, bodies[name], await server.createOperator()),
    ).toMatchObject({
      status: 503,
    });
  });

  test.each([
    ['createTopUp', bodies.createTopUp],
    ['createTravelcard', bodies.createTravelcard],
    ['addCard', { type: 'contactless' }],
  ])('%s reports paymentsUnavailable without a gateway', async (name, body) => {
    server.dependencies.paymentGateway = undefined;

    expect(await server.sendRequest(name, body, await createTestUser())).toMatchObject({
      status: 503,
      code: 'paymentsUnavailable',
    });
  });
});
