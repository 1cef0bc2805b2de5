import { getLineInfo } from '@alight/core';

import { getPlatformNode, searchStationPaths, STREET_NODE } from './stationGraph';
import type { PlatformRecord, StationLayout, StationRecord } from './stationRecord';

interface StationLifts extends Pick<StationRecord, 'layout' | 'lifts'> {
  platforms: Pick<PlatformRecord, 'stopId' | 'lineIds'>[];
}

/** The level paths from `node` reach a Tube platform, and neither the street nor another kind. */
function isTubeLanding({ layout, platforms }: StationLifts, node: number): boolean {
  const levelEdges = layout.edges.filter(({ type }) => type === 'level');
  const levelPaths = searchStationPaths(levelEdges, node);
  const lineIds = platforms
    .filter(({ stopId }) => levelPaths.has(getPlatformNode(layout.stopIds.indexOf(stopId))))
    .flatMap((platform) => platform.lineIds);
  return (
    !levelPaths.has(STREET_NODE) &&
    lineIds.length > 0 &&
    lineIds.every((lineId) => getLineInfo(lineId).mode === 'tube')
  );
}

/**
 * A path that is declared step-free but not surveyed can take any of the station's lifts, except
 * those to the Tube's platforms. At Finsbury Park, platform 1 shares platform 2's listed lift.
 */
export function addPossibleLifts(station: StationLifts): StationLayout {
  const { layout, lifts } = station;
  const isTubeLift = (id: string) =>
    layout.edges.some(({ liftId, toNode }) => liftId === id && isTubeLanding(station, toNode));
  const possibleLiftIds = lifts.map(({ id }) => id).filter((id) => !isTubeLift(id));
  const edges = layout.edges.map((edge) =>
    edge.type === 'declaredStepFree' ? { ...edge, possibleLiftIds } : edge,
  );
  return { ...layout, edges };
}
