import type { Dataset } from '../Dataset';
import { DATASETS } from '../datasets';
import { DataError } from '../tables';

/** `only` is the value of `--only`: dataset names, separated by commas. */
export function selectDatasets(only: string | undefined): Dataset[] {
  if (only === undefined) return DATASETS;

  const knownNames: string[] = DATASETS.map(({ name }) => name);
  const selectedNames = only.split(',').map((name) => name.trim());
  const unknownName = selectedNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new DataError(
      `--only must list some of ${knownNames.join(', ')}, received "${unknownName}"`,
    );
  }
  return DATASETS.filter(({ name }) => selectedNames.includes(name));
}
