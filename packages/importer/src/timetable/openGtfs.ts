import { join } from 'node:path';

import { Open } from 'unzipper';
import type { z } from 'zod';

import { DataError, forEachCsvRow } from '../tables';

export interface GtfsArchive {
  hasFile(fileName: string): boolean;
  forEachRow<Row>(
    fileName: string,
    rowSchema: z.ZodType<Row>,
    handleRow: (row: Row) => void,
  ): Promise<void>;
}

export async function openGtfs(sourceDirectory: string): Promise<GtfsArchive> {
  const archivePath = join(sourceDirectory, 'gtfs/london.zip');
  const { files } = await Open.file(archivePath).catch((error: Error) => {
    throw new DataError(`${archivePath}: cannot be read as a zip archive (${error.message})`);
  });
  const findEntry = (fileName: string) => files.find(({ path }) => path === fileName);

  return {
    hasFile: (fileName) => findEntry(fileName) !== undefined,
    async forEachRow(fileName, rowSchema, handleRow) {
      const entry = findEntry(fileName);
      if (!entry)
        throw new DataError(`${archivePath}: ${fileName} is missing from the archive's root`);
      await forEachCsvRow(entry.stream(), `${archivePath}/${fileName}`, rowSchema, handleRow);
    },
  };
}
