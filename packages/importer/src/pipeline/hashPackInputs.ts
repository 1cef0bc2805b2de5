import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { DatasetName } from '@alight/routing';

import type { Dataset } from '../Dataset';
import { REPOSITORY_DIRECTORY } from './directories';

/** The code outside the importer that shapes each packed file, relative to `packages`. */
const CODE_PATHS: Record<DatasetName, string[]> = {
  timetable: ['routing/src/timetable', 'core/src/lines'],
  stations: ['routing/src/stations', 'core/src/stations', 'core/src/lines'],
  streets: ['routing/src/streets', 'core/src/geo', 'core/src/geography'],
  geography: ['routing/src/streets', 'core/src/geo', 'core/src/geography'],
  places: ['routing/src/places', 'core/src/locations'],
};

/** Hashes the size and modification time of a dataset's tables and of the code that packs them. */
export function hashPackInputs(
  { name, packDependencies = [] }: Dataset,
  getInputDirectory: (datasetName: DatasetName) => string,
): string {
  const tableDirectories = [name, ...packDependencies].map(getInputDirectory);
  const codeDirectories = [`importer/src/${name}`, 'routing/src/packing', ...CODE_PATHS[name]].map(
    (path) => join(REPOSITORY_DIRECTORY, 'packages', path),
  );

  const hash = createHash('sha256');
  for (const directory of [...tableDirectories, ...codeDirectories]) {
    for (const fileName of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      const { size, mtimeMs } = statSync(join(directory, fileName));
      hash.update(`${fileName} ${size} ${mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}
