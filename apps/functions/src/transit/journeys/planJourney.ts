import {
  formatLondonIso,
  getEpochMs,
  getServiceDate,
  isBankHoliday,
  MS_PER_SECOND,
  type Journey,
  type JourneysResponse,
  type ParsedJourneyRequest,
} from '@alight/core';

import { isSameLocation } from '../locations/isSameLocation';
import type { TransitDependencies } from '../TransitDependencies';
import { explainNoJourney } from './explainNoJourney';
import { findJourneys, type JourneyResults } from './findJourneys';
import { isTransitJourney } from './isTransitJourney';
import { buildPlanContext, type PlanContext } from './PlanContext';

/**
 * Both pages step from the first transit journey. Stepping from an alternative, which can leave
 * much later, would skip departures of the best route.
 */
function getPaging(journeys: Journey[]): Pick<JourneysResponse, 'earlier' | 'later'> {
  const journey = journeys.find(isTransitJourney);
  if (!journey) return { earlier: null, later: null };
  return {
    earlier: {
      time: formatLondonIso(getEpochMs(journey.arriveAt) - MS_PER_SECOND),
      timeIs: 'arrive',
    },
    later: {
      time: formatLondonIso(getEpochMs(journey.departAt) + MS_PER_SECOND),
      timeIs: 'depart',
    },
  };
}

/** Boxing Day has a reduced service even when its bank holiday moves to a weekday. */
function hasHolidayService(date: string): boolean {
  return isBankHoliday(date) || date.endsWith('-12-26');
}

function buildResponse(
  { network, disruptions, referenceMs }: PlanContext,
  results: JourneyResults,
): JourneysResponse {
  const instants = [referenceMs, ...results.journeys.map(({ departAt }) => departAt)];
  return {
    ...results,
    ...getPaging(results.journeys),
    isApproximate: network.timetable.isApproximate,
    isBankHoliday: [...new Set(instants.map(getServiceDate))].some(hasHolidayService),
    liftStatusUpdatedAt: disruptions.isLiftStatusAvailable ? disruptions.liftStatusUpdatedAt : null,
  };
}

export async function planJourney(
  dependencies: TransitDependencies,
  request: ParsedJourneyRequest,
): Promise<JourneysResponse> {
  const context = buildPlanContext(dependencies, request, await dependencies.feed.getDisruptions());
  if (isSameLocation(context.from, context.to)) {
    return { ...buildResponse(context, { journeys: [], adjustments: [] }), reason: 'sameLocation' };
  }
  const response = buildResponse(context, await findJourneys(context));
  return response.journeys.length > 0
    ? response
    : { ...response, ...(await explainNoJourney(context)) };
}
