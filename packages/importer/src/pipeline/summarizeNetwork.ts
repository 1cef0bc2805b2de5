import { existsSync } from 'node:fs';

import type { DatasetName } from '@alight/routing';

import { DATASETS } from '../datasets';
import { DataError } from '../tables';
import { getTablesDirectory, REPOSITORY_DIRECTORY } from './directories';
import type { PipelineOptions } from './PipelineOptions';
import { replaceDirectories } from './replaceDirectories';

/** Reduces the full tables to the built-in tables. */
export async function summarizeNetwork({
  datasets = DATASETS,
  rootDirectory = REPOSITORY_DIRECTORY,
  reportProgress,
}: PipelineOptions = {}): Promise<void> {
  const getFullDirectory = (datasetName: DatasetName) =>
    getTablesDirectory(rootDirectory, 'full', datasetName);

  await replaceDirectories(rootDirectory, async (stageDirectory) => {
    for (const dataset of datasets) {
      const inputDirectory = getFullDirectory(dataset.name);
      if (!existsSync(inputDirectory)) {
        throw new DataError(`${inputDirectory} does not exist; run data:import first`);
      }
      reportProgress?.(`Summarizing ${dataset.name}`);
      const outputDirectory = await stageDirectory(
        getTablesDirectory(rootDirectory, 'built-in', dataset.name),
      );
      await dataset.summarizeTables({ inputDirectory, outputDirectory, getFullDirectory });
    }
  });
}
