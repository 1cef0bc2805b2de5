import { lanNetwork } from 'lan-network';
import qrCode from 'qrcode-terminal';

import { startDevServers } from '../scripts/support/devServers';
import { runScript } from '../scripts/support/processes';
import { EXPO_PORT, getFunctionsUrl, PREVIEW_URL } from './addresses';

runScript(async () => {
  const { address: lanAddress } = await lanNetwork({ noDhcp: true });
  // The dev checkout page must have an address that a phone can open.
  process.env.DEV_HOSTNAME = lanAddress;
  const { networkName, functionsBuild, logins } = await startDevServers('terminal');
  await functionsBuild.watch();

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
