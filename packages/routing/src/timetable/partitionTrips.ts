import { DAYS_PER_WEEK } from '@alight/core';

import type { PatternInput, RunTimeProfile, TripInput } from './timetableInput';

/** The sorted trips of each weekday, Monday first. */
export type WeeklyTrips = TripInput[][];

function isOvertaking(trip: TripInput, previousTrip: TripInput, profiles: RunTimeProfile[]) {
  if (trip.profileIndex === previousTrip.profileIndex) return false;
  const headwaySeconds = trip.startSeconds - previousTrip.startSeconds;
  const { arrivalSeconds, departureSeconds } = profiles[trip.profileIndex]!;
  const previous = profiles[previousTrip.profileIndex]!;
  return arrivalSeconds.some(
    (seconds, position) =>
      seconds + headwaySeconds < previous.arrivalSeconds[position]! ||
      departureSeconds[position]! + headwaySeconds < previous.departureSeconds[position]!,
  );
}

/** Splits a pattern's trips into partitions without overtaking, so that they are sorted at every call. */
export function partitionTrips({ trips, profiles }: PatternInput): WeeklyTrips[] {
  const sortedTrips = [...trips].sort((a, b) => a.startSeconds - b.startSeconds);
  const partitions: WeeklyTrips[] = [];

  for (let weekdayIndex = 0; weekdayIndex < DAYS_PER_WEEK; weekdayIndex++) {
    for (const trip of sortedTrips) {
      if (!(trip.weekdayMask & (1 << weekdayIndex))) continue;
      let partition = partitions.find((candidate) => {
        const previousTrip = candidate[weekdayIndex]!.at(-1);
        return !previousTrip || !isOvertaking(trip, previousTrip, profiles);
      });
      if (!partition) {
        partition = Array.from({ length: DAYS_PER_WEEK }, () => []);
        partitions.push(partition);
      }
      partition[weekdayIndex]!.push(trip);
    }
  }
  return partitions;
}
