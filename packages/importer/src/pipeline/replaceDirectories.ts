import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Returns an empty directory that will replace `targetDirectory`. */
type StageDirectory = (targetDirectory: string) => Promise<string>;

/**
 * Replaces the staged targets only once `writeOutput` has succeeded, so that a failure in one
 * dataset cannot leave the network with a mix of old and new tables.
 */
export async function replaceDirectories(
  rootDirectory: string,
  writeOutput: (stageDirectory: StageDirectory) => Promise<void>,
): Promise<void> {
  // `rename` needs the staging directory to be on the same file system as its target.
  await mkdir(join(rootDirectory, '.data'), { recursive: true });
  const stagingRoot = await mkdtemp(join(rootDirectory, '.data/staging-'));
  const stagedByTarget = new Map<string, string>();

  try {
    await writeOutput(async (targetDirectory) => {
      const stagedDirectory = join(stagingRoot, String(stagedByTarget.size));
      await mkdir(stagedDirectory);
      stagedByTarget.set(targetDirectory, stagedDirectory);
      return stagedDirectory;
    });
    for (const [targetDirectory, stagedDirectory] of stagedByTarget) {
      await rm(targetDirectory, { recursive: true, force: true });
      await mkdir(dirname(targetDirectory), { recursive: true });
      await rename(stagedDirectory, targetDirectory);
    }
  } finally {
    await rm(stagingRoot, { recursive: true });
  }
}
