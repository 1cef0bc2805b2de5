import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { encodePackedData, getPackedFileName, type DatasetName } from '@alight/routing';

import type { Dataset } from '../Dataset';
import { DATASETS } from '../datasets';
import {
  getPackedDirectory,
  getTablesDirectory,
  REPOSITORY_DIRECTORY,
  type NetworkName,
} from './directories';
import type { PipelineOptions } from './PipelineOptions';

export interface PackOptions extends PipelineOptions {
  /** Packs the built-in network even if the full tables exist. */
  useBuiltIn?: boolean;
}

export interface PackResult {
  packedDirectory: string;
  networkName: NetworkName;
}

/** Packs the full tables if every dataset has them, else the built-in ones. */
export async function packNetwork({
  useBuiltIn = false,
  datasets = DATASETS,
  rootDirectory = REPOSITORY_DIRECTORY,
  reportProgress,
}: PackOptions = {}): Promise<PackResult> {
  const hasFullTables = datasets.every(({ name }) =>
    existsSync(getTablesDirectory(rootDirectory, 'full', name)),
  );
  const networkName = hasFullTables && !useBuiltIn ? 'full' : 'built-in';
  const getInputDirectory = (datasetName: DatasetName) =>
    getTablesDirectory(rootDirectory, networkName, datasetName);
  const packedDirectory = getPackedDirectory(rootDirectory, networkName);
  await mkdir(packedDirectory, { recursive: true });

  for (const dataset of datasets) {
    const packedPath = join(packedDirectory, getPackedFileName(dataset.name));
    const hashPath = join(packedDirectory, `${dataset.name}.hash`);
    const inputHash = hashInputs(dataset, getInputDirectory);
    const isUpToDate =
      [packedPath, hashPath].every(existsSync) && readFileSync(hashPath, 'utf8') === inputHash;
    if (isUpToDate) continue;

    reportProgress?.(`Packing ${dataset.name}`);
    const data = await dataset.pack({
      inputDirectory: getInputDirectory(dataset.name),
      getInputDirectory,
      isApproximate: networkName === 'built-in',
    });
    // A running server loads datasets lazily, and must never read a partly written file.
    const temporaryPath = `${packedPath}.${process.pid}.tmp`;
    await writeFile(temporaryPath, encodePackedData(data));
    await rename(temporaryPath, packedPath);
    await writeFile(hashPath, inputHash);
  }
  return { packedDirectory, networkName };
}

/** Hashes the size and modification time of a dataset's tables and of the code that packs them. */
function hashInputs(
  { name, packDependencies = [] }: Dataset,
  getInputDirectory: (datasetName: DatasetName) => string,
): string {
  const codeDirectories = [`importer/src/${name}`, `routing/src/${name}`, 'routing/src/packing']
    .map((path) => join(REPOSITORY_DIRECTORY, 'packages', path))
    .filter(existsSync);

  const hash = createHash('sha256');
  for (const directory of [
    ...[name, ...packDependencies].map(getInputDirectory),
    ...codeDirectories,
  ]) {
    for (const fileName of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      const { size, mtimeMs } = statSync(join(directory, fileName));
      hash.update(`${fileName} ${size} ${mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}
