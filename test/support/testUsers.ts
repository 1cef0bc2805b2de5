// Uses the Auth emulator's REST API, because the Admin SDK does not load under the phone presets.
import { randomUUID } from 'node:crypto';

import { getAuthUrl } from '../../dev/addresses';
import { mergeDocument } from './emulatorDocuments';
import { callEmulatorApi } from './jsonRequests';

export async function createTestUser({ name = 'Test User' } = {}) {
  const email = `user-${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  const { localId, idToken } = await callEmulatorApi(
    `${getAuthUrl()}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`,
    { email, password, displayName: name, returnSecureToken: true },
  );
  return { id: localId, email, password, name, idToken };
}

export async function createTestOperator(databaseId = undefined) {
  const user = await createTestUser();
  const fields = {
    formatVersion: { integerValue: 1 },
    role: { stringValue: 'operator' },
    cards: { arrayValue: {} },
  };
  await mergeDocument(`accounts/${user.id}`, fields, databaseId);
  return user;
}
