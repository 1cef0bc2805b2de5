import { assertEmulatorsCanStart, startEmulators } from './support/emulators';
import { bundleCode, copyNetwork, getOutputDirectory } from './support/functionsBundle';
import { BUILT_IN_PACKED_DIRECTORY } from './support/paths';
import { runCommand, runScript } from './support/processes';

/** The coverage thresholds need every test, and a worker's heap grows with each app test file. */
const WHOLE_SUITE_ARGUMENTS = ['--coverage', '--workerIdleMemoryLimit=900MB'];

runScript(async () => {
  await assertEmulatorsCanStart();
  const outputDirectory = getOutputDirectory('dev');
  await bundleCode('dev', outputDirectory);
  // The functions read the network on first use, so they can start while it is packed.
  await Promise.all([
    runCommand('npm', ['run', '--silent', 'data:pack', '--', '--built-in']),
    startEmulators('file'),
  ]);
  await copyNetwork(BUILT_IN_PACKED_DIRECTORY, outputDirectory);

  // Babel and React allocate mostly short-lived objects, which a larger young generation frees.
  process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
  const jestArguments = process.argv.slice(2);
  await runCommand('jest', jestArguments.length > 0 ? jestArguments : WHOLE_SUITE_ARGUMENTS);
});
