import { PATH_TYPES, toiletFeatureSchema } from '@alight/routing';
import { z } from 'zod';

import {
  booleanColumn,
  createListColumn,
  createNullableColumn,
  defineTable,
  idColumn,
  integerColumn,
  numberColumn,
  textColumn,
  weekdaysColumn,
  type RowOf,
} from '../tables';

export const facilitiesTable = defineTable('facilities.csv', {
  stationId: idColumn,
  lineIds: createListColumn(idColumn),
  naptanIds: createListColumn(idColumn),
  hubId: createNullableColumn(idColumn),
  fareLinkIds: createListColumn(idColumn),
  hasTopology: booleanColumn,
  /** National Rail's step-free category. */
  category: createNullableColumn(z.string().pipe(z.enum(['A', 'B', 'C']))),
  /** The longest step-free change of platform, where it is published. */
  stepFreeChangeMeters: createNullableColumn(integerColumn),
  wifi: booleanColumn,
  toilets: booleanColumn,
  toiletFeatures: createListColumn(z.string().pipe(toiletFeatureSchema)),
});
export type FacilitiesRow = RowOf<typeof facilitiesTable>;

export const NO_CHANGE_TIME = -1;

/** A station's rows are its platform nodes, numbered from 1 in file order. */
export const platformNodesTable = defineTable('platform-nodes.csv', {
  stationId: idColumn,
  stopId: idColumn,
  number: textColumn,
  direction: textColumn,
  isAccessKnown: booleanColumn,
  /** To each platform node of the station; `NO_CHANGE_TIME` where the timetable has none. */
  changesMin: createListColumn(numberColumn),
});
export type PlatformNodeRow = RowOf<typeof platformNodesTable>;

export const boardingTable = defineTable('boarding.csv', {
  stationId: idColumn,
  node: integerColumn,
  lineIds: createListColumn(idColumn),
  gapMm: createNullableColumn(integerColumn),
  stepMm: createNullableColumn(integerColumn),
  hasLevelAccessPoint: booleanColumn,
  hasManualRamp: booleanColumn,
  hasStaffHelp: booleanColumn,
  levelAccessLocation: createNullableColumn(textColumn),
  notes: createListColumn(textColumn),
});
export type BoardingRow = RowOf<typeof boardingTable>;

export const liftsTable = defineTable('lifts.csv', {
  stationId: idColumn,
  id: idColumn,
  name: idColumn,
  notes: createListColumn(textColumn),
});
export type LiftRow = RowOf<typeof liftsTable>;

/** Node 0 is the street. */
export const pathsTable = defineTable('paths.csv', {
  stationId: idColumn,
  fromNode: integerColumn,
  toNode: integerColumn,
  type: z.enum(PATH_TYPES),
  durationSeconds: integerColumn,
  isTwoWay: booleanColumn,
  liftId: createNullableColumn(idColumn),
});
export type PathRow = RowOf<typeof pathsTable>;

export const indoorLinksTable = defineTable('indoor-links.csv', {
  fromStopId: idColumn,
  toStopId: idColumn,
  durationSeconds: integerColumn,
});

export const busynessTable = defineTable('busyness.csv', {
  stationId: idColumn,
  weekdays: weekdaysColumn,
  /** Percent of baseline for each hour from 00:00. */
  percents: createListColumn(integerColumn),
});
export type BusynessRow = RowOf<typeof busynessTable>;
