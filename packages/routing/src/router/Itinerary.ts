import { STREET_MARGIN_SECONDS, type Timetable } from '../timetable';
import {
  getEndSeconds,
  negateSeconds,
  orderByDirection,
  reverseDirection,
  type Direction,
} from './direction';
import { findNextRide } from './findNextRide';
import type { Ride } from './Ride';
import type { SearchSpace } from './SearchQuery';
import type { Transfer } from './TransferModel';

/** A journey from street to street. Times are seconds from the reference instant. */
export interface Itinerary {
  /** In travel order; never empty. */
  rides: Ride[];
  /** `transfers[i]` follows `rides[i]`. */
  transfers: Transfer[];
  departSeconds: number;
  arriveSeconds: number;
  /** On the street and inside stations. */
  walkSeconds: number;
  liftCount: number;
}

export function listTransfers({ transfers }: SearchSpace, rides: Ride[]): Transfer[] {
  return rides
    .slice(1)
    .map((ride, index) => transfers.findTransfer(rides[index]!.toStopIndex, ride.fromStopIndex)!);
}

function getAccessSeconds({ transfers, originWalks }: SearchSpace, stopIndex: number): number {
  return (
    transfers.getStreetSeconds(originWalks.get(stopIndex)!) +
    transfers.getPassageSeconds(stopIndex, 'entry')
  );
}

export function getEgressSeconds(
  { transfers, destinationWalks }: SearchSpace,
  stopIndex: number,
): number {
  return (
    transfers.getPassageSeconds(stopIndex, 'exit') +
    transfers.getStreetSeconds(destinationWalks.get(stopIndex)!)
  );
}

export function buildItinerary(space: SearchSpace, rides: Ride[]): Itinerary {
  const { fromStopIndex, departSeconds } = rides[0]!;
  const { toStopIndex, arriveSeconds } = rides.at(-1)!;
  const accessSeconds = getAccessSeconds(space, fromStopIndex);
  const egressSeconds = getEgressSeconds(space, toStopIndex);
  const transfers = listTransfers(space, rides);

  let walkSeconds = accessSeconds + egressSeconds;
  let liftCount =
    space.transfers.countLifts(fromStopIndex, 'entry') +
    space.transfers.countLifts(toStopIndex, 'exit');
  for (const transfer of transfers) {
    const marginSeconds = transfer.streetMeters === null ? 0 : STREET_MARGIN_SECONDS;
    walkSeconds += transfer.seconds - marginSeconds;
    liftCount += transfer.liftCount;
  }
  return {
    rides,
    transfers,
    departSeconds: departSeconds - accessSeconds,
    arriveSeconds: arriveSeconds + egressSeconds,
    walkSeconds,
    liftCount,
  };
}

/** Follows the same lines and stops on the first possible trips from the search time `startSeconds`. */
function retimeItinerary(
  timetable: Timetable,
  space: SearchSpace,
  itinerary: Itinerary,
  direction: Direction,
  startSeconds: number,
): Itinerary | undefined {
  const { rides, transfers } = itinerary;
  const walksSeconds = orderByDirection(
    [
      getAccessSeconds(space, rides[0]!.fromStopIndex),
      ...transfers.map(({ seconds }) => seconds),
      getEgressSeconds(space, rides.at(-1)!.toStopIndex),
    ],
    direction,
  );
  const nextRides: Ride[] = [];
  let seconds = startSeconds;
  for (const [index, ride] of orderByDirection(rides, direction).entries()) {
    const nextRide = findNextRide(
      timetable,
      space,
      ride,
      direction,
      seconds + walksSeconds[index]!,
    );
    if (!nextRide) return undefined;
    nextRides.push(nextRide);
    seconds = getEndSeconds(nextRide, direction);
  }
  return buildItinerary(space, orderByDirection(nextRides, direction));
}

/**
 * Times the itinerary's route from the reference instant: for `FORWARD`, the earliest arrival and
 * then the latest departure that still makes it.
 */
export function scheduleItinerary(
  timetable: Timetable,
  space: SearchSpace,
  itinerary: Itinerary,
  direction: Direction,
): Itinerary | undefined {
  const earliest = retimeItinerary(timetable, space, itinerary, direction, 0);
  if (!earliest) return undefined;
  const endSeconds = getEndSeconds(earliest, direction);
  return retimeItinerary(
    timetable,
    space,
    earliest,
    reverseDirection(direction),
    negateSeconds(endSeconds),
  );
}
