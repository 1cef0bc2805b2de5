import {
  buildStationRecord,
  DAYS_PER_WEEK,
  listBoardingMethods,
  SECONDS_PER_MINUTE,
  type PackedStations,
  type PlatformSource,
  type StationLayout,
} from '@alight/routing';

import { DataError, readTable } from '../tables';
import { stationsTable } from '../timetable/tables';
import { convertRowsToEdges } from './pathRows';
import {
  boardingTable,
  busynessTable,
  facilitiesTable,
  indoorLinksTable,
  liftsTable,
  NO_CHANGE_TIME,
  pathsTable,
  platformNodesTable,
  type BoardingRow,
  type BusynessRow,
  type PathRow,
  type PlatformNodeRow,
} from './tables';
import { summarizeLevelAccessLocation } from './summarizeNotes';
import { INDOOR_METERS_PER_SECOND } from './topologyEdges';

const DEFAULT_STREET_CROSSING_METERS = 60;

export async function packStations(
  inputDirectory: string,
  timetableDirectory: string,
): Promise<PackedStations> {
  const facilityRows = await readTable(inputDirectory, facilitiesTable);
  const platformRows = await readTable(inputDirectory, platformNodesTable);
  const boardingRows = await readTable(inputDirectory, boardingTable);
  const liftRows = await readTable(inputDirectory, liftsTable);
  const pathRows = await readTable(inputDirectory, pathsTable);
  const indoorLinks = await readTable(inputDirectory, indoorLinksTable);
  const busynessRows = await readTable(inputDirectory, busynessTable);

  const stations = (await readTable(timetableDirectory, stationsTable)).map(
    ({ zone, ...station }) => {
      const isAtStation = ({ stationId }: { stationId: string }) => stationId === station.id;
      const facilities = facilityRows.find(isAtStation);
      if (!facilities)
        throw new DataError(`${facilitiesTable.fileName} has no row with stationId ${station.id}`);
      const platformNodes = platformRows.filter(isAtStation);
      const layout = buildLayout(
        platformNodes,
        pathRows.filter(isAtStation),
        facilities.stepFreeChangeMeters,
      );

      return buildStationRecord({
        ...station,
        zones: parseZones(zone),
        lineIds: facilities.lineIds,
        naptanIds: facilities.naptanIds,
        hubId: facilities.hubId,
        fareLinkIds: facilities.fareLinkIds,
        category: facilities.category,
        hasLiftStatus: facilities.hasTopology,
        wifi: facilities.wifi,
        toilets: facilities.toilets,
        toiletFeatures: facilities.toiletFeatures,
        lifts: liftRows.filter(isAtStation).map(({ id, name, notes }) => ({ id, name, notes })),
        platforms: boardingRows
          .filter(isAtStation)
          .map((row) => buildPlatform(platformNodes[row.node - 1]!, row)),
        typicalBusyness: listDayProfiles(busynessRows.filter(isAtStation)),
        layout,
        indoorLinks: indoorLinks.filter(({ fromStopId }) => layout.stopIds.includes(fromStopId)),
      });
    },
  );
  return {
    stations: stations.sort((first, second) => first.name.localeCompare(second.name, 'en')),
  };
}

/** `2/3` is two zones; `tram` and an empty zone are none. */
function parseZones(zone: string): number[] {
  return (zone.match(/\d+/g) ?? []).map(Number);
}

function buildLayout(
  platformNodes: PlatformNodeRow[],
  pathRows: PathRow[],
  stepFreeChangeMeters: number | null,
): StationLayout {
  const crossingMeters = stepFreeChangeMeters ?? DEFAULT_STREET_CROSSING_METERS;
  return {
    stopIds: platformNodes.map(({ stopId }) => stopId),
    edges: convertRowsToEdges(pathRows),
    changeSeconds: platformNodes.map(({ changesMin }) =>
      changesMin.map((changeMin) =>
        changeMin === NO_CHANGE_TIME ? null : changeMin * SECONDS_PER_MINUTE,
      ),
    ),
    streetCrossingSeconds: Math.round(crossingMeters / INDOOR_METERS_PER_SECOND),
  };
}

function buildPlatform(
  { stopId, number, direction, isAccessKnown }: PlatformNodeRow,
  row: BoardingRow,
): PlatformSource {
  const { lineIds, gapMm, stepMm, levelAccessLocation, notes } = row;
  const platform =
    [number && `Platform ${number}`, direction].filter(Boolean).join(' · ') || 'Platform';
  const boarding = listBoardingMethods(row);
  return {
    stopId,
    platform,
    lineIds,
    isAccessKnown,
    gapMm,
    stepMm,
    boarding,
    levelAccessLocation: summarizeLevelAccessLocation(levelAccessLocation) ?? levelAccessLocation,
    notes,
  };
}

function listDayProfiles(rows: BusynessRow[]): number[][] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, weekdayIndex) =>
      rows.find(({ weekdays }) => weekdays.includes(String(weekdayIndex + 1)))?.percents ?? [],
  );
}
