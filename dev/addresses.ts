import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix makes the emulators refuse to contact any real Firebase project. */
export const PROJECT_ID = 'demo-alight';
export const EXPO_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;

const { auth, firestore, functions } = firebaseConfig.emulators;
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};

export function getFunctionsUrl(hostname = '127.0.0.1'): string {
  return `http://${hostname}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/europe-west2`;
}

export function getAuthUrl(hostname = '127.0.0.1'): string {
  return `http://${hostname}:${EMULATOR_PORTS.auth}`;
}
