import fc from 'fast-check';

import { buildRequestBodies, FUNCTION_NAMES } from '../support/accountRequests';
import { setUpAccountServer } from '../support/accountServer';
import { createTestOperator } from '../support/testUsers';

const server = setUpAccountServer();

const BOUNDARY_VALUES = [
  null,
  '',
  '__name__',
  'a/b',
  '\ud800',
  'x'.repeat(5000),
  '9999-12-31',
  1e308,
  [[]],
];
const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.integer(),
);

/** Lists the key path of every value nested in container. */
function listFieldPaths(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    [key],
    ...(typeof value === 'object' ? listFieldPaths(value).map((path) => [key, ...path]) : []),
  ]);
}

function replaceField(container, [key, ...remainingKeys], value) {
  const copy = structuredClone(container);
  copy[key] = remainingKeys.length > 0 ? replaceField(container[key], remainingKeys, value) : value;
  return copy;
}

function sendAuthorizedRequest(name, body, operator) {
  return server.sendRequest(name, body, operator, server.createSignature(body));
}

test.each(FUNCTION_NAMES.filter((name) => listFieldPaths(buildRequestBodies()[name]).length > 0))(
  '%s never returns a 5xx for a random value in any field',
  async (name) => {
    const operator = await createTestOperator();
    const card = await server.addCard(operator);
    const buildBody = () => buildRequestBodies({ cardId: card.id })[name];
    const fieldPaths = listFieldPaths(buildBody());
    const examples = fieldPaths.flatMap((path) => BOUNDARY_VALUES.map((value) => [path, value]));

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldPaths), valueArbitrary, async (path, value) => {
        const { status, message } = await sendAuthorizedRequest(
          name,
          replaceField(buildBody(), path, value),
          operator,
        );

        expect(status).toBeLessThan(500);
        expect(status === 400 ? message : path[0]).toContain(path[0]);
      }),
      { seed: 1, numRuns: examples.length + 15, examples, endOnFailure: true },
    );
  },
);

test.each(FUNCTION_NAMES)('%s returns 400 for a body that is not an object', async (name) => {
  const response = await sendAuthorizedRequest(name, [1], await createTestOperator());

  expect(response).toMatchObject({ status: 400, message: expect.stringContaining('body') });
});

test.each(FUNCTION_NAMES)('%s returns 413 with its limit for an oversized body', async (name) => {
  const response = await server.sendRequest(name, { padding: 'x'.repeat(1_000_000) });

  expect(response).toMatchObject({
    status: 413,
    message: expect.stringMatching(/at most \d+ bytes/),
  });
});
