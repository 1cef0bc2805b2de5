import {
  formatLondonIso,
  getEpochMs,
  getServiceDate,
  isBankHoliday,
  isRideLeg,
  MS_PER_MINUTE,
  type Journey,
  type JourneysResponse,
  type ParsedJourneyRequest,
} from '@alight/core';

import { isSameLocation } from '../locations/isSameLocation';
import type { TransitDependencies } from '../TransitDependencies';
import { explainNoJourney } from './explainNoJourney';
import { findJourneys, type JourneyResults } from './findJourneys';
import { buildPlanContext, type PlanContext } from './PlanContext';

/** "Earlier" arrives before every journey with a ride, and "Later" leaves after them all. */
function getPaging(journeys: Journey[]): Pick<JourneysResponse, 'earlier' | 'later'> {
  const rideJourneys = journeys.filter(({ legs }) => legs.some(isRideLeg));
  if (rideJourneys.length === 0) return { earlier: null, later: null };
  const firstArrivalMs = Math.min(...rideJourneys.map(({ arriveAt }) => getEpochMs(arriveAt)));
  const lastDepartureMs = Math.max(...rideJourneys.map(({ departAt }) => getEpochMs(departAt)));
  return {
    earlier: { time: formatLondonIso(firstArrivalMs - MS_PER_MINUTE), timeIs: 'arrive' },
    later: { time: formatLondonIso(lastDepartureMs + MS_PER_MINUTE), timeIs: 'depart' },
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
