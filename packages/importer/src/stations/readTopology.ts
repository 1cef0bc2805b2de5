import { join } from 'node:path';

import { isRailLine, NATIONAL_RAIL_LINE_ID } from '@alight/routing';
import { z } from 'zod';

import {
  booleanColumn,
  createNullableColumn,
  DataError,
  idColumn,
  integerColumn,
  latColumn,
  lonColumn,
  readCsvFile,
  textColumn,
} from '../tables';

const flagColumn = createNullableColumn(booleanColumn).transform((value) => value ?? false);
const measurementColumn = createNullableColumn(integerColumn);
const areaListColumn = textColumn.transform((cell) =>
  cell
    .split('|')
    .map((id) => id.trim())
    .filter(Boolean),
);

const stationSchema = z.object({
  UniqueId: idColumn,
  HubNaptanCode: textColumn,
  Wifi: flagColumn,
  OutsideStationUniqueId: idColumn,
});

const platformSchema = z.object({
  UniqueId: idColumn,
  StationUniqueId: idColumn,
  PlatformNumber: textColumn,
  CardinalDirection: textColumn,
  PlatformNaptanCode: textColumn,
  IsCustomerFacing: flagColumn,
  AccessibleEntranceName: textColumn,
  HasStepFreeRouteInformation: flagColumn,
});

const serviceSchema = z.object({
  PlatformUniqueId: idColumn,
  StopAreaNaptanCode: idColumn,
  Line: idColumn.refine(
    (id) => isRailLine(id) || id === NATIONAL_RAIL_LINE_ID,
    'expected a line id',
  ),
  MaxGap: measurementColumn,
  AverageGap: measurementColumn,
  MaxStep: measurementColumn,
  AverageStep: measurementColumn,
  DesignatedLevelAccessPoint: flagColumn,
  LocationOfLevelAccess: textColumn,
  LevelAccessByManualRamp: flagColumn,
  AdditionalAccessibilityInformation: textColumn,
});

const liftSchema = z.object({
  StationUniqueId: idColumn,
  LiftUniqueId: idColumn,
  FriendlyName: idColumn,
  FromAreas: areaListColumn,
  IntermediateAreas: areaListColumn,
  IntermediateAreas2: areaListColumn,
  ToAreas: areaListColumn,
  LimitedCapacityLift: flagColumn,
  LiftNotes: textColumn,
});

const pointSchema = z.object({
  UniqueId: idColumn,
  StationUniqueId: idColumn,
  AreaName: textColumn,
  Level: integerColumn,
  Lat: latColumn,
  Lon: lonColumn,
});

const pathSchema = z.object({ From: idColumn, To: idColumn });

const toiletSchema = z.object({
  StationUniqueId: idColumn,
  Type: textColumn,
  IsAccessible: flagColumn,
  HasBabyChanging: flagColumn,
  IsInsideGateLine: flagColumn,
  IsFeeCharged: flagColumn,
  RadarKey: flagColumn,
});

const interchangeSchema = z.object({
  FromPlatformUniqueId: idColumn,
  DistanceInMetres: integerColumn,
});

export type TopologyService = z.infer<typeof serviceSchema>;
export type TopologyPlatform = z.infer<typeof platformSchema> & { services: TopologyService[] };
export type TopologyLift = z.infer<typeof liftSchema>;
export type TopologyPoint = z.infer<typeof pointSchema>;
export type TopologyToilet = z.infer<typeof toiletSchema>;

export interface StationTopology extends z.infer<typeof stationSchema> {
  platforms: TopologyPlatform[];
  points: TopologyPoint[];
  /** Same-level paths and ramps, each in one direction. */
  levelPaths: z.infer<typeof pathSchema>[];
  lifts: TopologyLift[];
  toilets: TopologyToilet[];
  stepFreeChangesMeters: number[];
}

function createReferenceColumn(rows: { UniqueId: string }[], fileName: string) {
  const ids = new Set(rows.map(({ UniqueId }) => UniqueId));
  return idColumn.refine((id) => ids.has(id), `expected a UniqueId of ${fileName}`);
}

/** Reads TfL's step-free station topology, keyed by station id. */
export async function readTopology(sourceDirectory: string): Promise<Map<string, StationTopology>> {
  async function readRows<Row>(fileName: string, schema: z.ZodType<Row>): Promise<Row[]> {
    const filePath = join(sourceDirectory, 'rail/station-topology', fileName);
    const rows = await readCsvFile(filePath, schema);
    if (rows.length === 0)
      throw new DataError(`${filePath}, row 2: expected a row after the header`);
    return rows;
  }

  const stations = await readRows('stations.csv', stationSchema);
  const allPlatforms = await readRows('platforms.csv', platformSchema);
  const services = await readRows(
    'platform-services.csv',
    serviceSchema.extend({
      PlatformUniqueId: createReferenceColumn(allPlatforms, 'platforms.csv'),
    }),
  );
  const allPoints = await readRows('station-points.csv', pointSchema);
  const lifts = await readRows(
    'lifts.csv',
    liftSchema.extend({ StationUniqueId: createReferenceColumn(stations, 'stations.csv') }),
  );
  const toilets = await readRows('toilets.csv', toiletSchema);
  const interchanges = await readRows('step-free-interchange-info.csv', interchangeSchema);
  const levelPaths = [
    ...(await readRows('same-level-paths.csv', pathSchema)),
    ...(await readRows('ramp-routes.csv', pathSchema)),
  ];

  const topologies = stations.map((station): StationTopology => {
    const isAtStation = (row: { StationUniqueId: string }) =>
      row.StationUniqueId === station.UniqueId;
    const points = allPoints.filter(isAtStation);
    const platforms = allPlatforms.filter(isAtStation);
    const nodeIds = new Set([
      station.OutsideStationUniqueId,
      ...[...points, ...platforms].map((row) => row.UniqueId),
    ]);
    return {
      ...station,
      points,
      platforms: platforms.map((platform) => ({
        ...platform,
        services: services.filter((row) => row.PlatformUniqueId === platform.UniqueId),
      })),
      levelPaths: levelPaths.filter((path) => nodeIds.has(path.From)),
      lifts: lifts.filter(isAtStation),
      toilets: toilets.filter(isAtStation),
      stepFreeChangesMeters: interchanges
        .filter((row) => nodeIds.has(row.FromPlatformUniqueId))
        .map((row) => row.DistanceInMetres),
    };
  });
  return new Map(topologies.map((topology) => [topology.UniqueId, topology]));
}
