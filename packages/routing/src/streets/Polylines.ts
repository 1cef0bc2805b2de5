import type { ProjectedPoint } from '@alight/core';
import Flatbush from 'flatbush';

import { buildRangeOffsets } from '../timetable/rangeOffsets';
import { measureDistance } from './geometry';

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface PolylinesData {
  /** Polyline `i` has the points from `pointOffsets[i]` up to `pointOffsets[i + 1]`. */
  pointOffsets: Uint32Array;
  /** The projected `x` and `y` of each point, interleaved. */
  coordinates: Float32Array;
  /** A Flatbush index of the polylines' boxes. `null` without polylines, which Flatbush rejects. */
  indexBytes: Uint8Array | null;
}

export function getBoundingBox(points: ProjectedPoint[], marginMeters = 0): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x - marginMeters);
    box.minY = Math.min(box.minY, y - marginMeters);
    box.maxX = Math.max(box.maxX, x + marginMeters);
    box.maxY = Math.max(box.maxY, y + marginMeters);
  }
  return box;
}

export function buildPolylinesData(polylines: ProjectedPoint[][]): PolylinesData {
  const pointOffsets = buildRangeOffsets(polylines.map(({ length }) => length));
  const coordinates = new Float32Array(pointOffsets.at(-1)! * 2);
  if (polylines.length === 0) return { pointOffsets, coordinates, indexBytes: null };

  const spatialIndex = new Flatbush(polylines.length, undefined, Float32Array);
  let coordinateIndex = 0;
  for (const points of polylines) {
    const { minX, minY, maxX, maxY } = getBoundingBox(points);
    spatialIndex.add(minX, minY, maxX, maxY);
    for (const { x, y } of points) {
      coordinates[coordinateIndex++] = x;
      coordinates[coordinateIndex++] = y;
    }
  }
  spatialIndex.finish();
  return { pointOffsets, coordinates, indexBytes: new Uint8Array(spatialIndex.data) };
}

/** Spatially indexed geometry: lines, rings or single points. */
export class Polylines {
  private readonly spatialIndex: Flatbush | null;

  constructor(private readonly data: PolylinesData) {
    const { indexBytes } = data;
    this.spatialIndex = indexBytes && Flatbush.from(indexBytes.buffer, indexBytes.byteOffset);
  }

  getPoint(pointIndex: number): ProjectedPoint {
    const { coordinates } = this.data;
    return { x: coordinates[pointIndex * 2]!, y: coordinates[pointIndex * 2 + 1]! };
  }

  getFirstPointIndex(polylineIndex: number): number {
    return this.data.pointOffsets[polylineIndex]!;
  }

  getLastPointIndex(polylineIndex: number): number {
    return this.data.pointOffsets[polylineIndex + 1]! - 1;
  }

  /** Includes both ends. The points are in reverse order if `toPointIndex` is the smaller. */
  listPointsBetween(fromPointIndex: number, toPointIndex: number): ProjectedPoint[] {
    const step = fromPointIndex <= toPointIndex ? 1 : -1;
    const points: ProjectedPoint[] = [];
    for (let index = fromPointIndex; index !== toPointIndex + step; index += step) {
      points.push(this.getPoint(index));
    }
    return points;
  }

  listPoints(polylineIndex: number): ProjectedPoint[] {
    return this.listPointsBetween(
      this.getFirstPointIndex(polylineIndex),
      this.getLastPointIndex(polylineIndex),
    );
  }

  /** Omits each inner point that is within `minSpacingMeters` of the last one kept. */
  listSpacedPoints(polylineIndex: number, minSpacingMeters: number): ProjectedPoint[] {
    const lastPointIndex = this.getLastPointIndex(polylineIndex);
    let previous = this.getPoint(this.getFirstPointIndex(polylineIndex));
    const points = [previous];
    for (let index = this.getFirstPointIndex(polylineIndex) + 1; index <= lastPointIndex; index++) {
      const isNear = measureDistance(previous, this.getPoint(index)) < minSpacingMeters;
      if (isNear && index < lastPointIndex) continue;
      previous = this.getPoint(index);
      points.push(previous);
    }
    return points;
  }

  /** As `listIndexesInBox`, without the polylines that fit in a square of side `minSideMeters`. */
  listLargeIndexesInBox({ minX, minY, maxX, maxY }: Box, minSideMeters: number): number[] {
    const isLarge = (_index: number, left: number, top: number, right: number, bottom: number) =>
      Math.max(right - left, bottom - top) >= minSideMeters;
    return this.spatialIndex?.search(minX, minY, maxX, maxY, isLarge) ?? [];
  }

  /** Lists the polylines whose bounding box intersects `box`. */
  listIndexesInBox({ minX, minY, maxX, maxY }: Box): number[] {
    return this.spatialIndex?.search(minX, minY, maxX, maxY) ?? [];
  }
}
