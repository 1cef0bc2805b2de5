import {
  getDistanceMeters,
  SECONDS_PER_MINUTE,
  type PathEdge,
  type PathType,
} from '@alight/routing';

import { getAreaId, isEntrance, type StopStructure } from './readStopStructure';
import type { StationTopology, TopologyLift, TopologyPoint } from './readTopology';

/** Before numbering, a node is a platform's stop id, an area id, or this. */
export const STREET_ID = 'street';
export type NamedEdge = PathEdge<string>;

export const INDOOR_METERS_PER_SECOND = 1.1;
/** The wait and the ride, where the stop structure gives no time. */
const LIFT_SECONDS = 90;
const DURATION_STEP_SECONDS = 10;

export function createTwoWayEdges(
  firstNode: string,
  secondNode: string,
  type: PathType,
  durationSeconds: number,
): NamedEdge[] {
  return [
    { fromNode: firstNode, toNode: secondNode, type, durationSeconds, liftId: null },
    { fromNode: secondNode, toNode: firstNode, type, durationSeconds, liftId: null },
  ];
}

/** The step-free paths, timed by the stop structure where it covers them and else by distance. */
export function listTopologyEdges(
  topology: StationTopology,
  { footpaths }: StopStructure,
): NamedEdge[] {
  const pointsById = new Map(topology.points.map((point) => [point.UniqueId, point]));

  function getNode(topologyId: string): string {
    const point = pointsById.get(topologyId);
    if (point) return getAreaId(point);
    return topologyId === topology.OutsideStationUniqueId ? STREET_ID : topologyId;
  }

  function createEdge(fromId: string, toId: string, liftId: string | null): NamedEdge {
    const [fromNode, toNode] = [getNode(fromId), getNode(toId)];
    const footpathTypes = liftId ? ['ELEVATOR'] : ['LEVEL', 'RAMP'];
    const footpath = footpaths.find(
      (row) =>
        row.from_area_id === fromNode &&
        row.to_area_id === toNode &&
        footpathTypes.includes(row.type),
    );
    const durationSeconds = footpath?.duration_min
      ? footpath.duration_min * SECONDS_PER_MINUTE
      : estimateWalkSeconds(pointsById.get(fromId), pointsById.get(toId)) +
        (liftId ? LIFT_SECONDS : 0);
    return { fromNode, toNode, type: liftId ? 'lift' : 'level', durationSeconds, liftId };
  }

  const liftEdges = topology.lifts
    .filter((lift) => !isStairlift(lift))
    .flatMap((lift) => {
      const landingIds = [
        ...lift.FromAreas,
        ...lift.IntermediateAreas,
        ...lift.IntermediateAreas2,
        ...lift.ToAreas,
      ];
      return landingIds.flatMap((fromId) =>
        landingIds.map((toId) => createEdge(fromId, toId, lift.LiftUniqueId)),
      );
    });
  return [...topology.levelPaths.map((path) => createEdge(path.From, path.To, null)), ...liftEdges];
}

/** Entrances and bus stands, whether or not they are level with the street. */
export function listOutdoorNodes(topology: StationTopology, { areas }: StopStructure): string[] {
  return [
    ...areas.filter(isEntrance).map((area) => area.area_id),
    ...topology.points.filter((point) => /^(bus|ent)/i.test(point.AreaName)).map(getAreaId),
  ];
}

function isStairlift(lift: TopologyLift): boolean {
  return /stairlift/i.test(lift.LiftNotes);
}

function estimateWalkSeconds(from?: TopologyPoint, to?: TopologyPoint): number {
  if (!from || !to) return 0;
  const distanceMeters = getDistanceMeters(
    { lat: from.Lat, lon: from.Lon },
    { lat: to.Lat, lon: to.Lon },
  );
  return (
    Math.ceil(distanceMeters / INDOOR_METERS_PER_SECOND / DURATION_STEP_SECONDS) *
    DURATION_STEP_SECONDS
  );
}
