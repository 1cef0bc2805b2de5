import {
  formatLondonIso,
  getEpochMs,
  isRideLeg,
  type Leg,
  type LiftFallback,
  type RouteLeg,
  type RouteRide,
} from '@alight/core';

import type { PlannedJourney } from '../../../stores/plannedJourney';

/**
 * Moves a journey that arrived before `nowMs` so that it departs at `nowMs`. Its times become
 * estimates, and current disruptions and guidance then apply to it without a connection.
 */
export function retimePastJourney(planned: PlannedJourney, nowMs: number): PlannedJourney {
  const { journey } = planned;
  if (getEpochMs(journey.arriveAt) >= nowMs) return planned;
  const offsetMs = nowMs - getEpochMs(journey.departAt);

  const shiftTime = (time: string) => formatLondonIso(getEpochMs(time) + offsetMs);

  function shiftPeriod<Period extends { departAt: string; arriveAt: string }>(
    period: Period,
  ): Period {
    return {
      ...period,
      departAt: shiftTime(period.departAt),
      arriveAt: shiftTime(period.arriveAt),
    };
  }

  function shiftRide(ride: RouteRide): RouteRide {
    return {
      ...shiftPeriod(ride),
      stops: ride.stops.map((stop) => ({ ...stop, at: shiftTime(stop.at) })),
      // A lift outage applies until the feed drops it; the other kinds expire.
      disruptions: ride.disruptions.filter(({ kind }) => kind === 'lift'),
    };
  }

  const shiftRouteLeg = (leg: RouteLeg) => (isRideLeg(leg) ? shiftRide(leg) : shiftPeriod(leg));

  function shiftFallback({ onwardRoute, ...fallback }: LiftFallback): LiftFallback {
    return {
      ...fallback,
      onwardRoute: onwardRoute && {
        ...onwardRoute,
        legs: onwardRoute.legs.map(shiftRouteLeg),
        arriveAt: shiftTime(onwardRoute.arriveAt),
      },
    };
  }

  function shiftLeg(leg: Leg): Leg {
    return isRideLeg(leg)
      ? { ...shiftRide(leg), liftFallbacks: leg.liftFallbacks.map(shiftFallback) }
      : shiftPeriod(leg);
  }

  return {
    ...planned,
    when: null,
    adjustments: [],
    isRetimed: true,
    journey: {
      ...shiftPeriod(journey),
      legs: journey.legs.map(shiftLeg),
      isApproximate: true,
      farePence: null,
    },
  };
}
