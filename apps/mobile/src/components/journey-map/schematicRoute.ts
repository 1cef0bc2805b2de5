import { isRideLeg, type RouteLeg, type RouteRide } from '@alight/core';

import { formatPolylinePath } from '../pan-zoom/svgPaths';
import { findLayoutLine, findLayoutStation, type LayoutSegment } from '../schematic-map/layout';
import { findSection, joinSegmentPaths } from '../schematic-map/sections';
import type { RouteShape, RouteStop, RouteStroke } from './routeShape';

// The diagram has no streets, so it omits the leg to the first station and from the last.
const MAX_OMITTED_LEG_METERS = 400;

/**
 * Each segment's points in the direction of travel from `stationId`, and the station it reaches.
 */
function orientSegments(segments: LayoutSegment[], stationId: string) {
  let currentStationId = stationId;
  return segments.map(({ fromStationId, toStationId, points }) => {
    const isForward = fromStationId === currentStationId;
    currentStationId = isForward ? toStationId : fromStationId;
    return { stationId: currentStationId, points: isForward ? points : [...points].reverse() };
  });
}

function findSchematicRide({ lineId, fromId, stops }: RouteRide) {
  const line = findLayoutLine(lineId);
  const segments =
    line &&
    findSection(
      line,
      stops.map(({ id }) => id),
    );
  if (!segments?.length) return undefined;

  const orientedSegments = orientSegments(segments, fromId);
  const points = orientedSegments.flatMap((segment) => segment.points);
  const routeStops = [{ stationId: fromId, points: points.slice(0, 1) }, ...orientedSegments]
    .filter(({ stationId }) => stops.some(({ id }) => id === stationId))
    .flatMap((segment): RouteStop[] => {
      const station = findLayoutStation(segment.stationId);
      const point = segment.points.at(-1);
      return station && point ? [{ id: station.id, name: station.name, point }] : [];
    });
  const stroke: RouteStroke = { kind: 'ride', lineId, points, path: joinSegmentPaths(segments) };
  return { stroke, stops: routeStops };
}

function isLongStreetLeg(leg: RouteLeg | undefined): boolean {
  return leg !== undefined && !isRideLeg(leg) && leg.distanceMeters > MAX_OMITTED_LEG_METERS;
}

/** `undefined` unless `legs` has a ride, the diagram draws every ride, and both ends are near one. */
export function findSchematicRoute(legs: RouteLeg[]): RouteShape | undefined {
  if (isLongStreetLeg(legs[0]) || isLongStreetLeg(legs.at(-1))) return undefined;

  const rideLegs = legs.filter(isRideLeg);
  const rides = rideLegs.flatMap((leg) => findSchematicRide(leg) ?? []);
  if (rides.length === 0 || rides.length < rideLegs.length) return undefined;

  const transfers = rides.slice(1).map(({ stroke }, index): RouteStroke => {
    const points = [...(rides[index]?.stroke.points.slice(-1) ?? []), ...stroke.points.slice(0, 1)];
    return { kind: 'walking', points, path: formatPolylinePath(points) };
  });
  return {
    strokes: [...transfers, ...rides.map(({ stroke }) => stroke)],
    legEnds: rides.flatMap(({ stops }) => [...stops.slice(0, 1), ...stops.slice(-1)]),
    intermediateStops: rides.flatMap(({ stops }) => stops.slice(1, -1)),
  };
}
