import type { Timetable } from '../timetable';
import { getEndSeconds, reverseDirection } from './direction';
import { TYPICAL_BOUND_RATIO } from './LowerBoundSearch';
import { listRideCalls } from './Ride';
import type { BoundedQuery, Path } from './SearchQuery';

/**
 * Scales the lower bounds by the least ratio that the fastest path has to them. They are then
 * estimates, which can lose an alternative; the fastest path's own stops keep their bounds.
 */
export function estimateRemainingSeconds(
  timetable: Timetable,
  path: Path,
  { direction, lowerBounds }: BoundedQuery,
): Int32Array {
  const ratios = path.rides.map((ride) => {
    const remainingSeconds = path.endSeconds + getEndSeconds(ride, reverseDirection(direction));
    const stopIndex = direction.sign > 0 ? ride.fromStopIndex : ride.toStopIndex;
    return remainingSeconds / Math.max(1, lowerBounds[stopIndex]!);
  });
  const ratio = Math.min(TYPICAL_BOUND_RATIO, ...ratios);

  const estimates = new Int32Array(lowerBounds.length);
  for (let stopIndex = 0; stopIndex < estimates.length; stopIndex++) {
    estimates[stopIndex] = lowerBounds[stopIndex]! * ratio;
  }
  for (const callIndex of path.rides.flatMap(listRideCalls)) {
    const stopIndex = timetable.getCallStopIndex(callIndex);
    estimates[stopIndex] = lowerBounds[stopIndex]!;
  }
  return estimates;
}
