import type { Itinerary, PathEnds, Timetable } from '@alight/routing';

export type Route = Pick<Itinerary, 'rides' | 'transfers'>;

/** The walks inside stations before and after one ride. A bus ride has none. */
export interface RidePathEnds {
  entry?: PathEnds;
  change?: PathEnds;
  exit?: PathEnds;
}

export function getRidePathEnds(
  timetable: Timetable,
  { rides, transfers }: Route,
  rideIndex: number,
): RidePathEnds {
  const from = timetable.getStop(rides[rideIndex]!.fromStopIndex);
  const to = timetable.getStop(rides[rideIndex]!.toStopIndex);
  const ends: RidePathEnds = {};
  if (from.stationId !== null && transfers[rideIndex - 1]?.streetMeters !== null) {
    ends.entry = { toStopId: from.id };
  }
  if (transfers[rideIndex]?.streetMeters === null) {
    ends.change = {
      fromStopId: to.id,
      toStopId: timetable.getStop(rides[rideIndex + 1]!.fromStopIndex).id,
    };
  } else if (to.stationId !== null) {
    ends.exit = { fromStopId: to.id };
  }
  return ends;
}

export function listPathEnds(timetable: Timetable, route: Route): PathEnds[] {
  return route.rides.flatMap((_ride, rideIndex) => {
    const { entry, change, exit } = getRidePathEnds(timetable, route, rideIndex);
    return [entry, change, exit].filter((ends) => ends !== undefined);
  });
}
