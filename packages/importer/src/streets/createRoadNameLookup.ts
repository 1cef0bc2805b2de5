import {
  buildPolylinesData,
  getBearingDegrees,
  getBoundingBox,
  getNearestSegmentPoint,
  getTurnDegrees,
  measureDistance,
  Polylines,
  projectLatLon,
  type LatLon,
  type ProjectedPoint,
  type Way,
} from '@alight/routing';

const MAX_ROAD_DISTANCE_METERS = 18;
const MAX_ANGLE_DEGREES = 25;
/** A shorter segment, such as a corner or a kerb, follows its neighbour. */
const MIN_SEGMENT_METERS = 12;

/**
 * Returns a function that gives, for each segment of a path, the name of the road that it runs
 * beside, or an empty string. Pavements and roadside cycle tracks are mapped without names.
 */
export function createRoadNameLookup(namedRoads: Way[]): (path: LatLon[]) => string[] {
  const polylines = new Polylines(
    buildPolylinesData(namedRoads.map(({ path }) => path.map(projectLatLon))),
  );

  function getParallelRoadName(start: ProjectedPoint, end: ProjectedPoint): string {
    const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    const bearingDegrees = getBearingDegrees(start, end);
    let nearest = { name: '', distanceMeters: MAX_ROAD_DISTANCE_METERS };
    for (const roadIndex of polylines.listIndexesInBox(
      getBoundingBox([middle], MAX_ROAD_DISTANCE_METERS),
    )) {
      const points = polylines.listPoints(roadIndex);
      for (let index = 1; index < points.length; index++) {
        const [roadStart, roadEnd] = [points[index - 1]!, points[index]!];
        const distanceMeters = measureDistance(
          middle,
          getNearestSegmentPoint(middle, roadStart, roadEnd),
        );
        if (distanceMeters >= nearest.distanceMeters) continue;
        const angleDegrees = Math.abs(
          getTurnDegrees(bearingDegrees, getBearingDegrees(roadStart, roadEnd)),
        );
        if (Math.min(angleDegrees, 180 - angleDegrees) <= MAX_ANGLE_DEGREES) {
          nearest = { name: namedRoads[roadIndex]!.name, distanceMeters };
        }
      }
    }
    return nearest.name;
  }

  return (path) => {
    const points = path.map(projectLatLon);
    const names = points.slice(1).map((end, index) => {
      const start = points[index]!;
      return measureDistance(start, end) >= MIN_SEGMENT_METERS
        ? getParallelRoadName(start, end)
        : undefined;
    });
    let previousName = names.find((name) => name !== undefined) ?? '';
    return names.map((name) => (previousName = name ?? previousName));
  };
}
