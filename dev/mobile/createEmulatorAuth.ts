import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth, type Persistence } from 'firebase/auth';

import { getAuthUrl, PROJECT_ID } from '../addresses';

export function createEmulatorAuth(persistence: Persistence, hostname?: string): Auth {
  // The Auth emulator accepts any API key.
  const auth = initializeAuth(initializeApp({ projectId: PROJECT_ID, apiKey: PROJECT_ID }), {
    persistence,
  });
  connectAuthEmulator(auth, getAuthUrl(hostname), { disableWarnings: true });
  return auth;
}
