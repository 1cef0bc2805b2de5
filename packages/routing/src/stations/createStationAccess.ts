import { SECONDS_PER_DAY, type Lift, type PathProfile } from '@alight/core';

import { describePath } from './describePath';
import { findPathCost, type CostMatrixCache } from './pathCosts';
import type { PathEnds, PlatformWalks, StationAccess, StationPath } from './StationAccess';
import { getPlatformNode, listUsableEdges, searchStationPaths, STREET_NODE } from './stationGraph';
import type { CostMatrix, StationRecord } from './stationRecord';

export function createStationAccess(
  stationsByStopId: ReadonlyMap<string, StationRecord>,
  profile: PathProfile,
  brokenLiftIds: ReadonlySet<string>,
  costCache: CostMatrixCache,
): StationAccess {
  function getCosts(station: StationRecord): CostMatrix {
    const liftIds = station.lifts.map(({ id }) => id).filter((id) => brokenLiftIds.has(id));
    if (liftIds.length === 0) return station.costs[profile];
    return costCache.memo([station.id, profile, ...liftIds].join(' '), {
      context: { layout: station.layout, profile, brokenLiftIds },
    });
  }

  function listIndoorLinks(station: StationRecord, stopId?: string): PlatformWalks['transfers'] {
    if (profile !== 'unrestricted') return [];
    return station.indoorLinks
      .filter(({ fromStopId }) => fromStopId === stopId)
      .map(({ toStopId, durationSeconds }) => ({ durationSeconds, liftCount: 0, toStopId }));
  }

  function findStation({ fromStopId, toStopId }: PathEnds): StationRecord | undefined {
    const stopId = fromStopId ?? toStopId;
    return stopId === undefined ? undefined : stationsByStopId.get(stopId);
  }

  function findWalks(stopId: string): PlatformWalks | undefined {
    const station = stationsByStopId.get(stopId);
    if (!station) return undefined;
    const costs = getCosts(station);
    const node = findNode(station, stopId)!;

    const transfers = listIndoorLinks(station, stopId);
    station.layout.stopIds.forEach((toStopId, platformIndex) => {
      const cost = findPathCost(costs, node, getPlatformNode(platformIndex));
      if (cost)
        transfers.push({
          durationSeconds: cost.durationSeconds,
          liftCount: cost.liftCount,
          toStopId,
        });
    });
    return {
      entry: findPathCost(costs, STREET_NODE, node) ?? null,
      exit: findPathCost(costs, node, STREET_NODE) ?? null,
      transfers,
    };
  }

  function findPath(ends: PathEnds): StationPath | undefined {
    const station = findStation(ends);
    if (!station) return undefined;

    const nodes = findNodes(station, ends);
    if (!nodes) {
      const link = listIndoorLinks(station, ends.fromStopId).find(
        ({ toStopId }) => toStopId === ends.toStopId,
      );
      return (
        link && {
          ...link,
          lifts: [],
          possibleLiftIds: [],
          stairCount: null,
          escalatorCount: null,
          notes: [],
        }
      );
    }
    const edges = listUsableEdges(station.layout.edges, { profile, brokenLiftIds });
    const path = searchStationPaths(edges, nodes.fromNode).get(nodes.toNode);
    const cost = findPathCost(getCosts(station), nodes.fromNode, nodes.toNode);
    return path && cost && describePath(station, path, cost, profile);
  }

  function listBlockingLifts(ends: PathEnds): Lift[] {
    const station = findStation(ends);
    const nodes = station && findNodes(station, ends);
    if (!station || !nodes) return [];
    if (findPathCost(getCosts(station), nodes.fromNode, nodes.toNode)) return [];

    // The penalty selects the path with the fewest broken lifts, so a working twin is preferred.
    const edges = listUsableEdges(station.layout.edges, { profile }).map((edge) =>
      edge.liftId && brokenLiftIds.has(edge.liftId)
        ? { ...edge, durationSeconds: SECONDS_PER_DAY }
        : edge,
    );
    const pathEdges = searchStationPaths(edges, nodes.fromNode).get(nodes.toNode)?.edges ?? [];
    return station.lifts.filter(
      ({ id }) => brokenLiftIds.has(id) && pathEdges.some(({ liftId }) => liftId === id),
    );
  }

  return { findWalks, findPath, listBlockingLifts };
}

interface PathNodes {
  fromNode: number;
  toNode: number;
}

/** `undefined` if an end belongs to another station. */
function findNodes(
  station: StationRecord,
  { fromStopId, toStopId }: PathEnds,
): PathNodes | undefined {
  const fromNode = findNode(station, fromStopId);
  const toNode = findNode(station, toStopId);
  return fromNode === undefined || toNode === undefined ? undefined : { fromNode, toNode };
}

function findNode({ layout }: StationRecord, stopId: string | undefined): number | undefined {
  if (stopId === undefined) return STREET_NODE;
  const platformIndex = layout.stopIds.indexOf(stopId);
  return platformIndex === -1 ? undefined : getPlatformNode(platformIndex);
}
