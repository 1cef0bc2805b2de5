import type { Coordinates, NameIndexData } from '@alight/core';

import { buildTextColumn, type TextColumn } from './textColumn';

/** Parallel columns, by entry index. */
export interface NamedPoints {
  count: number;
  names: TextColumn;
  lats: Float32Array;
  lons: Float32Array;
}

/** Places, then streets. */
export interface GazetteerData extends NamedPoints {
  placeCount: number;
  /** The distinct descriptions; `descriptionIndexes` refers to them by entry index. */
  descriptions: string[];
  descriptionIndexes: Uint16Array;
}

export interface PlacesData {
  /** Its entries are the gazetteer's, then the bus stops. */
  nameIndex: NameIndexData;
  gazetteer: GazetteerData;
  /** The timetable has the rest of each stop. */
  busStopIds: string[];
  /** Districts ("SW1A"), sectors ("SW1A 1") and units ("SW1A 1AA"), sorted. */
  postcodes: NamedPoints;
}

export function buildNamedPoints(rows: (Coordinates & { name: string })[]): NamedPoints {
  return {
    count: rows.length,
    names: buildTextColumn(rows.map(({ name }) => name)),
    lats: Float32Array.from(rows, ({ lat }) => lat),
    lons: Float32Array.from(rows, ({ lon }) => lon),
  };
}

/** Rounds away the digits that the conversion from 32 bits adds. */
export function getPointCoordinates({ lats, lons }: NamedPoints, index: number): Coordinates {
  return { lat: Number(lats[index]!.toFixed(5)), lon: Number(lons[index]!.toFixed(5)) };
}
