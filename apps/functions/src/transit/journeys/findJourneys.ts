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
import { listAdjustments } from './restrictions';
import { searchWithoutLongWait } from './searchWithoutLongWait';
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
  const transit = await searchWithoutLongWait(context, {
    maxCount: MAX_JOURNEY_COUNT - streetJourneys.length,
    maxWalkSeconds:
      (walkingJourney?.durationMin ?? Infinity) * SECONDS_PER_MINUTE * MAX_WALK_FRACTION,
  });
  const adjustments = listAdjustments(context, transit.restrictions);

  const getRank = ({ departAt, arriveAt }: Journey) =>
    context.request.timeIs === 'depart' ? getEpochMs(arriveAt) : -getEpochMs(departAt);
  const journeys = [...describeJourneys(transit), ...streetJourneys]
    .map((journey) => ({ ...journey, isAdjustedForAccess: adjustments.length > 0 }))
    .sort((a, b) => getRank(a) - getRank(b) || a.durationMin - b.durationMin);
  return { journeys: labelJourneys(journeys), adjustments };
}
