import { projectLatLon, type LatLon, type ProjectedPoint } from '@alight/core';

import { buildPolylinesData, getBoundingBox, Polylines, type PolylinesData } from './Polylines';

/** A ray of this length ends on land, wherever in the network it starts. */
const RAY_LENGTH_METERS = 100_000;

/** `rings` are the closed rings of the river's polygon. Each of their segments is indexed apart. */
export function buildRiverData(rings: LatLon[][]): PolylinesData {
  return buildPolylinesData(
    rings.flatMap((ring) =>
      ring.slice(1).map((end, index) => [projectLatLon(ring[index]!), projectLatLon(end)]),
    ),
  );
}

/** The banks of the Thames, which limit where a straight line may stand in for a street. */
export class River {
  private readonly segments: Polylines;

  constructor(data: PolylinesData) {
    this.segments = new Polylines(data);
  }

  /** One crossing has an end on a bridge or a pier; two or more pass over the water. */
  countBankCrossings(from: ProjectedPoint, to: ProjectedPoint): number {
    return this.segments.listIndexesInBox(getBoundingBox([from, to])).filter((segmentIndex) => {
      const start = this.segments.getPoint(segmentIndex * 2);
      const end = this.segments.getPoint(segmentIndex * 2 + 1);
      return (
        isClockwise(from, to, start) !== isClockwise(from, to, end) &&
        isClockwise(start, end, from) !== isClockwise(start, end, to)
      );
    }).length;
  }

  containsPoint(point: ProjectedPoint): boolean {
    return this.countBankCrossings(point, { x: point.x, y: point.y - RAY_LENGTH_METERS }) % 2 === 1;
  }
}

function isClockwise(
  first: ProjectedPoint,
  second: ProjectedPoint,
  third: ProjectedPoint,
): boolean {
  return (second.x - first.x) * (third.y - first.y) > (second.y - first.y) * (third.x - first.x);
}
