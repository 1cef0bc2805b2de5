import { projectCoordinates, type Coordinates, type ProjectedPoint } from '@alight/core';

import { buildRangeOffsets } from '../timetable/rangeOffsets';
import { buildPolylinesData, getBoundingBox, Polylines, type PolylinesData } from './Polylines';
import type { EdgePosition, SnappedPoint } from './snapping';
import type { WalkOptions, WalkRouter } from './WalkRouter';

/** A station's coordinates are its centre. Its entrances, which are not known, lie around it. */
const STATION_RADIUS_METERS = 70;
const SAME_POINT_METERS = 1;

/** A station or a bus stop, as one point on the street. */
export interface StreetSite extends Coordinates {
  id: string;
  isStation: boolean;
}

export interface NearbySite {
  siteIndex: number;
  siteId: string;
  distanceMeters: number;
}

export interface SitesData {
  ids: string[];
  /** One single-point polyline for each site. */
  points: PolylinesData;
  radiiMeters: Float32Array;
  /** Site `s` has the rows of the `snap…` columns from `snapOffsets[s]` up to `[s + 1]`. */
  snapOffsets: Uint32Array;
  snapEdges: Uint32Array;
  snapFractions: Float32Array;
  snapApproachesMeters: Float32Array;
}

export function buildSitesData(sites: StreetSite[], walkRouter: WalkRouter): SitesData {
  const snappedPoints = sites.map((site) =>
    walkRouter.snapPoint(projectCoordinates(site), site.isStation ? STATION_RADIUS_METERS : 0),
  );
  const snaps = snappedPoints.flatMap((snappedPoint) => snappedPoint.snaps);
  return {
    ids: sites.map(({ id }) => id),
    points: buildPolylinesData(snappedPoints.map(({ point }) => [point])),
    radiiMeters: Float32Array.from(snappedPoints, ({ radiusMeters }) => radiusMeters),
    snapOffsets: buildRangeOffsets(snappedPoints.map((snappedPoint) => snappedPoint.snaps.length)),
    snapEdges: Uint32Array.from(snaps, ({ edgeIndex }) => edgeIndex),
    snapFractions: Float32Array.from(snaps, ({ fraction }) => fraction),
    snapApproachesMeters: Float32Array.from(snaps, ({ approachMeters }) => approachMeters),
  };
}

/** Every site, snapped to the walking graph ahead of time. */
export class Sites {
  readonly ids: string[];
  private readonly points: Polylines;

  constructor(
    private readonly data: SitesData,
    private readonly walkRouter: WalkRouter,
  ) {
    this.ids = data.ids;
    this.points = new Polylines(data.points);
  }

  /** A site's own coordinates snap as the site did, so that a walk agrees with its footpath. */
  snapCoordinates(coordinates: Coordinates): SnappedPoint {
    const point = projectCoordinates(coordinates);
    const siteRadiiMeters = this.listIndexesAround(point, SAME_POINT_METERS).map(
      (siteIndex) => this.data.radiiMeters[siteIndex]!,
    );
    return this.walkRouter.snapPoint(point, Math.max(0, ...siteRadiiMeters));
  }

  /** Lists the sites in the square that extends `radiusMeters` from `point`. */
  private listIndexesAround(point: ProjectedPoint, radiusMeters: number): number[] {
    return this.points.listIndexesInBox(getBoundingBox([point], radiusMeters));
  }

  /** Nearest first. */
  listWithinWalk(origin: SnappedPoint, options: WalkOptions): NearbySite[] {
    const { snapOffsets, radiiMeters } = this.data;
    const measureWalk = this.walkRouter.searchAround(origin, options);
    const nearbySites: NearbySite[] = [];
    for (const siteIndex of this.listIndexesAround(origin.point, options.maxMeters)) {
      let meters = this.walkRouter.measureStraightWalk(origin, {
        point: this.points.getPoint(siteIndex),
        radiusMeters: radiiMeters[siteIndex]!,
      });
      for (let index = snapOffsets[siteIndex]!; index < snapOffsets[siteIndex + 1]!; index++) {
        meters = Math.min(meters, measureWalk(this.getEdgePosition(index)));
      }
      if (meters >= options.maxMeters) continue;
      nearbySites.push({
        siteIndex,
        siteId: this.ids[siteIndex]!,
        distanceMeters: Math.round(meters),
      });
    }
    return nearbySites.sort((first, second) => first.distanceMeters - second.distanceMeters);
  }

  private getEdgePosition(snapIndex: number): EdgePosition {
    return {
      edgeIndex: this.data.snapEdges[snapIndex]!,
      fraction: this.data.snapFractions[snapIndex]!,
      approachMeters: this.data.snapApproachesMeters[snapIndex]!,
    };
  }
}
