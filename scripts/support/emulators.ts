import { mkdir, open, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { EMULATOR_PORTS, getFunctionsUrl, PROJECT_ID } from '../../dev/addresses';
import { assertBundleLoads, getBundlePath, getOutputDirectory } from './functionsBundle';
import { CACHE_DIRECTORY } from './paths';
import { assertPortIsFree, getCommandPath } from './prerequisites';
import { startServer } from './processes';

const CONFIG_DIRECTORY = path.join(CACHE_DIRECTORY, 'config');
const LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

export async function assertEmulatorsCanStart(): Promise<void> {
  getCommandPath('firebase', 'Install the Firebase CLI: npm install --global firebase-tools@14');
  getCommandPath('java', 'Install Java 17 or later; the Firestore emulator runs on it.');
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await assertPortIsFree(port, `the ${name} emulator`);
  }
}

/** Starts the emulators on the dev bundle, and points this process and its children at them. */
export async function startEmulators(logTarget: 'terminal' | 'file'): Promise<void> {
  // The CLI keeps running when the functions fail to load.
  await assertBundleLoads(getBundlePath(getOutputDirectory('dev')));
  await writeCliConfig();
  console.log(
    logTarget === 'file'
      ? `Starting the emulators; their log is ${LOG_PATH}`
      : 'Starting the emulators',
  );
  const logFile = await open(LOG_PATH, 'w');
  const output = logTarget === 'file' ? logFile.fd : 'inherit';
  await startServer(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
      '--log-verbosity=QUIET',
      '--non-interactive',
    ],
    [`${getFunctionsUrl().replace('http:', 'http-get:')}/serveTransit/health`],
    {
      stdio: ['ignore', output, output],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: CONFIG_DIRECTORY,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // The JVM's optimizing compiler would take nearly half of the Firestore emulator's CPU time.
        JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      },
    },
  );
  await logFile.close();
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.firestore}`,
  });
}

/** A recent `motd.fetched` stops the CLI from downloading its message of the day. */
async function writeCliConfig(): Promise<void> {
  const storeDirectory = path.join(CONFIG_DIRECTORY, 'configstore');
  const config = { usage: false, motd: { fetched: Date.now() } };
  await mkdir(storeDirectory, { recursive: true });
  await writeFile(path.join(storeDirectory, 'firebase-tools.json'), JSON.stringify(config));
}
