import {
  buildNameIndex,
  createStationEntry,
  MAX_SEARCH_RESULT_COUNT,
  NameIndex,
  type Location,
} from '@alight/core';

import type { Network } from '../loadNetwork';
import { findSiteLocation } from './findSiteLocation';

/** The parts of a typed address that no entry has: a house number, the city and the country. */
const ADDRESS_EXTRAS_PATTERN = /^\s*\d+[a-z]?(-\d+)?\b|([\s,]+(london|uk))+\s*$/gi;

/** Ranks every type of location in one list. */
export class LocationSearch {
  private readonly stationIds: string[];
  private readonly stationIndex: NameIndex;

  constructor(private readonly network: Network) {
    const stations = network.stations.listStations();
    this.stationIds = stations.map(({ id }) => id);
    this.stationIndex = new NameIndex(buildNameIndex(stations.map(createStationEntry)));
  }

  /** Best match first. */
  listLocations(query: string): Location[] {
    const postcodes = this.network.places.listPostcodes(query, MAX_SEARCH_RESULT_COUNT);
    const locations = [...postcodes, ...this.listByName(query)].slice(0, MAX_SEARCH_RESULT_COUNT);
    return locations.length > 0
      ? locations
      : this.listByName(query.replace(ADDRESS_EXTRAS_PATTERN, ''));
  }

  private listByName(query: string): Location[] {
    const { places } = this.network;
    const stationMatches = this.stationIndex
      .listMatches(query, MAX_SEARCH_RESULT_COUNT)
      .map(({ entryIndex, score }) => ({ siteId: this.stationIds[entryIndex]!, score }));
    return [...stationMatches, ...places.listMatches(query, MAX_SEARCH_RESULT_COUNT)]
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_SEARCH_RESULT_COUNT)
      .map((match) =>
        'location' in match ? match.location : findSiteLocation(this.network, match.siteId)!,
      );
  }
}
