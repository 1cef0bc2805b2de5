import { readTable, writeTable } from '../tables';
import {
  busStopsTable,
  platformsTable,
  stationsTable,
  type BusStopRow,
  type PlatformRow,
  type StationRow,
} from './tables';

export interface Stops {
  stations: StationRow[];
  platforms: PlatformRow[];
  busStops: BusStopRow[];
}

export async function readStops(directory: string): Promise<Stops> {
  return {
    stations: await readTable(directory, stationsTable),
    platforms: await readTable(directory, platformsTable),
    busStops: await readTable(directory, busStopsTable),
  };
}

export async function writeStops(directory: string, stops: Stops): Promise<void> {
  await writeTable(directory, stationsTable, stops.stations);
  await writeTable(directory, platformsTable, stops.platforms);
  await writeTable(directory, busStopsTable, stops.busStops);
}
