import { createHash } from 'node:crypto';

import {
  canBoard,
  canBoardWithoutRamp,
  isRideLeg,
  listStationPaths,
  SECONDS_PER_MINUTE,
  type AccessNeeds,
  type Journey,
  type Leg,
  type RideLeg,
} from '@alight/core';
import { isStairFree } from '@alight/routing';

import { describeRouteRide, listOnwardWalkLegs, listOriginWalkLegs } from './describeLegs';
import { describeTimes } from './describeTimes';
import { listLiftFallbacks } from './liftFallbacks';
import { OnwardRouteSearch } from './OnwardRouteSearch';
import type { PlanContext } from './PlanContext';
import type { TransitResult } from './searchTransit';

const JOURNEY_ID_LENGTH = 16;

export function buildJourneyId(legs: Leg[]): string {
  const parts = legs.map((leg) => [
    isRideLeg(leg) ? leg.lineId : leg.mode,
    leg.fromId,
    leg.toId,
    leg.departAt,
  ]);
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, JOURNEY_ID_LENGTH);
}

/** An unknown count of stairs or escalators is not step-free. */
export function isLegStepFree({ profile }: PlanContext, leg: Leg): boolean {
  if (!isRideLeg(leg)) {
    // A foot tunnel is known to be step-free only if the walk was planned to be.
    return (
      isStairFree(profile) ||
      leg.steps.every(({ wayKind }) => wayKind !== 'steps' && wayKind !== 'footTunnel')
    );
  }
  return (
    listStationPaths(leg).every(
      ({ stairCount, escalatorCount }) => stairCount === 0 && escalatorCount === 0,
    ) && leg.disruptions.every(({ kind }) => kind !== 'lift')
  );
}

function describeStepFreeLevel(
  context: PlanContext,
  legs: Leg[],
): Pick<Journey, 'stepFree' | 'needsRamp'> {
  if (!legs.every((leg) => isLegStepFree(context, leg)))
    return { stepFree: 'none', needsRamp: false };
  const rides = legs.filter(isRideLeg);
  const platforms = rides
    .flatMap(({ boarding, alighting }) => [boarding, alighting])
    .filter((platform) => platform !== null);
  const needs: AccessNeeds = { ...context.request, access: ['stepFreeVehicle'] };
  if (!platforms.every((platform) => canBoard(platform, needs)))
    return { stepFree: 'platform', needsRamp: false };
  return {
    stepFree: 'vehicle',
    needsRamp:
      rides.some(({ mode }) => mode === 'bus') ||
      !platforms.every((platform) => canBoardWithoutRamp(platform, needs)),
  };
}

/** A station notice is shown on its leg, but most are routine, so it does not flag the journey. */
function hasDisruption({ disruptions }: RideLeg): boolean {
  return disruptions.some(({ kind }) => kind !== 'station');
}

export function describeJourneys(transit: TransitResult): Journey[] {
  const { context, candidates, space } = transit;
  const { network, request, profile } = context;
  const onwardSearch = profile === 'stepFree' ? new OnwardRouteSearch(transit) : undefined;
  const hasUnreliableResult = candidates.some(({ isUnreliable }) => isUnreliable);
  const reliableAlternative =
    hasUnreliableResult && candidates.find(({ isUnreliable }) => !isUnreliable);

  return candidates.map((candidate) => {
    const legs: Leg[] = [
      ...listOriginWalkLegs(context, space, candidate),
      ...candidate.rides.flatMap((_ride, rideIndex) => [
        {
          ...describeRouteRide(context, space, candidate, rideIndex),
          liftFallbacks: onwardSearch
            ? listLiftFallbacks(transit, onwardSearch, candidate, rideIndex)
            : [],
        },
        ...listOnwardWalkLegs(context, space, candidate, rideIndex),
      ]),
    ];
    return {
      id: buildJourneyId(legs),
      ...describeTimes(context, candidate.departSeconds, candidate.arriveSeconds),
      legs,
      changeCount: candidate.rides.length - 1,
      farePence: candidate.farePence,
      walkMin: Math.round(candidate.walkSeconds / SECONDS_PER_MINUTE),
      liftCount: candidate.liftCount,
      access: request.access,
      ...describeStepFreeLevel(context, legs),
      labels: candidate === reliableAlternative ? ['avoidsDisruption'] : [],
      hasDisruption: legs.filter(isRideLeg).some(hasDisruption),
      isAdjustedForAccess: false,
      isApproximate: network.timetable.isApproximate,
    };
  });
}
