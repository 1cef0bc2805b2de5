import {
  addDays,
  DEFAULT_TRAVEL_OPTIONS,
  formatLondonIso,
  getLondonEpochMs,
  getServiceDate,
  isCustomOptions,
  SECONDS_PER_HOUR,
  travelOptionsSchema,
  type JourneysResponse,
  type JourneySuggestion,
  type NoJourneyReason,
  type TravelOptions,
} from '@alight/core';

import type { Disruptions } from '../../live-feed';
import { findJourneys } from './findJourneys';
import { buildPlanContext, type PlanContext } from './PlanContext';
import { isChristmasClosure } from './searchTransit';

const SUGGESTED_CLOCK_SECONDS = 9 * SECONDS_PER_HOUR;
/** Enough to pass Easter, the longest run of days without a weekday service. */
const SUGGESTED_DAY_OFFSETS = [1, 2, 3, 4, 5];

interface Relaxation {
  reason: NoJourneyReason;
  suggestion: JourneySuggestion;
}

/** Smallest change first. Each keeps the earlier ones, and access is given up last. */
function listOptionRelaxations({ request }: PlanContext): Relaxation[] {
  const changes: [NoJourneyReason, Partial<TravelOptions>][] = [
    ['modes', { modes: [...new Set([...DEFAULT_TRAVEL_OPTIONS.modes, ...request.modes])] }],
    [
      'boardingLimits',
      {
        access: [
          ...new Set(
            request.access.map((option) =>
              option === 'stepFreeVehicle' ? 'stepFreePlatform' : option,
            ),
          ),
        ],
        maxGapMm: undefined,
        maxStepMm: undefined,
      },
    ],
    ['access', { access: [] }],
  ];
  let options = travelOptionsSchema.parse(request);
  return changes.flatMap(([reason, change]) => {
    const previousOptions = options;
    options = { ...options, ...change };
    return isCustomOptions(options, previousOptions) ? { reason, suggestion: { options } } : [];
  });
}

function listTimeRelaxations({ referenceMs }: PlanContext): Relaxation[] {
  return SUGGESTED_DAY_OFFSETS.map((dayOffset) => {
    const date = addDays(getServiceDate(referenceMs), dayOffset);
    const time = formatLondonIso(getLondonEpochMs(date, SUGGESTED_CLOCK_SECONDS));
    return { reason: 'noService', suggestion: { when: { time, timeIs: 'depart' } } };
  });
}

async function hasJourney(
  context: PlanContext,
  { options, when }: JourneySuggestion,
  disruptions?: Partial<Disruptions>,
): Promise<boolean> {
  const request = { ...context.request, ...options, ...when };
  const { journeys } = await findJourneys(
    buildPlanContext(context, request, { ...context.disruptions, ...disruptions }),
  );
  return journeys.length > 0;
}

async function findRelaxation(context: PlanContext): Promise<Relaxation | undefined> {
  for (const relaxation of [...listOptionRelaxations(context), ...listTimeRelaxations(context)]) {
    if (await hasJourney(context, relaxation.suggestion)) return relaxation;
  }
  return undefined;
}

/** Finds a cause that is not part of the request. */
async function findExternalReason(context: PlanContext): Promise<NoJourneyReason | undefined> {
  if (isChristmasClosure(context)) return 'christmasDay';
  if (
    !(await hasJourney(
      context,
      {},
      { liftOutages: [], stationNotices: [], statusesByLineId: new Map() },
    ))
  )
    return undefined;
  return (await hasJourney(context, {}, { liftOutages: [] })) ? 'liftOutage' : 'disruption';
}

/** Names the cause of an empty result, and a change to the request that is known to give one. */
export async function explainNoJourney(
  context: PlanContext,
): Promise<Pick<JourneysResponse, 'reason' | 'suggestion'>> {
  const relaxation = await findRelaxation(context);
  const reason = (await findExternalReason(context)) ?? relaxation?.reason ?? 'noRoute';
  return { reason, suggestion: relaxation?.suggestion };
}
