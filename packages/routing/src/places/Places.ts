import type { Location } from '@alight/core';

import { Gazetteer, type LocationMatch } from './Gazetteer';
import type { PlacesData } from './placesData';
import { searchPostcodes } from './searchPostcodes';

/** Every searchable location that is not a station or a bus stop. */
export class Places {
  private readonly gazetteers: Gazetteer[];

  constructor(private readonly data: PlacesData) {
    this.gazetteers = [new Gazetteer('place', data.places), new Gazetteer('street', data.streets)];
  }

  /** Up to `limit` places and `limit` streets, in no order. */
  listMatches(query: string, limit: number): LocationMatch[] {
    return this.gazetteers.flatMap((gazetteer) => gazetteer.listMatches(query, limit));
  }

  listPostcodes(query: string, limit: number): Location[] {
    return searchPostcodes(this.data.postcodes, query, limit);
  }
}
