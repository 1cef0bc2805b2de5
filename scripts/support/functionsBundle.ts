import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, stop, type BuildContext } from 'esbuild';

import functionsPackage from '../../apps/functions/package.json';
import { COUNTRY_DATABASE_PATH, ROOT_DIRECTORY } from './paths';
import { runCommand } from './processes';

const ENTRY_POINTS = { production: 'apps/functions/src/index.ts', dev: 'dev/functions/index.ts' };
const RUNTIME_ENV_PATH = path.join(ROOT_DIRECTORY, 'apps/functions/runtime.env');

/** The Functions runtime loads these itself, so they stay outside the bundle. */
const RUNTIME_DEPENDENCIES = {
  'firebase-admin': functionsPackage.dependencies['firebase-admin'],
  'firebase-functions': functionsPackage.dependencies['firebase-functions'],
};
const MANIFEST = { private: true, main: 'index.js', dependencies: RUNTIME_DEPENDENCIES };

type EntryName = keyof typeof ENTRY_POINTS;

export function getOutputDirectory(entryName: EntryName): string {
  return path.join(ROOT_DIRECTORY, 'apps/functions/dist', entryName);
}

export function getBundlePath(outputDirectory: string): string {
  return path.join(outputDirectory, MANIFEST.main);
}

/** Evaluates the bundle in a child process, which prints any error. */
export async function assertBundleLoads(bundlePath: string): Promise<void> {
  await runCommand(process.execPath, [bundlePath]).catch((error: unknown) => {
    throw new Error(`${bundlePath} failed to load`, { cause: error });
  });
}

/**
 * Writes a deployable source directory to `outputDirectory`. The operator's `.env.<projectId>` in
 * it is preserved. The returned context can watch for changes.
 */
export async function bundleFunctions(
  entryName: EntryName,
  packedDirectory: string,
  outputDirectory = getOutputDirectory(entryName),
): Promise<BuildContext> {
  await copyNetwork(packedDirectory, outputDirectory);
  return bundleCode(entryName, outputDirectory);
}

export async function copyNetwork(packedDirectory: string, outputDirectory: string): Promise<void> {
  const networkDirectory = path.join(outputDirectory, 'network');
  await rm(networkDirectory, { recursive: true, force: true });
  await cp(packedDirectory, networkDirectory, { recursive: true });
}

/** `bundleFunctions` without the network. */
export async function bundleCode(
  entryName: EntryName,
  outputDirectory: string,
): Promise<BuildContext> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(MANIFEST, null, 2));
  await cp(RUNTIME_ENV_PATH, path.join(outputDirectory, '.env'));
  await cp(COUNTRY_DATABASE_PATH, path.join(outputDirectory, path.basename(COUNTRY_DATABASE_PATH)));

  const buildContext = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [ENTRY_POINTS[entryName]],
    outfile: getBundlePath(outputDirectory),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(RUNTIME_DEPENDENCIES),
  });
  // esbuild's service process reports a deadlock if its parent exits with a context still open.
  process.once('exit', () => void stop());
  await buildContext.rebuild();
  return buildContext;
}
