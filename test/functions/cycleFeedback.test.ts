import { randomUUID } from 'node:crypto';

import { ADDRESSES } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';

const server = setUpAccountServer();
const FEEDBACK = {
  journeyHash: 'hash',
  rating: 2,
  issue: 'unsafe',
  comment: '=1+1 <b>No lights</b>',
};

async function exhaustRateLimit() {
  await Promise.all(
    Array.from({ length: 10 }, () => server.callFunction('postCycleFeedback', FEEDBACK)),
  );
}

test('stores anonymous feedback as it was typed', async () => {
  const { feedback } = await server.callFunction('postCycleFeedback', FEEDBACK);

  const snapshot = await server.dependencies.database.cycleFeedback.doc(feedback.id).get();
  expect(snapshot.data()).toEqual({
    ...FEEDBACK,
    id: feedback.id,
    createdAt: '2026-11-20T20:00:00+00:00',
  });
});

test('two calls with one idempotency key store one document', async () => {
  const body = { ...FEEDBACK, journeyHash: 'repeated', idempotencyKey: randomUUID() };

  await server.callFunction('postCycleFeedback', body);
  await server.callFunction('postCycleFeedback', body);

  const { cycleFeedback } = server.dependencies.database;
  expect((await cycleFeedback.where('journeyHash', '==', 'repeated').get()).size).toBe(1);
});

test.each([
  ['rating', 0],
  ['rating', 6],
  ['rating', 2.5],
  ['issue', 'rain'],
  ['comment', 'x'.repeat(501)],
])('returns a 400 that names an invalid %s', async (fieldName, value) => {
  const response = await server.sendRequest('postCycleFeedback', {
    ...FEEDBACK,
    [fieldName]: value,
  });

  expect(response).toMatchObject({ status: 400, message: expect.stringContaining(fieldName) });
});

test('refuses the eleventh request of a minute', async () => {
  await exhaustRateLimit();

  expect(await server.sendRequest('postCycleFeedback', FEEDBACK)).toMatchObject({
    status: 429,
    code: 'rateLimited',
  });
});

test("one address's rate limit does not affect another", async () => {
  await exhaustRateLimit();

  const response = await server.sendRequest('postCycleFeedback', FEEDBACK, undefined, {
    'X-Forwarded-For': ADDRESSES.unitedKingdom,
  });

  expect(response.status).toBe(200);
});
