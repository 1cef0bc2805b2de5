import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { encodePackedData, getPackedFileName, type DatasetName } from '@alight/routing';

import { DATASETS } from '../datasets';
import {
  getPackedDirectory,
  getTablesDirectory,
  REPOSITORY_DIRECTORY,
  type NetworkName,
} from './directories';
import { hashPackInputs } from './hashPackInputs';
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
    const inputHash = hashPackInputs(dataset, getInputDirectory);
    const isUpToDate =
      [packedPath, hashPath].every(existsSync) && readFileSync(hashPath, 'utf8') === inputHash;
    if (isUpToDate) continue;

    reportProgress?.(`Packing ${dataset.name}`);
    const data = await dataset.packTables({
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
