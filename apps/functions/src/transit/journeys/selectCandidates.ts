import { SECONDS_PER_MINUTE } from '@alight/core';

import { getDurationSeconds } from './candidates';
import type { PricedCandidate } from './priceCandidate';
import { MIN_WALK_SAVING_SECONDS } from './removePointlessCandidates';

const MIN_DURATION_SAVING_SECONDS = 2 * SECONDS_PER_MINUTE;
const MIN_FARE_SAVING_PENCE = 30;
const BASE_ALLOWANCE_SECONDS = 8 * SECONDS_PER_MINUTE;
/** A further result must spend less than this share of its riding time on a chosen one's route. */
const OTHER_ROUTE = { maxSharedFraction: 0.5, allowance: 0.1 };
/** Applies when the fastest would otherwise be the only result. */
const SECOND_ROUTE = { maxSharedFraction: 0.7, allowance: 0.25 };

interface Criterion {
  getValue(candidate: PricedCandidate): number;
  /** The least improvement on every chosen result that justifies another. */
  minSaving: number;
  /** The extra generalized cost allowed, as a fraction of the fastest journey's duration. */
  allowance: number;
}

const RELIABILITY: Criterion = {
  getValue: ({ isUnreliable }) => Number(isUnreliable),
  minSaving: 1,
  allowance: Infinity,
};
const LIFTS: Criterion = { getValue: ({ liftCount }) => liftCount, minSaving: 1, allowance: 0.75 };
const COMMON_CRITERIA: Criterion[] = [
  // Outside the zones no fare is known, and a TfL line is the alternative to an operator's fare.
  {
    getValue: ({ farePence, hasOperatorFare }) =>
      Number(farePence === null) + Number(hasOperatorFare),
    minSaving: 1,
    allowance: Infinity,
  },
  {
    getValue: (candidate) => getDurationSeconds(candidate) + candidate.ridePenaltySeconds,
    minSaving: MIN_DURATION_SAVING_SECONDS,
    allowance: 0.25,
  },
  { getValue: ({ rides }) => rides.length, minSaving: 1, allowance: 0.4 },
  // A long bus ride is nearly always the cheapest, so the cheapest quick journey is chosen too.
  ...[0.3, 1].map((allowance): Criterion => ({
    getValue: ({ farePence }) => farePence ?? Infinity,
    minSaving: MIN_FARE_SAVING_PENCE,
    allowance,
  })),
  {
    getValue: ({ walkSeconds }) => walkSeconds,
    minSaving: MIN_WALK_SAVING_SECONDS,
    allowance: 0.2,
  },
];

function getSlackSeconds(fastest: PricedCandidate, allowance: number): number {
  return Math.round(BASE_ALLOWANCE_SECONDS + allowance * getDurationSeconds(fastest));
}

/** How much worse than `fastest` another route may be when there is no other result. */
export function getSecondRouteSlackSeconds(fastest: PricedCandidate): number {
  return getSlackSeconds(fastest, SECOND_ROUTE.allowance);
}

/** Ride for ride, the two have the same line or the same two ends. */
function isSameRoute(candidate: PricedCandidate, other: PricedCandidate): boolean {
  return (
    candidate.rides.length === other.rides.length &&
    candidate.isUnreliable === other.isUnreliable &&
    candidate.rides.every(({ lineIndex }, rideIndex) => {
      const siteIds = candidate.siteIdsByRide[rideIndex]!;
      const otherSiteIds = other.siteIdsByRide[rideIndex]!;
      const hasSameEnds = siteIds[0] === otherSiteIds[0] && siteIds.at(-1) === otherSiteIds.at(-1);
      const hasSameFare =
        candidate.farePence === other.farePence &&
        candidate.hasOperatorFare === other.hasOperatorFare;
      return lineIndex === other.rides[rideIndex]!.lineIndex || (hasSameEnds && hasSameFare);
    })
  );
}

/** The share of riding time that `candidate` spends between sites that `other` also calls at. */
function getSharedFraction(candidate: PricedCandidate, other: PricedCandidate): number {
  const otherSiteIds = other.siteIdsByRide.flat();
  let sharedSeconds = 0;
  let totalSeconds = 0;
  candidate.rides.forEach((ride, rideIndex) => {
    const siteIds = candidate.siteIdsByRide[rideIndex]!;
    const sharedSiteCount = siteIds.filter((siteId) => otherSiteIds.includes(siteId)).length;
    totalSeconds += getDurationSeconds(ride);
    sharedSeconds +=
      (getDurationSeconds(ride) * Math.max(0, sharedSiteCount - 1)) / (siteIds.length - 1);
  });
  return sharedSeconds / totalSeconds;
}

/** Of the candidates within one `minSaving` of the best value, returns the first. */
function findImprovement(
  { getValue, minSaving }: Criterion,
  candidates: PricedCandidate[],
  chosen: PricedCandidate[],
): PricedCandidate | undefined {
  const chosenValue = Math.min(...chosen.map(getValue));
  const bestValue = Math.min(...candidates.map(getValue));
  return candidates.find(
    (candidate) =>
      getValue(candidate) <= chosenValue - minSaving && getValue(candidate) < bestValue + minSaving,
  );
}

/** Chooses the fastest, then the best by each criterion, then other routes. Most important first. */
export function selectCandidates(
  allCandidates: PricedCandidate[],
  maxCount: number,
  shouldMinimizeLifts: boolean,
): PricedCandidate[] {
  const candidates = allCandidates.toSorted((a, b) => a.generalizedCost - b.generalizedCost);
  const getRank = ({ endSeconds, ridePenaltySeconds }: PricedCandidate) =>
    endSeconds + ridePenaltySeconds;
  const [fastest] = candidates.toSorted(
    (a, b) => getRank(a) - getRank(b) || getDurationSeconds(a) - getDurationSeconds(b),
  );
  if (!fastest) return [];

  const listWithin = (allowance: number) => {
    const maxCost = fastest.generalizedCost + getSlackSeconds(fastest, allowance);
    return candidates.filter(({ generalizedCost }) => generalizedCost <= maxCost);
  };
  const chosen = [fastest];
  for (const criterion of [
    RELIABILITY,
    ...(shouldMinimizeLifts ? [LIFTS] : []),
    ...COMMON_CRITERIA,
  ]) {
    // The same lines with another interchange are a different result only if that saves a lift.
    const eligible = listWithin(criterion.allowance).filter(
      (candidate) => criterion === LIFTS || !chosen.some((other) => isSameRoute(candidate, other)),
    );
    const improvement = findImprovement(criterion, eligible, chosen);
    if (improvement) chosen.push(improvement);
  }
  // The generalized cost ignores the start, which can be hours earlier for the same infrequent train.
  const maxDurationSeconds = getDurationSeconds(fastest) + getSecondRouteSlackSeconds(fastest);
  const isOtherRoute = (candidate: PricedCandidate, maxSharedFraction: number) =>
    getDurationSeconds(candidate) <= maxDurationSeconds &&
    chosen.every(
      (other) =>
        !isSameRoute(candidate, other) && getSharedFraction(candidate, other) < maxSharedFraction,
    );
  for (const candidate of listWithin(OTHER_ROUTE.allowance)) {
    if (isOtherRoute(candidate, OTHER_ROUTE.maxSharedFraction)) chosen.push(candidate);
  }
  for (const candidate of listWithin(SECOND_ROUTE.allowance)) {
    if (chosen.length === 1 && isOtherRoute(candidate, SECOND_ROUTE.maxSharedFraction))
      chosen.push(candidate);
  }
  return chosen.slice(0, maxCount);
}
