import { existsSync } from 'node:fs';
import path from 'node:path';

import { packNetwork } from '@alight/importer';

import { getBuildSettings } from '../apps/mobile/src/buildSettings';
import { assertNoDevCode, checkAppExport } from './support/bundleChecks';
import {
  assertBundleLoads,
  bundleFunctions,
  getBundlePath,
  getOutputDirectory,
} from './support/functionsBundle';
import { ROOT_DIRECTORY } from './support/paths';
import { runCommand, runScript } from './support/processes';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const APP_ENV_PATH = path.join(APP_DIRECTORY, '.env');
const FUNCTIONS_BUNDLE_PATH = getBundlePath(getOutputDirectory('production'));

runScript(async () => {
  // An invalid setting fails the build instead of the app's launch. CI builds with no settings.
  if (existsSync(APP_ENV_PATH)) {
    process.loadEnvFile(APP_ENV_PATH);
    getBuildSettings();
  }

  const { packedDirectory, networkName } = await packNetwork({ reportProgress: console.log });
  await bundleFunctions('production', packedDirectory);
  assertNoDevCode(FUNCTIONS_BUNDLE_PATH);
  await assertBundleLoads(FUNCTIONS_BUNDLE_PATH);
  console.log(`Built the functions with the ${networkName} network`);

  // Without --clear, Metro's cache keeps the previous EXPO_PUBLIC_* values.
  // --source-maps moves the debug information out of the bytecode, as a store build does.
  await runCommand(
    'expo',
    ['export', '--platform=ios', '--platform=android', '--clear', '--source-maps'],
    { cwd: APP_DIRECTORY },
  );
  checkAppExport(path.join(APP_DIRECTORY, 'dist'));
  console.log('Built and checked the iOS and Android bundles');
});
