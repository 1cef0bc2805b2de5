import { packNetwork } from '@alight/importer';

import { seedTestLogins } from '../../dev/seed';
import { assertEmulatorsCanStart, startEmulators } from './emulators';
import { assertExpoCanStart, startExpoServer } from './expoServer';
import { bundleFunctions } from './functionsBundle';

/** Starts the emulators and Expo on the dev entries, and seeds the test logins. */
export async function startDevServers(emulatorLogTarget: 'terminal' | 'file') {
  await assertEmulatorsCanStart();
  await assertExpoCanStart();

  const { packedDirectory, networkName } = await packNetwork({ reportProgress: console.log });
  const functionsBuild = await bundleFunctions('dev', packedDirectory);
  await Promise.all([startEmulators(emulatorLogTarget), startExpoServer()]);
  return { networkName, functionsBuild, logins: await seedTestLogins() };
}
