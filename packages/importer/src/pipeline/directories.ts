import { join, resolve } from 'node:path';

import type { DatasetName } from '@alight/routing';

export type NetworkName = 'full' | 'built-in';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../../../..');

const TABLES_PATHS: Record<NetworkName, string> = {
  full: '.data/tables',
  'built-in': 'data/network',
};

export function getTablesDirectory(
  rootDirectory: string,
  networkName: NetworkName,
  datasetName: DatasetName,
): string {
  return join(rootDirectory, TABLES_PATHS[networkName], datasetName);
}

export function getPackedDirectory(rootDirectory: string, networkName: NetworkName): string {
  return join(rootDirectory, '.data/packed', networkName);
}
