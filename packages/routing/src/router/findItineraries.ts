import { SECONDS_PER_MINUTE } from '@alight/core';

import type { Timetable, TimetableLine } from '../timetable';
import { getEndSeconds, reverseDirection, type Direction } from './direction';
import { buildItinerary, scheduleItinerary, type Itinerary } from './Itinerary';
import { TYPICAL_BOUND_RATIO } from './lowerBounds';
import type { Raptor } from './Raptor';
import { listRideCalls } from './Ride';
import { searchFastestPath } from './searchFastestPath';
import type { Path, SearchQuery, SearchSpace } from './SearchQuery';
import { UNREACHABLE } from './StopLabels';
import type { WalkingRates } from './TransferModel';

/** How much later than the fastest an alternative route may end. */
const SLACK_SECONDS = 12 * SECONDS_PER_MINUTE;
const CHANGE_PENALTY_SECONDS = 4 * SECONDS_PER_MINUTE;
const WALK_PENALTY_FACTOR = 0.5;
const LIFT_PENALTY_SECONDS = 5 * SECONDS_PER_MINUTE;
const LEAST_WALKING_FACTOR = 3;
const MAX_BUS_RIDE_COUNT = 2;
const MAX_ITINERARY_COUNT = 16;

export interface ItineraryQuery {
  space: SearchSpace;
  direction: Direction;
  shouldMinimizeLifts: boolean;
}

/** The end time plus penalties for changes and walking, in seconds. Lower is better. */
export function getGeneralizedCost(itinerary: Itinerary, direction: Direction): number {
  const { rides, walkSeconds } = itinerary;
  return (
    getEndSeconds(itinerary, direction) +
    (rides.length - 1) * CHANGE_PENALTY_SECONDS +
    walkSeconds * WALK_PENALTY_FACTOR
  );
}

export function excludeLines(
  space: SearchSpace,
  isExcluded: (line: TimetableLine) => boolean,
): SearchSpace {
  return { ...space, filter: space.filter.excludeLines(isExcluded) };
}

/** Keeps the itinerary of lowest generalized cost for each sequence of lines, lowest first. */
function keepBestByLines(itineraries: Itinerary[], direction: Direction): Itinerary[] {
  const sorted = [...itineraries].sort(
    (a, b) => getGeneralizedCost(a, direction) - getGeneralizedCost(b, direction),
  );
  const bestByLines = new Map<string, Itinerary>();
  for (const itinerary of sorted) {
    const key = itinerary.rides.map(({ lineIndex }) => lineIndex).join();
    if (!bestByLines.has(key)) bestByLines.set(key, itinerary);
  }
  return [...bestByLines.values()];
}

/**
 * Adds a penalty to the walks of `query`. It starts earlier by the penalty of `fastest`, so that
 * every route with a smaller penalty stays within the query's limits.
 */
function penalizeWalks(
  query: SearchQuery,
  fastest: Itinerary,
  rates: Partial<WalkingRates>,
): SearchQuery {
  const space = { ...query.space, transfers: query.space.transfers.raiseRates(rates) };
  const penaltySeconds = buildItinerary(space, fastest.rides).walkSeconds - fastest.walkSeconds;
  return { ...query, space, startSeconds: -penaltySeconds };
}

function listVariantQueries(
  timetable: Timetable,
  query: SearchQuery,
  fastest: Itinerary,
  shouldMinimizeLifts: boolean,
): SearchQuery[] {
  const { space } = query;
  const { secondsPerMeter, stationTimeFactor } = space.transfers.rates;

  const withoutOneLine = fastest.rides
    .map(({ lineIndex }) => timetable.lines[lineIndex]!)
    .filter(({ mode }) => mode !== 'bus')
    .map((usedLine) => ({ ...query, space: excludeLines(space, (line) => line === usedLine) }));
  const leastWalking = penalizeWalks(query, fastest, {
    secondsPerMeter: secondsPerMeter * LEAST_WALKING_FACTOR,
    stationTimeFactor: stationTimeFactor * LEAST_WALKING_FACTOR,
  });
  const fewestLifts =
    shouldMinimizeLifts && fastest.liftCount > 0
      ? [penalizeWalks(query, fastest, { secondsPerLift: LIFT_PENALTY_SECONDS })]
      : [];
  return [...withoutOneLine, leastWalking, ...fewestLifts];
}

