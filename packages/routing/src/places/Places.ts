import { NameIndex, type Location } from '@alight/core';

import { Gazetteer, type LocationMatch } from './Gazetteer';
import type { PlacesData } from './placesData';
import { searchPostcodes } from './searchPostcodes';

/** The packed search indexes: every type of location but stations. */
export class Places {
  private readonly gazetteers: Gazetteer[];
  private readonly busStopIndex: NameIndex;

  constructor(private readonly data: PlacesData) {
    this.gazetteers = [new Gazetteer('place', data.places), new Gazetteer('street', data.streets)];
    this.busStopIndex = new NameIndex(data.busStops.nameIndex);
  }

  /** Up to `limit` places and `limit` streets, in no order. */
  listMatches(query: string, limit: number): LocationMatch[] {
    return this.gazetteers.flatMap((gazetteer) => gazetteer.listMatches(query, limit));
  }

  /** By name, letter or five-digit code. */
  listBusStopMatches(query: string, limit: number): { siteId: string; score: number }[] {
    return this.busStopIndex
      .listMatches(query, limit)
      .map(({ entryIndex, score }) => ({ siteId: this.data.busStops.ids[entryIndex]!, score }));
  }

  listPostcodes(query: string, limit: number): Location[] {
    return searchPostcodes(this.data.postcodes, query, limit);
  }
}
