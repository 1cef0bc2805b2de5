import {
  getDistanceMeters,
  TRANSIT_MODES,
  WALKING_METERS_PER_SECOND,
  type Journey,
} from '@alight/core';

import { planCycleRoutes } from '../cycle-routes/planCycleRoutes';
import { buildJourneyId, isLegStepFree } from './describeJourneys';
import { describeWalk, findStreetWalk } from './describeWalk';
import { formatPlanTime, type PlanContext } from './PlanContext';

/** The limits beside public transport. They are lifted or raised when none is requested. */
const MAX_ALTERNATIVE_WALK_METERS = 3000;
const MAX_ALTERNATIVE_CYCLE_METERS = 25_000;
const MAX_WALK_METERS = 25_000;

function hasTransitMode({ request }: PlanContext): boolean {
  return TRANSIT_MODES.some((mode) => request.modes.includes(mode));
}

export function findWalkingJourney(context: PlanContext): Journey | undefined {
  const { request, from, to } = context;
  const maxMeters = hasTransitMode(context) ? MAX_ALTERNATIVE_WALK_METERS : MAX_WALK_METERS;
  if (!request.modes.includes('walking') || getDistanceMeters(from, to) > maxMeters)
    return undefined;
  const walk = findStreetWalk(context, from, to, maxMeters);
  if (!walk) return undefined;

  const walkSeconds = Math.ceil(
    walk.distanceMeters / WALKING_METERS_PER_SECOND[request.walkingPace],
  );
  const departSeconds = request.timeIs === 'depart' ? 0 : -walkSeconds;
  const leg = describeWalk(context, walk, [from, to], departSeconds, departSeconds + walkSeconds);
  return {
    id: buildJourneyId([leg]),
    departAt: leg.departAt,
    arriveAt: leg.arriveAt,
    durationMin: leg.durationMin,
    legs: [leg],
    changeCount: 0,
    farePence: 0,
    walkMin: leg.durationMin,
    liftCount: 0,
    access: request.access,
    stepFree: isLegStepFree(context, leg) ? 'vehicle' : 'none',
    needsRamp: false,
    labels: [],
    hasDisruption: false,
    isAdjustedForAccess: false,
    isApproximate: false,
  };
}

export async function findCycleJourney(context: PlanContext): Promise<Journey | undefined> {
  const { request, from, to } = context;
  const isTooFar =
    hasTransitMode(context) && getDistanceMeters(from, to) > MAX_ALTERNATIVE_CYCLE_METERS;
  if (!request.modes.includes('cycle') || isTooFar) return undefined;
  const time = formatPlanTime(context, 0);
  const [route] = await planCycleRoutes(context, {
    from,
    to,
    time,
    timeIs: request.timeIs,
    profiles: ['balanced'],
  });
  return route;
}
