import { packNetwork } from '@alight/importer';

import { seedTestLogins } from '../dev/seed';
import { getChromiumPath } from './support/chromium';
import { assertEmulatorsCanStart, startEmulators } from './support/emulators';
import { assertExpoCanStart, startExpoServer } from './support/expoServer';
import { bundleFunctions } from './support/functionsBundle';
import { runCommand, runScript } from './support/processes';

runScript(async () => {
  console.log(`Using ${getChromiumPath()}`);
  await assertEmulatorsCanStart();
  await assertExpoCanStart();

  const { packedDirectory } = await packNetwork({ reportProgress: console.log });
  await bundleFunctions('dev', packedDirectory);
  await Promise.all([startEmulators('file'), startExpoServer()]);
  await seedTestLogins();
  await runCommand('playwright', ['test', '--config=test/screens', ...process.argv.slice(2)]);
});
