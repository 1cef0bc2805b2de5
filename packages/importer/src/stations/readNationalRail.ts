import { join } from 'node:path';

import { z } from 'zod';

import { booleanColumn, createNullableColumn, idColumn, readCsvFile, textColumn } from '../tables';

const facilityColumn = createNullableColumn(booleanColumn);

const stationSchema = z.object({
  crs: idColumn,
  /** B1, B2 and B3 are all read as B. */
  step_free_category: createNullableColumn(
    textColumn.transform((cell) => cell.charAt(0)).pipe(z.enum(['A', 'B', 'C'])),
  ),
  boarding_ramp: facilityColumn,
  staff_help: facilityColumn,
  toilets: facilityColumn,
  accessible_toilets: facilityColumn,
  baby_changing: facilityColumn,
  wifi: facilityColumn,
});

const mappingSchema = z.object({ tfl_station_id: idColumn, crs: idColumn });

export type NationalRailStation = z.infer<typeof stationSchema> & { naptanIds: string[] };

/** Keyed by CRS code. */
export async function readNationalRail(
  sourceDirectory: string,
): Promise<Map<string, NationalRailStation>> {
  const directory = join(sourceDirectory, 'national-rail');
  const stations = await readCsvFile(join(directory, 'stations.csv'), stationSchema);
  const mappings = await readCsvFile(join(directory, 'tfl-station-id-mapping.csv'), mappingSchema);

  return new Map(
    stations.map((station) => {
      const naptanIds = mappings
        .filter(({ crs }) => crs === station.crs)
        .map((row) => row.tfl_station_id);
      return [station.crs, { ...station, naptanIds }];
    }),
  );
}
