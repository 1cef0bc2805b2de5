import path from 'node:path';

import { EXPO_PORT } from '../../dev/addresses';
import { ROOT_DIRECTORY } from './paths';
import { assertPortIsFree } from './prerequisites';
import { startServer } from './processes';

export function assertExpoCanStart(): Promise<void> {
  return assertPortIsFree(EXPO_PORT, "Expo's dev server");
}

/** Serves the dev entry to Expo Go, a development build and the browser preview. */
export function startExpoServer(): Promise<void> {
  return startServer(
    'expo',
    ['start', '--go', '--port', String(EXPO_PORT)],
    [`http-get://127.0.0.1:${EXPO_PORT}/status`],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
    },
  );
}
