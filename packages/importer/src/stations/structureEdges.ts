import {
  getLineInfo,
  NATIONAL_RAIL_LINE_ID,
  searchStationPaths,
  SECONDS_PER_MINUTE,
  type PathType,
} from '@alight/routing';

import { isEntrance, type Area, type StopStructure } from './readStopStructure';
import type { StationPlatform } from './stationPlatforms';
import { createTwoWayEdges, STREET_ID, type NamedEdge } from './topologyEdges';

const PATH_TYPES_BY_FOOTPATH_TYPE: Record<string, PathType> = {
  LEVEL: 'unverifiedLevel',
  RAMP: 'unverifiedLevel',
  ELEVATOR: 'unlistedLift',
  STAIRS: 'stairs',
  ESCALATOR: 'escalator',
};

const TUBE_LINE_CODES: Record<string, string> = {
  bakerloo: 'BAK',
  central: 'CEN',
  circle: 'CIR',
  district: 'DIS',
  'hammersmith-city': 'HAM',
  jubilee: 'JUB',
  metropolitan: 'MET',
  northern: 'NTN',
  piccadilly: 'PIC',
  victoria: 'VIC',
  'waterloo-city': 'WAC',
};

const PRODUCT_CLASSES: Record<string, string> = {
  'national-rail': '0',
  dlr: '1',
  overground: '3',
  tram: '4',
  'elizabeth-line': '18',
};

/**
 * What the stop structure adds to `topologyEdges`. The topology alone decides what is step-free,
 * so no edge added here may offer a level way around one of its lifts.
 */
export function listStructureEdges(
  { areas, footpaths }: StopStructure,
  topologyEdges: NamedEdge[],
  platforms: StationPlatform[],
  hasListedLifts: boolean,
): NamedEdge[] {
  const hasStepFreePath = (fromNode: string, toNode: string) =>
    searchStationPaths(topologyEdges, fromNode).has(toNode);

  const footpathEdges = footpaths.map((footpath): NamedEdge => ({
    fromNode: footpath.from_area_id,
    toNode: footpath.to_area_id,
    type: PATH_TYPES_BY_FOOTPATH_TYPE[footpath.type] ?? 'unknown',
    // A footpath of 0 minutes was not timed.
    durationSeconds: Math.max(1, footpath.duration_min) * SECONDS_PER_MINUTE,
    liftId: null,
  }));

  const entranceEdges = areas
    .filter(isEntrance)
    .flatMap((area) => createTwoWayEdges(STREET_ID, area.area_id, 'unverifiedLevel', 0));

  const platformEdges = platforms.flatMap((platform) => {
    const isJoined = topologyEdges.some(
      ({ fromNode, toNode }) =>
        fromNode === platform.stopId && areas.some((area) => area.area_id === toNode),
    );
    if (isJoined) return [];
    const isStepFree = hasStepFreePath(STREET_ID, platform.stopId);
    const candidateAreas = areas.filter(
      (area) => isStepFree || !hasStepFreePath(STREET_ID, area.area_id),
    );
    const area = findPlatformArea(platform, candidateAreas);
    return area ? createTwoWayEdges(platform.stopId, area.area_id, 'unverifiedLevel', 0) : [];
  });

  return [...footpathEdges, ...entranceEdges, ...platformEdges].flatMap((edge): NamedEdge[] => {
    if (edge.type === 'stairs' || edge.type === 'escalator') return [edge];
    if (hasStepFreePath(edge.fromNode, edge.toNode)) return [];
    // It could be a stairlift, or a listed lift that would then stay usable when broken.
    return [edge.type === 'unlistedLift' && hasListedLifts ? { ...edge, type: 'unknown' } : edge];
  });
}

/** By NaPTAN code, else by line and direction. Area names end in a direction: `PicEB`, `RPL-N`. */
function findPlatformArea(
  { topology, direction }: StationPlatform,
  areas: Area[],
): Area | undefined {
  if (!topology) return undefined;
  const lineAreas = areas.filter((area) =>
    topology.services.some(({ Line }) => isAreaOnLine(area, Line)),
  );
  const directionPattern = new RegExp(`${direction.charAt(0)}(B|$)`);
  return (
    areas.find(
      (area) => area.area_naptan !== '' && area.area_naptan === topology.PlatformNaptanCode,
    ) ??
    lineAreas.find((area) => directionPattern.test(area.area_name)) ??
    lineAreas[0]
  );
}

function isAreaOnLine(area: Area, lineId: string): boolean {
  const mode = lineId === NATIONAL_RAIL_LINE_ID ? 'national-rail' : getLineInfo(lineId).mode;
  return mode === 'tube'
    ? area.tube_lines.some((code) => code === TUBE_LINE_CODES[lineId])
    : area.product_classes.some((productClass) => productClass === PRODUCT_CLASSES[mode]);
}
