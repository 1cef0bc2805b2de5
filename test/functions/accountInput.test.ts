import { buildRequestBodies, FUNCTION_NAMES } from '../support/accountRequests';
import { setUpAccountServer } from '../support/accountServer';
import { assertRandomInputIsHandled, listFieldPaths } from '../support/randomInput';

const server = setUpAccountServer();

function sendAuthorizedRequest(name, body, operator) {
  return server.sendRequest(name, body, operator, server.createSignature(body));
}

test.each(FUNCTION_NAMES.filter((name) => listFieldPaths(buildRequestBodies()[name]).length > 0))(
  '%s never returns a 5xx for a random value in any field',
  async (name) => {
    const operator = await server.createOperator();
    const card = await server.addCard(operator);

    await assertRandomInputIsHandled({
      buildInput: () => buildRequestBodies({ cardId: card.id })[name],
      sendInput: (body) => sendAuthorizedRequest(name, body, operator),
      randomCount: 15,
    });
  },
);

test.each(FUNCTION_NAMES)('%s returns 400 for a body that is not an object', async (name) => {
  const response = await sendAuthorizedRequest(name, [1], await server.createOperator());

  expect(response).toMatchObject({ status: 400, message: expect.stringContaining('body') });
});

test.each(FUNCTION_NAMES)('%s returns 413 with its limit for an oversized body', async (name) => {
  const response = await server.sendRequest(name, { padding: 'x'.repeat(1_000_000) });

  expect(response).toMatchObject({
    status: 413,
    message: expect.stringMatching(/at most \d+ bytes/),
  });
});
