import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortIsFree, getCommandPath } from '../support/prerequisites';

test('names a missing command and its install hint', () => {
  expect(() => getCommandPath('missing-command', 'Install it.')).toThrow(
    '"missing-command" is not on PATH. Install it.',
  );
});

test('names a port that is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortIsFree(port, 'Expo')).rejects.toThrow(
    `Port ${port} is in use and Expo needs it.`,
  );
  server.close();
});
