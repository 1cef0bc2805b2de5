import { buildNameIndex, createStationEntry, NameIndex, type NameEntry } from '@alight/core';
import type { LocationMatch, Stop } from '@alight/routing';

import type { Network } from '../loadNetwork';
import { findSiteLocation } from './findSiteLocation';

/** Below the street or place that the stop is named after. */
const BUS_STOP_IMPORTANCE = 4;

function createBusStopEntry({ name, platformCode, smsCode }: Stop): NameEntry {
  return { name, keywords: `bus stop ${platformCode} ${smsCode}`, importance: BUS_STOP_IMPORTANCE };
}

/** Searches stations by name, and bus stops by name, letter or five-digit code. */
export class SiteSearch {
  private readonly siteIds: string[];
  private readonly nameIndex: NameIndex;

  constructor(private readonly network: Network) {
    const stations = network.stations.listStations();
    const busStops = network.timetable.stops.filter(({ stationId }) => stationId === null);
    this.siteIds = [...stations, ...busStops].map(({ id }) => id);
    this.nameIndex = new NameIndex(
      buildNameIndex([...stations.map(createStationEntry), ...busStops.map(createBusStopEntry)]),
    );
  }

  listMatches(query: string, limit: number): LocationMatch[] {
    return this.nameIndex.listMatches(query, limit).map(({ entryIndex, score }) => ({
      location: findSiteLocation(this.network, this.siteIds[entryIndex]!)!,
      score,
    }));
  }
}
