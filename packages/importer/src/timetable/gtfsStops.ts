import { z } from 'zod';

import { ColumnError, idColumn, latColumn, lonColumn, textColumn } from '../tables';
import type { GtfsArchive } from './openGtfs';
import type { Stops } from './stopTables';
import type { BusStopRow, PlatformRow, StationRow } from './tables';

const STATION_LOCATION_TYPE = '1';
const STOP_LOCATION_TYPES = ['', '0'];

const stopRowSchema = z.object({
  stop_id: idColumn,
  stop_name: idColumn,
  stop_lat: latColumn,
  stop_lon: lonColumn,
  location_type: z.enum(['', '0', '1', '2', '3', '4']),
  parent_station: textColumn,
  stop_code: textColumn.default(''),
  stop_desc: textColumn.default(''),
  zone_id: textColumn.default(''),
  platform_code: textColumn.default(''),
});

/** A stop with a parent station is a platform, and one without is a bus stop. */
export async function readGtfsStops(gtfs: GtfsArchive): Promise<Stops> {
  // A station's row may follow its platforms' rows, so stations are read in a pass of their own.
  const stations = await readStations(gtfs);
  const stationIds = new Set(stations.map(({ id }) => id));
  const platforms: PlatformRow[] = [];
  const busStops: BusStopRow[] = [];

  await gtfs.forEachRow('stops.txt', stopRowSchema, (row) => {
    if (!STOP_LOCATION_TYPES.includes(row.location_type)) return;
    const { stop_id: id, stop_lat: lat, stop_lon: lon, parent_station: stationId } = row;

    if (stationId === '') {
      const towards = row.stop_desc.replace(/^towards\s+/i, '');
      busStops.push({
        id,
        name: row.stop_name,
        lat,
        lon,
        letter: row.platform_code,
        towards,
        smsCode: row.stop_code,
      });
    } else if (stationIds.has(stationId)) {
      platforms.push({
        id,
        stationId,
        code: row.platform_code,
        description: row.stop_desc,
        crs: row.stop_code,
        lat,
        lon,
      });
    } else {
      throw new ColumnError('parent_station', `"${stationId}" is not a station`);
    }
  });
  return { stations, platforms, busStops };
}

async function readStations(gtfs: GtfsArchive): Promise<StationRow[]> {
  const stations: StationRow[] = [];
  const seenIds = new Set<string>();
  await gtfs.forEachRow('stops.txt', stopRowSchema, (row) => {
    const { stop_id: id, stop_name: name, stop_lat: lat, stop_lon: lon, zone_id: zone } = row;
    if (seenIds.has(id)) throw new ColumnError('stop_id', `duplicate id "${id}"`);
    seenIds.add(id);
    if (row.location_type === STATION_LOCATION_TYPE) stations.push({ id, name, lat, lon, zone });
  });
  return stations;
}
