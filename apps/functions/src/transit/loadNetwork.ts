import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  decodePackedData,
  getPackedFileName,
  loadGeographyLayers,
  Places,
  StationNetwork,
  StreetNetwork,
  Timetable,
  TransitRouter,
  type DatasetName,
  type GeographyLayers,
} from '@alight/routing';

/** Each dataset is read from its packed file on first access. */
export interface Network {
  readonly timetable: Timetable;
  readonly stations: StationNetwork;
  readonly streets: StreetNetwork;
  readonly geography: GeographyLayers;
  readonly places: Places;
  readonly router: TransitRouter;
}

export function loadNetwork(packedDirectory: string): Network {
  const readDataset = <T>(datasetName: DatasetName) =>
    decodePackedData<T>(readFileSync(join(packedDirectory, getPackedFileName(datasetName))));
  const loaded: { -readonly [Name in keyof Network]?: Network[Name] } = {};

  return {
    get timetable() {
      return (loaded.timetable ??= new Timetable(readDataset('timetable')));
    },
    get stations() {
      return (loaded.stations ??= new StationNetwork(readDataset('stations')));
    },
    get streets() {
      return (loaded.streets ??= new StreetNetwork(readDataset('streets')));
    },
    get geography() {
      return (loaded.geography ??= loadGeographyLayers(readDataset('geography')));
    },
    get places() {
      return (loaded.places ??= new Places(readDataset('places')));
    },
    get router() {
      return (loaded.router ??= new TransitRouter(this.timetable, this.stations, this.streets));
    },
  };
}
