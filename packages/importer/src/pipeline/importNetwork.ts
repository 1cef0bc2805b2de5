import type { DatasetName } from '@alight/routing';

import { DATASETS } from '../datasets';
import { getTablesDirectory, REPOSITORY_DIRECTORY } from './directories';
import type { PipelineOptions } from './PipelineOptions';
import { replaceDirectories } from './replaceDirectories';

/** Converts the publishers' files in `sourceDirectory` to the full tables. */
export async function importNetwork(
  sourceDirectory: string,
  {
    datasets = DATASETS,
    rootDirectory = REPOSITORY_DIRECTORY,
    reportProgress,
  }: PipelineOptions = {},
): Promise<void> {
  const outputDirectories = new Map<DatasetName, string>();
  const getFullDirectory = (datasetName: DatasetName) =>
    outputDirectories.get(datasetName) ?? getTablesDirectory(rootDirectory, 'full', datasetName);

  await replaceDirectories(rootDirectory, async (stageDirectory) => {
    for (const dataset of datasets) {
      reportProgress?.(`Importing ${dataset.name}`);
      const outputDirectory = await stageDirectory(getFullDirectory(dataset.name));
      await dataset.importSource({ sourceDirectory, outputDirectory, getFullDirectory });
      outputDirectories.set(dataset.name, outputDirectory);
    }
  });
}
