import {
  getEpochMs,
  MAX_JOURNEY_COUNT,
  SECONDS_PER_MINUTE,
  type AccessAdjustment,
  type Journey,
} from '@alight/core';

import { describeJourneys } from './describeJourneys';
import { labelJourneys } from './labelJourneys';
import type { PlanContext } from './PlanContext';
import { searchTransit } from './searchTransit';
import { findCycleJourney, findWalkingJourney } from './streetJourneys';

/** A ride is worth offering only if it leaves at most this share of the whole walk. */
const MAX_WALK_FRACTION = 0.7;

export interface JourneyResults {
  journeys: Journey[];
  adjustments: AccessAdjustment[];
}

export async function findJourneys(context: PlanContext): Promise<JourneyResults> {
  const walkingJourney = findWalkingJourney(context);
  const streetJourneys = [walkingJourney, await findCycleJourney(context)].filter(
    (journey) => journey !== undefined,
  );
  const transit = await searchTransit(context, {
    maxCount: MAX_JOURNEY_COUNT - streetJourneys.length,
    maxWalkSeconds:
      (walkingJourney?.durationMin ?? Infinity) * SECONDS_PER_MINUTE * MAX_WALK_FRACTION,
  });

  const getRank = ({ departAt, arriveAt }: Journey) =>
    context.request.timeIs === 'depart' ? getEpochMs(arriveAt) : -getEpochMs(departAt);
  const journeys = [...describeJourneys(context, transit), ...streetJourneys]
    .map((journey) => ({ ...journey, isAdjustedForAccess: transit.adjustments.length > 0 }))
    .sort((a, b) => getRank(a) - getRank(b));
  return { journeys: labelJourneys(journeys), adjustments: transit.adjustments };
}
