import { projectLatLon, type LatLon } from '@alight/core';

import { buildPolylinesData, Polylines, type PolylinesData } from './Polylines';

export const WAY_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'street',
  'service',
  'cycleway',
  'path',
  'footway',
  'steps',
] as const;
export type WayClass = (typeof WAY_CLASSES)[number];

/** `forward` is one-way in the order of the way's points. */
export const CYCLE_ACCESS_VALUES = ['none', 'push', 'forward', 'both'] as const;
export type CycleAccess = (typeof CYCLE_ACCESS_VALUES)[number];

/** A `track` is protected from traffic; a `lane` is painted or shared with buses. */
export const CYCLE_FACILITIES = ['lane', 'track'] as const;
export type CycleFacility = (typeof CYCLE_FACILITIES)[number];

export interface WayAttributes {
  wayClass: WayClass;
  isWalkable: boolean;
  cycleAccess: CycleAccess;
  cycleFacility: CycleFacility | null;
  isSignedRoute: boolean;
  isTunnel: boolean;
}

/** Ways connect wherever they have a point in common. */
export interface Way extends WayAttributes {
  /** Empty if the way has no name. */
  name: string;
  path: LatLon[];
}

export function isMainRoad({ wayClass }: WayAttributes): boolean {
  return WAY_CLASSES.indexOf(wayClass) <= WAY_CLASSES.indexOf('secondary');
}

export function isTrafficFree({ wayClass }: WayAttributes): boolean {
  return WAY_CLASSES.indexOf(wayClass) >= WAY_CLASSES.indexOf('cycleway');
}

/** A column with few distinct values: row `i` is `values[indexes[i]]`. */
interface DictionaryColumn<T> {
  values: T[];
  indexes: Uint32Array;
}

export interface WaysData {
  polylines: PolylinesData;
  names: DictionaryColumn<string>;
  attributes: DictionaryColumn<WayAttributes>;
}

export function buildWaysData(ways: Way[]): WaysData {
  const rows = ways.map(({ name, path, ...attributes }) => ({ name, path, attributes }));
  return {
    polylines: buildPolylinesData(rows.map(({ path }) => path.map(projectLatLon))),
    names: buildDictionaryColumn(rows.map(({ name }) => name)),
    attributes: buildDictionaryColumn(rows.map(({ attributes }) => attributes)),
  };
}

function buildDictionaryColumn<T>(rows: T[]): DictionaryColumn<T> {
  const values: T[] = [];
  const indexesByKey = new Map<string, number>();
  const indexes = Uint32Array.from(rows, (row) => {
    const key = JSON.stringify(row);
    if (!indexesByKey.has(key)) indexesByKey.set(key, values.push(row) - 1);
    return indexesByKey.get(key)!;
  });
  return { values, indexes };
}

/** The geometry and tags that the walking graph and the cycling graph share. */
export class Ways {
  readonly count: number;
  readonly polylines: Polylines;

  constructor(private readonly data: WaysData) {
    this.count = data.names.indexes.length;
    this.polylines = new Polylines(data.polylines);
  }

  getName(wayIndex: number): string {
    return this.data.names.values[this.data.names.indexes[wayIndex]!]!;
  }

  getAttributes(wayIndex: number): WayAttributes {
    return this.data.attributes.values[this.data.attributes.indexes[wayIndex]!]!;
  }
}
