// Uses Firestore's REST API, because the Admin SDK does not load under the phone presets.
import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/addresses';
import { callEmulatorApi } from './jsonRequests';

const DATABASES_URL = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases`;

export function mergeDocument(documentPath, fields, databaseId = '(default)') {
  const query = new URLSearchParams(
    Object.keys(fields).map((name) => ['updateMask.fieldPaths', name]),
  );
  // The Firestore emulator treats the token "owner" as the Admin SDK.
  const options = { method: 'PATCH', headers: { Authorization: 'Bearer owner' } };
  return callEmulatorApi(
    `${DATABASES_URL}/${databaseId}/documents/${documentPath}?${query}`,
    { fields },
    options,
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
