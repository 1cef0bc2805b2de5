import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Firestore } from 'firebase-admin/firestore';
import { deleteField, setLogLevel } from 'firebase/firestore';

import { createDatabase } from '../../apps/functions/src/database/Database';

const OWNER_ID = 'owner-id';
const DOCUMENT = {
  userId: OWNER_ID,
  owner: { userId: OWNER_ID },
  name: 'Name',
  email: 'name@example.com',
};

// The paths come from the server's own definition, so a new collection is tested automatically.
const serverDatabase = createDatabase(new Firestore());
const COLLECTION_PATHS = [
  ...Object.values(serverDatabase).flatMap((value) => value.path ?? []),
  serverDatabase.getTaps(OWNER_ID).path,
  `users/${OWNER_ID}/cards`,
  'travelcards',
];

const OPERATIONS = {
  get: (collection) => collection.doc(OWNER_ID).get(),
  list: (collection) => collection.where('userId', '==', OWNER_ID).get(),
  create: (collection) => collection.doc('new-id').set(DOCUMENT),
  update: (collection) => collection.doc(OWNER_ID).update({ name: 'New name' }),
  delete: (collection) => collection.doc(OWNER_ID).delete(),
};

let environment;
let clients;

async function isAllowed(operationPromise) {
  try {
    await operationPromise;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

async function listAllowedOperations(callerName, collectionPath) {
  const allowedNames = [];
  for (const [name, runOperation] of Object.entries(OPERATIONS)) {
    if (await isAllowed(runOperation(clients[callerName].collection(collectionPath)))) {
      allowedNames.push(name);
    }
  }
  return allowedNames;
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-alight-rules',
    firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    return Promise.all(
      COLLECTION_PATHS.map((collectionPath) =>
        firestore.collection(collectionPath).doc(OWNER_ID).set(DOCUMENT),
      ),
    );
  });
  clients = {
    'the owner': environment.authenticatedContext(OWNER_ID).firestore(),
    'another user': environment.authenticatedContext('other-id').firestore(),
    'an anonymous caller': environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(['another user', 'an anonymous caller'])('%s', (callerName) => {
  test.each(COLLECTION_PATHS)(
    'cannot get, list, create, update or delete in %s',
    async (collectionPath) => {
      expect(await listAllowedOperations(callerName, collectionPath)).toEqual([]);
    },
  );
});

describe('the owner', () => {
  test.each(COLLECTION_PATHS.filter((collectionPath) => collectionPath !== 'users'))(
    'cannot get, list, create, update or delete in %s',
    async (collectionPath) => {
      expect(await listAllowedOperations('the owner', collectionPath)).toEqual([]);
    },
  );

  test('can only get their profile and update its name', async () => {
    expect(await listAllowedOperations('the owner', 'users')).toEqual(['get', 'update']);
  });

  test('cannot create their profile', async () => {
    expect(
      await isAllowed(clients['another user'].doc('users/other-id').set({ name: 'Name' })),
    ).toBe(false);
  });

  test.each([
    ['a role', 'users', { role: 'operator' }],
    ['a role', 'accounts', { role: 'operator' }],
    ['a role beside a valid name', 'users', { name: 'Other name', role: 'operator' }],
    ['a region', 'users', { region: 'GB' }],
    ['a region', 'accounts', { region: 'GB' }],
    ['a balance', 'users', { balancePence: 9000 }],
    ['a balance', 'ledgers', { balancePence: 9000 }],
    ['a Travelcard', 'ledgers', { travelcards: [{ zones: '1-9', duration: 'annual' }] }],
    ['an e-mail address', 'users', { email: 'other@example.com' }],
    ['an empty name', 'users', { name: '' }],
    ['a name of 101 characters', 'users', { name: 'a'.repeat(101) }],
    ['a name that is not a string', 'users', { name: ['Name'] }],
    ['a deletion of the name', 'users', { name: deleteField() }],
  ])('cannot write %s to %s', async (_, collectionPath, fields) => {
    expect(
      await isAllowed(clients['the owner'].doc(`${collectionPath}/${OWNER_ID}`).update(fields)),
    ).toBe(false);
  });
});
