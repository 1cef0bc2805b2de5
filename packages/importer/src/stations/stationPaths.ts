import {
  getLineInfo,
  listUsableEdges,
  searchStationPaths,
  type PathEdge,
  type PathType,
} from '@alight/routing';

import { contractPaths } from './contractPaths';
import { selectStationStructure, type StopStructure } from './readStopStructure';
import type { StationTopology } from './readTopology';
import type { StationPlatform } from './stationPlatforms';
import { listStructureEdges } from './structureEdges';
import {
  createTwoWayEdges,
  listOutdoorNodes,
  listTopologyEdges,
  STREET_ID,
  type NamedEdge,
} from './topologyEdges';

/** From the street to a platform that has no path data. */
const ASSUMED_DURATIONS_SECONDS = {
  assumedStairs: 120,
  declaredStepFree: 180,
  unknown: 240,
} satisfies Partial<Record<PathType, number>>;

/** From the street to a platform beside it, as at a tram stop. */
const DOORWAY_SECONDS = 30;
/** A cutting is level -1. */
const LOWEST_SURFACE_LEVEL = -1;

/** The station's contracted graph, in which every platform is joined to the street. */
export function buildStationPaths(
  platforms: StationPlatform[],
  topology: StationTopology | undefined,
  stopStructure: StopStructure,
): PathEdge[] {
  const surveyedEdges = topology ? listSurveyedEdges(platforms, topology, stopStructure) : [];
  const assumedEdges = platforms.flatMap((platform) =>
    listAssumedEdges(platform, topology, surveyedEdges),
  );
  const terminalNodes = [STREET_ID, ...platforms.map(({ stopId }) => stopId)];
  return contractPaths([...surveyedEdges, ...assumedEdges], terminalNodes);
}

function listSurveyedEdges(
  platforms: StationPlatform[],
  topology: StationTopology,
  stopStructure: StopStructure,
): NamedEdge[] {
  const structure = selectStationStructure(stopStructure, topology.points);
  const topologyEdges = listTopologyEdges(topology, structure);
  const levelEdges = topologyEdges.filter(({ type }) => type === 'level');

  const streetNodes = listOutdoorNodes(topology, structure).filter((node) =>
    isJoinedToStreet(levelEdges, node),
  );
  const mergeNode = (node: string) => (streetNodes.includes(node) ? STREET_ID : node);

  const structureEdges = listStructureEdges(
    structure,
    topologyEdges,
    platforms,
    topology.lifts.length > 0,
  );
  return [...topologyEdges, ...structureEdges].map((edge) => {
    const [fromNode, toNode] = [mergeNode(edge.fromNode), mergeNode(edge.toNode)];
    const minDurationSeconds = fromNode === STREET_ID || toNode === STREET_ID ? DOORWAY_SECONDS : 0;
    return {
      ...edge,
      fromNode,
      toNode,
      durationSeconds: Math.max(edge.durationSeconds, minDurationSeconds),
    };
  });
}

function listAssumedEdges(
  platform: StationPlatform,
  topology: StationTopology | undefined,
  surveyedEdges: NamedEdge[],
): NamedEdge[] {
  const isSurveyed = isJoinedToStreet(surveyedEdges, platform.stopId);
  const stepFreeEdges = listUsableEdges(surveyedEdges, { profile: 'stepFree' });
  const hasStairsData = isSurveyed && stepFreeEdges.length < surveyedEdges.length;

  const types: (keyof typeof ASSUMED_DURATIONS_SECONDS)[] = [];
  if (!platform.topology && platform.railStation?.step_free_category === 'A')
    types.push('declaredStepFree');
  if (!hasStairsData && isSurfaceRailPlatform(platform, topology)) types.push('assumedStairs');
  if (!isSurveyed && types.length === 0) types.push('unknown');
  return types.flatMap((type) =>
    createTwoWayEdges(STREET_ID, platform.stopId, type, ASSUMED_DURATIONS_SECONDS[type]),
  );
}

function isSurfaceRailPlatform(
  platform: StationPlatform,
  station: StationTopology | undefined,
): boolean {
  if (!platform.topology || !station) return true;
  const { services } = platform.topology;
  const isTubeLine = ({ Line }: { Line: string }) => getLineInfo(Line).mode === 'tube';
  // The Elizabeth line has level boarding only at the stations of its tunnels.
  const isInTunnel = services.some(
    (service) => service.Line === 'elizabeth' && service.DesignatedLevelAccessPoint,
  );
  if (isInTunnel || services.some(isTubeLine)) return false;

  // Beside a Tube station, the deep levels are the Tube's.
  const hasTube = station.platforms.some((other) => other.services.some(isTubeLine));
  return hasTube || station.points.every(({ Level }) => Level >= LOWEST_SURFACE_LEVEL);
}

function isJoinedToStreet(edges: NamedEdge[], node: string): boolean {
  return (
    searchStationPaths(edges, STREET_ID).has(node) && searchStationPaths(edges, node).has(STREET_ID)
  );
}
