import {
  booleanColumn,
  createListColumn,
  defineTable,
  idColumn,
  integerColumn,
  latColumn,
  lonColumn,
  numberColumn,
  textColumn,
  weekdaysColumn,
  type RowOf,
} from '../tables';
import { serviceTimeColumn } from './serviceTime';

export const stationsTable = defineTable('stations.csv', {
  id: idColumn,
  name: idColumn,
  lat: latColumn,
  lon: lonColumn,
  /** `1`, `2/3`, `tram` or empty. */
  zone: textColumn,
});
export type StationRow = RowOf<typeof stationsTable>;

export const platformsTable = defineTable('platforms.csv', {
  id: idColumn,
  stationId: idColumn,
  code: textColumn,
  description: textColumn,
  crs: textColumn,
  lat: latColumn,
  lon: lonColumn,
});
export type PlatformRow = RowOf<typeof platformsTable>;

export const busStopsTable = defineTable('bus-stops.csv', {
  id: idColumn,
  name: idColumn,
  lat: latColumn,
  lon: lonColumn,
  letter: textColumn,
  /** Without the word "Towards". */
  towards: textColumn,
  smsCode: textColumn,
});
export type BusStopRow = RowOf<typeof busStopsTable>;

/** A position is an index into `stopIds`. */
export const patternsTable = defineTable('patterns.csv', {
  id: integerColumn,
  lineId: idColumn,
  directionId: integerColumn,
  headsign: textColumn,
  stopIds: createListColumn(idColumn),
  noBoardingPositions: createListColumn(integerColumn),
  noAlightingPositions: createListColumn(integerColumn),
  /** The train leaves the network's area, so its last call is a departure too. */
  continuesOnward: booleanColumn,
});
export type PatternRow = RowOf<typeof patternsTable>;

/** A pattern's rows are its run-time profiles, numbered from 0 in file order. */
export const runTimesTable = defineTable('run-times.csv', {
  patternId: integerColumn,
  /** From each stop to the next. */
  ridesMin: createListColumn(numberColumn),
  /** At each stop after the first. Trailing zeros are omitted. */
  dwellsMin: createListColumn(numberColumn),
});
export type RunTimeRow = RowOf<typeof runTimesTable>;

/** The lists are parallel, with one item for each time band. An exact trip is a band of one. */
export const servicesTable = defineTable('services.csv', {
  patternId: integerColumn,
  weekdays: weekdaysColumn,
  firstDepartures: createListColumn(serviceTimeColumn),
  headwaysMin: createListColumn(numberColumn),
  tripCounts: createListColumn(integerColumn),
  profileIndexes: createListColumn(integerColumn),
});
export type ServiceRow = RowOf<typeof servicesTable>;
