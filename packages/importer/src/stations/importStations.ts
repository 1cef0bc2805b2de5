import { getPlatformNode, isRailLine, SECONDS_PER_MINUTE } from '@alight/routing';

import type { ImportContext } from '../Dataset';
import { readTable, writeTable } from '../tables';
import { patternsTable, platformsTable, stationsTable } from '../timetable/tables';
import { importBusyness } from './importBusyness';
import { convertEdgesToRows } from './pathRows';
import { readFareLinks } from './readFareLinks';
import { readNationalRail } from './readNationalRail';
import { readStopStructure } from './readStopStructure';
import { readTopology, type TopologyLift } from './readTopology';
import { buildFacilitiesRow } from './stationFacilities';
import { buildStationPaths } from './stationPaths';
import {
  listBoardings,
  listStationPlatforms,
  splitNote,
  type StationPlatform,
} from './stationPlatforms';
import {
  boardingTable,
  busynessTable,
  facilitiesTable,
  indoorLinksTable,
  liftsTable,
  NO_CHANGE_TIME,
  pathsTable,
  platformNodesTable,
  type LiftRow,
  type PlatformNodeRow,
} from './tables';
import { listIndoorLinks, readTransferTimes, type TransferTimes } from './transfers';

export async function importStations({
  sourceDirectory,
  outputDirectory,
  getFullDirectory,
}: ImportContext): Promise<void> {
  const topologies = await readTopology(sourceDirectory);
  const stopStructure = await readStopStructure(sourceDirectory);
  const railStationsByCrs = await readNationalRail(sourceDirectory);
  const transferTimes = await readTransferTimes(sourceDirectory);

  const timetableDirectory = getFullDirectory('timetable');
  const timetablePlatforms = await readTable(timetableDirectory, platformsTable);
  const railPatterns = (await readTable(timetableDirectory, patternsTable)).filter(({ lineId }) =>
    isRailLine(lineId),
  );

  const stationRows = await readTable(timetableDirectory, stationsTable);
  const fareLinks = await readFareLinks(sourceDirectory, stationRows);

  const stations = stationRows.map(({ id: stationId }) => {
    const topology = topologies.get(stationId);
    const platformRows = timetablePlatforms.filter((platform) => platform.stationId === stationId);
    const platforms = listStationPlatforms(platformRows, topology, railStationsByCrs);
    const stopIds = platforms.map(({ stopId }) => stopId);
    const lineIds = railPatterns
      .filter((pattern) => stopIds.some((stopId) => pattern.stopIds.includes(stopId)))
      .map(({ lineId }) => lineId);
    const edges = buildStationPaths(platforms, topology, stopStructure);

    return {
      stopIds,
      edges,
      facilities: {
        ...buildFacilitiesRow(stationId, platforms, topology, lineIds),
        fareLinkIds: fareLinks.get(stationId)!,
      },
      platformNodes: listPlatformNodeRows(stationId, platforms, transferTimes),
      boardings: platforms.flatMap((platform, platformIndex) =>
        listBoardings(platform).map((boarding) => ({
          ...boarding,
          stationId,
          node: getPlatformNode(platformIndex),
        })),
      ),
      lifts: topology?.lifts.map(buildLiftRow) ?? [],
      paths: convertEdgesToRows(stationId, edges),
    };
  });

  const facilities = stations.map((station) => station.facilities);
  await writeTable(outputDirectory, facilitiesTable, facilities);
  await writeTable(
    outputDirectory,
    platformNodesTable,
    stations.flatMap((station) => station.platformNodes),
  );
  await writeTable(
    outputDirectory,
    boardingTable,
    stations.flatMap((station) => station.boardings),
  );
  await writeTable(
    outputDirectory,
    liftsTable,
    stations.flatMap((station) => station.lifts),
  );
  await writeTable(
    outputDirectory,
    pathsTable,
    stations.flatMap((station) => station.paths),
  );
  await writeTable(outputDirectory, indoorLinksTable, listIndoorLinks(transferTimes, stations));
  await writeTable(
    outputDirectory,
    busynessTable,
    await importBusyness(sourceDirectory, facilities),
  );
}

function listPlatformNodeRows(
  stationId: string,
  platforms: StationPlatform[],
  transferTimes: TransferTimes,
): PlatformNodeRow[] {
  return platforms.map(({ stopId, number, direction, topology, railStation }) => {
    const secondsByStopId = transferTimes.get(stopId);
    const changesMin = platforms.map((other) => {
      const durationSeconds = secondsByStopId?.get(other.stopId);
      return durationSeconds === undefined ? NO_CHANGE_TIME : durationSeconds / SECONDS_PER_MINUTE;
    });
    const isAccessKnown =
      Boolean(topology?.HasStepFreeRouteInformation) || railStation?.step_free_category === 'C';
    return {
      stationId,
      stopId,
      number,
      direction,
      isAccessKnown,
      changesMin: secondsByStopId ? changesMin : [],
    };
  });
}

function buildLiftRow(lift: TopologyLift): LiftRow {
  return {
    stationId: lift.StationUniqueId,
    id: lift.LiftUniqueId,
    name: lift.FriendlyName,
    notes: [
      ...splitNote(lift.LiftNotes),
      ...(lift.LimitedCapacityLift ? ['Limited capacity.'] : []),
    ],
  };
}
