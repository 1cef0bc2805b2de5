// Uses Firestore's REST API, because the Admin SDK does not load under the phone presets.
import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/addresses';
import { callEmulatorApi } from './jsonRequests';

const DATABASES_URL = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases`;
/** The Firestore emulator treats the token "owner" as the Admin SDK. */
const ADMIN_HEADERS = { Authorization: 'Bearer owner' };

/** Returns the fields of each document of `collectionId` whose `fieldPath` equals `stringValue`. */
export async function queryDocuments(collectionId, fieldPath, stringValue) {
  const fieldFilter = { field: { fieldPath }, op: 'EQUAL', value: { stringValue } };
  const results = await callEmulatorApi(
    `${DATABASES_URL}/(default)/documents:runQuery`,
    { structuredQuery: { from: [{ collectionId }], where: { fieldFilter } } },
    { headers: ADMIN_HEADERS },
  );
  return results.flatMap(({ document }) => document?.fields ?? []);
}

export function mergeDocument(documentPath, fields, databaseId = '(default)') {
  const query = new URLSearchParams(
    Object.keys(fields).map((name) => ['updateMask.fieldPaths', name]),
  );
  return callEmulatorApi(
    `${DATABASES_URL}/${databaseId}/documents/${documentPath}?${query}`,
    { fields },
    { method: 'PATCH', headers: ADMIN_HEADERS },
  );
}

/** Gives a pending payment the state that a gateway timeout leaves. */
export function revertPaymentToCreated({ id }) {
  return mergeDocument(`payments/${id}`, {
    state: { stringValue: 'created' },
    providerRef: { nullValue: null },
    redirectUrl: { nullValue: null },
  });
}