/** Buses and trams have the lowest fare and need no lift, so they may take twice as long. */
function buildBusQuery(query: SearchQuery, fastest: Itinerary): SearchQuery {
  return {
    ...query,
    space: excludeLines(query.space, ({ mode }) => mode !== 'bus' && mode !== 'tram'),

    deadlineSeconds: query.deadlineSeconds + fastest.arriveSeconds - fastest.departSeconds,
  };
}

/**
 * Scales the lower bounds by the least ratio that the fastest path has to them. They are then
 * estimates, which can lose an alternative; the fastest path's own stops keep their bounds.
 */
function estimateRemainingSeconds(
  timetable: Timetable,
  path: Path,
  query: SearchQuery,
): Int32Array {
  const { direction } = query;
  const lowerBounds = query.lowerBounds!;
  const ratios = path.rides.map((ride) => {
    const remainingSeconds = path.endSeconds + getEndSeconds(ride, reverseDirection(direction));
    const stopIndex = direction.sign > 0 ? ride.fromStopIndex : ride.toStopIndex;
    return remainingSeconds / Math.max(1, lowerBounds[stopIndex]!);
  });
  const ratio = Math.min(TYPICAL_BOUND_RATIO, ...ratios);

  const estimates = new Int32Array(lowerBounds.length);
  for (let stopIndex = 0; stopIndex < estimates.length; stopIndex++) {
    estimates[stopIndex] = lowerBounds[stopIndex]! * ratio;
  }
  for (const callIndex of path.rides.flatMap(listRideCalls)) {
    const stopIndex = timetable.getCallStopIndex(callIndex);
    estimates[stopIndex] = lowerBounds[stopIndex]!;
  }
  return estimates;
}

/**
 * Finds the fastest itinerary and candidates for the alternatives to it. The inward search runs
 * within the labels of the outward one, which leaves the stops that can be on a journey within
 * `SLACK_SECONDS` of the fastest; the variants search only those.
 */
export function findItineraries(
  raptor: Raptor,
  { space, direction, shouldMinimizeLifts }: ItineraryQuery,
): Itinerary[] {
  const { timetable } = raptor;
  const result = searchFastestPath(raptor, { space, direction });
  if (!result) return [];
  const deadlineSeconds = result.path.endSeconds + SLACK_SECONDS;
  const searchItineraries = (query: SearchQuery, maxRideCount = result.path.rides.length + 1) =>
    raptor.findPaths(query, maxRideCount).map(({ rides }) => buildItinerary(space, rides));

  const outward = searchItineraries({
    ...result.query,
    deadlineSeconds,
    slackSeconds: SLACK_SECONDS,
    lowerBounds: estimateRemainingSeconds(timetable, result.path, result.query),
  });
  const inward = searchItineraries({
    space,
    direction: reverseDirection(direction),
    startSeconds: -deadlineSeconds,
    deadlineSeconds: 0,
    slackSeconds: UNREACHABLE,
    limits: raptor.buildOppositeLimits(),
  });
  const limits = raptor.buildOppositeLimits();
  const query = { space, direction, startSeconds: 0, deadlineSeconds, slackSeconds: 0, limits };
  const fastest = outward[0]!;
  const variants = listVariantQueries(timetable, query, fastest, shouldMinimizeLifts).flatMap(
    (variant) => searchItineraries(variant),
  );
  const byBus = searchItineraries(
    buildBusQuery({ ...result.query, deadlineSeconds }, fastest),
    MAX_BUS_RIDE_COUNT,
  );

  const fastestByRideCount = outward.filter(
    (itinerary) =>
      itinerary === outward.find(({ rides }) => rides.length <= itinerary.rides.length),
  );
  const others = keepBestByLines([...outward, ...inward], direction).slice(0, MAX_ITINERARY_COUNT);
  return [...new Set([...fastestByRideCount, ...variants, ...byBus, ...others])].flatMap(
    (itinerary) => scheduleItinerary(timetable, space, itinerary, direction) ?? [],
  );
}
