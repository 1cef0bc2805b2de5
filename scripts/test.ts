import { packNetwork } from '@alight/importer';

import { assertEmulatorsCanStart, startEmulators } from './support/emulators';
import { bundleFunctions } from './support/functionsBundle';
import { runCommand, runScript } from './support/processes';

runScript(async () => {
  await assertEmulatorsCanStart();
  const { packedDirectory } = await packNetwork({ useBuiltIn: true, reportProgress: console.log });
  await bundleFunctions('dev', packedDirectory);
  await startEmulators('file');

  // The coverage thresholds hold only for the whole suite.
  const jestArguments = process.argv.slice(2);
  await runCommand('jest', jestArguments.length > 0 ? jestArguments : ['--coverage']);
});
