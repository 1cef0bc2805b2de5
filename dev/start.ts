import { packNetwork } from '@alight/importer';
import { lanNetwork } from 'lan-network';
import qrCode from 'qrcode-terminal';

import { assertEmulatorsCanStart, startEmulators } from '../scripts/support/emulators';
import { assertExpoCanStart, startExpoServer } from '../scripts/support/expoServer';
import { bundleFunctions } from '../scripts/support/functionsBundle';
import { runScript } from '../scripts/support/processes';
import { EXPO_PORT, getFunctionsUrl, PREVIEW_URL } from './addresses';
import { seedTestLogins } from './seed';

runScript(async () => {
  await assertEmulatorsCanStart();
  await assertExpoCanStart();

  const { packedDirectory, networkName } = await packNetwork({ reportProgress: console.log });
  const functionsBuild = await bundleFunctions('dev', packedDirectory);
  await functionsBuild.watch();
  const { address: lanAddress } = await lanNetwork();
  // The dev checkout page must have an address that a phone can open.
  process.env.DEV_HOSTNAME = lanAddress;
  await Promise.all([startEmulators('terminal'), startExpoServer()]);
  const logins = await seedTestLogins();

  const expoGoUrl = `exp://${lanAddress}:${EXPO_PORT}`;
  qrCode.generate(expoGoUrl, { small: true });
  console.log(`Alight is running on the ${networkName} network. Ctrl-C stops it.\n`);
  console.log(`  Phone (Expo Go)  ${expoGoUrl}`);
  console.log(`  Browser preview  ${PREVIEW_URL}`);
  console.log(`  Functions        ${getFunctionsUrl()}\n`);
  console.log('Test logins');
  for (const { email, password, description } of logins) {
    console.log(`  ${email}  ${password}  (${description})`);
  }

  // A signal, or the exit of a server, ends the script.
  await new Promise(() => {});
});
