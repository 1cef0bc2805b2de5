import {
  decodeStationFacilities,
  decodeStationSummaries,
  type StationFacilities,
  type StationSummary,
} from '@alight/core';

import offlineStations from '../../../../data/network/stations/offline-stations.json';

const stations = decodeStationSummaries(offlineStations);
const stationsById = new Map(stations.map((station) => [station.id, station]));

/** In alphabetical order. */
export function listStations(): StationSummary[] {
  return stations;
}

export function findStation(stationId: string): StationSummary | undefined {
  return stationsById.get(stationId);
}

export function getStationFacilities({ id }: StationSummary): StationFacilities {
  return decodeStationFacilities(offlineStations, id);
}
