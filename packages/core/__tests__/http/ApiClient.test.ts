import { z } from 'zod';

import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { createApiClient } from '../../src';

const responseSchema = z.object({ rowCount: z.number() });
let server;

afterEach(() => server.stopServer());

async function requestFromServer(handleRequest, timeoutMs = undefined) {
  server = await startLoopbackServer(handleRequest);
  const api = createApiClient({ baseUrl: server.baseUrl, timeoutMs });
  return api.getJson('/rows', responseSchema);
}

function createJsonHandler(status, body) {
  return (_request, response) => response.writeHead(status).end(JSON.stringify(body));
}

test('returns the parsed body', async () => {
  expect(await requestFromServer(createJsonHandler(200, { rowCount: 2 }))).toEqual({ rowCount: 2 });
});

test('rejects a body that does not match the schema', async () => {
  await expect(requestFromServer(createJsonHandler(200, { rowCount: 'two' }))).rejects.toThrow(
    /rowCount/,
  );
});

test('converts an error response to an HttpError with its code', async () => {
  const handler = createJsonHandler(409, {
    error: { code: 'conflict', message: 'cardId is in use' },
  });

  await expect(requestFromServer(handler)).rejects.toMatchObject({
    name: 'HttpError',
    status: 409,
    code: 'conflict',
  });
});

test('converts an HTML error page to an HttpError', async () => {
  const result = requestFromServer((_request, response) => response.writeHead(502).end('<html>'));

  await expect(result).rejects.toMatchObject({ name: 'HttpError', status: 502, code: 'unknown' });
});

test('converts a closed connection to a TransportError', async () => {
  const result = requestFromServer((request) => request.socket.destroy());

  await expect(result).rejects.toMatchObject({ name: 'TransportError', reason: 'unreachable' });
});

test('times out when no response arrives', async () => {
  await expect(requestFromServer(() => {}, 50)).rejects.toMatchObject({
    name: 'TransportError',
    reason: 'timeout',
  });
});
