import { getDistance, getNearest } from '../pan-zoom/geometry';
import type { LayoutLine, LayoutSegment } from './layout';

function findOtherEnd(segment: LayoutSegment, stationId: string): string | undefined {
  if (segment.fromStationId === stationId) return segment.toStationId;
  return segment.toStationId === stationId ? segment.fromStationId : undefined;
}

/** A breadth-first search, because a fast train's consecutive stops are not adjacent. */
function findSegmentPath(line: LayoutLine, fromStationId: string, toStationId: string) {
  const pathsByStationId = new Map<string, LayoutSegment[]>([[fromStationId, []]]);
  // A Map iterates over entries that are added during the iteration, so it is also the queue.
  for (const [stationId, path] of pathsByStationId) {
    if (stationId === toStationId) return path;
    for (const segment of line.segments) {
      const nextStationId = findOtherEnd(segment, stationId);
      if (nextStationId === undefined || pathsByStationId.has(nextStationId)) continue;
      pathsByStationId.set(nextStationId, [...path, segment]);
    }
  }
  return undefined;
}

/**
 * The Circle line has two tracks between Paddington and Edgware Road. Of the segments that join the
 * same two stations as `segment`, returns the one that touches the rest of `section`.
 */
function selectConnectedTrack(line: LayoutLine, segment: LayoutSegment, section: LayoutSegment[]) {
  const getGap = ({ points }: LayoutSegment) =>
    Math.min(
      ...section
        .flatMap((other) => (other === segment ? [] : other.points))
        .flatMap((otherPoint) => points.map((point) => getDistance(point, otherPoint))),
    );
  const tracks = line.segments.filter(
    (track) => findOtherEnd(track, segment.fromStationId) === segment.toStationId,
  );
  return getNearest(tracks, getGap);
}

/**
 * The segments that join `stationIds` in order, or `undefined` if `line` does not draw them all.
 */
export function findSection(line: LayoutLine, stationIds: string[]): LayoutSegment[] | undefined {
  const section: LayoutSegment[] = [];
  for (const [index, stationId] of stationIds.entries()) {
    const path = findSegmentPath(line, stationIds[index - 1] ?? stationId, stationId);
    if (!path) return undefined;
    section.push(...path);
  }
  return section.map((segment) => selectConnectedTrack(line, segment, section));
}

export function joinSegmentPaths(segments: LayoutSegment[]): string {
  return segments.map(({ path }) => path).join('');
}
