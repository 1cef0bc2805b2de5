import { randomInt, randomUUID } from 'node:crypto';

import { getFunctionsUrl } from '../../dev/addresses';
import { sendJson } from './jsonRequests';
import { createTestOperator } from './testUsers';

/** Values for X-Forwarded-For. They are only looked up in the country database. */
export const ADDRESSES = { unitedKingdom: '81.2.69.142', unitedStates: '8.8.8.8' };

export function createCardNumber() {
  return String(randomInt(1e11, 1e12));
}

/** A Tube journey from zone 2 to zone 1, unless fields overrides it. */
export function buildTap(at, fields = {}) {
  return {
    id: randomUUID(),
    mode: 'tube',
    at,
    entry: 'Brixton',
    exit: 'Green Park',
    zones: [2, 1],
    ...fields,
  };
}

/** Calls the account functions at baseUrl: the Functions emulator by default. */
export function createAccountClient({
  baseUrl = getFunctionsUrl(),
  databaseId,
  defaultHeaders,
} = {}) {
  let operatorPromise;

  async function sendRequest(functionName, body, user = undefined, headers = {}) {
    const response = await sendJson(`${baseUrl}/${functionName}`, body, {
      headers: {
        ...defaultHeaders,
        ...(user && { Authorization: `Bearer ${user.idToken}` }),
        ...headers,
      },
    });
    const responseBody = await response.json();
    return { status: response.status, body: responseBody, ...responseBody.error };
  }

  /** Returns the response body, or throws if the status is not 200. */
  async function callFunction(functionName, body, user = undefined, headers = {}) {
    const response = await sendRequest(functionName, body, user, headers);
    if (response.status !== 200) {
      throw new Error(`${functionName} returned ${response.status}: ${response.message}`, {
        cause: response,
      });
    }
    return response.body;
  }

  function completeCheckout(providerRef, state) {
    return callFunction('completeCheckout', { providerRef, state });
  }

  async function makePayment(functionName, user, body, state) {
    const { payment } = await callFunction(
      functionName,
      { idempotencyKey: randomUUID(), ...body },
      user,
    );
    if (state !== 'pending') {
      await completeCheckout(payment.providerRef, state);
    }
    return { ...payment, state };
  }

  function topUpCard(user, card, amountPence, state = 'succeeded') {
    return makePayment('createTopUp', user, { cardId: card.id, amountPence }, state);
  }

  function buyTravelcard(user, card, selection, state = 'succeeded') {
    const body = { cardId: card.id, zones: '1-2', duration: 'd7', ...selection };
    return makePayment('createTravelcard', user, body, state);
  }

  /** Adds an unused stored-value card, and returns it with its cardNumber. */
  async function addCard(user, { label = 'Commute', balancePence = 0 } = {}) {
    const cardNumber = createCardNumber();
    const { card } = await callFunction(
      'addCard',
      { type: 'storedValue', cardNumber, label },
      user,
    );
    if (balancePence > 0) {
      await topUpCard(user, card, balancePence);
    }
    return { ...card, cardNumber, balancePence };
  }

  async function callAsOperator(functionName, body) {
    operatorPromise ??= createTestOperator(databaseId);
    return callFunction(functionName, body, await operatorPromise);
  }

  return {
    baseUrl,
    sendRequest,
    callFunction,
    completeCheckout,
    topUpCard,
    buyTravelcard,
    addCard,
    getAccount: (user) => callFunction('getAccount', {}, user),
    recordTaps: (card, taps) => callAsOperator('recordTaps', { card, taps }),
    setCardStatus: (card, status) => callAsOperator('setCardStatus', { card, status }),
  };
}
