import { createNamedLocation, NameIndex, type Location } from '@alight/core';

import { getPointCoordinates, type GazetteerData } from './placesData';

export interface LocationMatch {
  location: Location;
  score: number;
}

/** Searches places or streets by name. */
export class Gazetteer {
  private readonly nameIndex: NameIndex;

  constructor(
    private readonly type: 'place' | 'street',
    private readonly data: GazetteerData,
  ) {
    this.nameIndex = new NameIndex(data.nameIndex);
  }

  listMatches(query: string, limit: number): LocationMatch[] {
    const { names, descriptions, descriptionIndexes } = this.data;
    return this.nameIndex.listMatches(query, limit).map(({ entryIndex, score }) => ({
      score,
      location: createNamedLocation({
        type: this.type,
        name: names[entryIndex]!,
        description: descriptions[descriptionIndexes[entryIndex]!]!,
        ...getPointCoordinates(this.data, entryIndex),
      }),
    }));
  }
}
