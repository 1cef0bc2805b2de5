// Uses the emulators' REST APIs, because the Admin SDK does not load under the phone presets.
import { randomUUID } from 'node:crypto';

import { EMULATOR_PORTS, getAuthUrl, PROJECT_ID } from '../../dev/addresses';

const DOCUMENTS_URL = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

async function sendEmulatorRequest(url, { body, headers = {}, method = 'POST' }) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export async function createTestUser({ name = 'Test User' } = {}) {
  const email = `user-${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  const { localId, idToken } = await sendEmulatorRequest(
    `${getAuthUrl()}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`,
    { body: { email, password, displayName: name, returnSecureToken: true } },
  );
  return { id: localId, email, password, name, idToken };
}

export async function createTestOperator() {
  const user = await createTestUser();
  const fields = {
    formatVersion: { integerValue: 1 },
    role: { stringValue: 'operator' },
    cards: { arrayValue: {} },
  };
  // The Firestore emulator treats the token "owner" as the Admin SDK.
  await sendEmulatorRequest(`${DOCUMENTS_URL}/accounts/${user.id}`, {
    method: 'PATCH',
    headers: { Authorization: 'Bearer owner' },
    body: { fields },
  });
  return user;
}
