import { findJourneyFare } from '@alight/core';

import type { Candidate } from './candidates';
import { getPlanEpochMs, type PlanContext } from './PlanContext';

export interface PricedCandidate extends Candidate {
  farePence: number | null;
  /** The fare is unknown and includes a National Rail ride. */
  hasOperatorFare: boolean;
}

function findFarePence(
  context: PlanContext,
  { rides, transfers, siteIdsByRide }: Candidate,
): number | null {
  const { timetable, stations } = context.network;
  return findJourneyFare(
    rides.map((ride, rideIndex) => ({
      lineId: timetable.lines[ride.lineIndex]!.id,
      mode: timetable.lines[ride.lineIndex]!.mode,
      departAt: getPlanEpochMs(context, ride.departSeconds),
      fromName: timetable.getStop(ride.fromStopIndex).name,
      toName: timetable.getStop(ride.toStopIndex).name,
      startsNewFare:
        typeof transfers[rideIndex - 1]?.streetMeters === 'number' &&
        !stations.isFareContinued(
          siteIdsByRide[rideIndex - 1]!.at(-1)!,
          siteIdsByRide[rideIndex]![0]!,
        ),
      stopZones: siteIdsByRide[rideIndex]!.map(
        (siteId) => stations.findStation(siteId)?.zones ?? [],
      ),
    })),
  );
}

export function priceCandidate(context: PlanContext, candidate: Candidate): PricedCandidate {
  const { lines } = context.network.timetable;
  const farePence = findFarePence(context, candidate);
  const hasOperatorFare =
    farePence === null &&
    candidate.rides.some(({ lineIndex }) => lines[lineIndex]!.mode === 'national-rail');
  return { ...candidate, farePence, hasOperatorFare };
}
