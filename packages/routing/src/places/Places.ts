import { createNamedLocation, NameIndex, type Location } from '@alight/core';

import { getPointCoordinates, type PlacesData } from './placesData';
import { searchPostcodes } from './searchPostcodes';
import { getText } from './textColumn';

type PlaceMatch = { score: number } & ({ location: Location } | { siteId: string });

/** The packed search index: every type of location but stations. */
export class Places {
  private readonly nameIndex: NameIndex;

  constructor(private readonly data: PlacesData) {
    this.nameIndex = new NameIndex(data.nameIndex);
  }

  /** Places, streets and bus stops, highest score first. */
  listMatches(query: string, limit: number): PlaceMatch[] {
    const { gazetteer, busStopIds } = this.data;
    return this.nameIndex.listMatches(query, limit).map(({ entryIndex, score }) => {
      const busStopIndex = entryIndex - gazetteer.count;
      return busStopIndex >= 0
        ? { score, siteId: busStopIds[busStopIndex]! }
        : { score, location: this.getLocation(entryIndex) };
    });
  }

  listPostcodes(query: string, limit: number): Location[] {
    return searchPostcodes(this.data.postcodes, query, limit);
  }

  private getLocation(entryIndex: number): Location {
    const { gazetteer } = this.data;
    return createNamedLocation({
      type: entryIndex < gazetteer.placeCount ? 'place' : 'street',
      name: getText(gazetteer.names, entryIndex),
      description: gazetteer.descriptions[gazetteer.descriptionIndexes[entryIndex]!]!,
      ...getPointCoordinates(gazetteer, entryIndex),
    });
  }
}
