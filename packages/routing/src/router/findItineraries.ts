import { groupItems, SECONDS_PER_MINUTE, TRANSIT_MODES, type TransitMode } from '@alight/core';

import type { Timetable, TimetableLine } from '../timetable';
import { getEndSeconds, negateSeconds, reverseDirection, type Direction } from './direction';
import { estimateRemainingSeconds } from './estimateRemainingSeconds';
import { buildItinerary, scheduleItinerary, type Itinerary } from './Itinerary';
import type { Raptor } from './Raptor';
import { searchFastestPath } from './searchFastestPath';
import type { SearchQuery, SearchSpace } from './SearchQuery';
import { UNREACHABLE } from './StopLabels';
import type { WalkingRates } from './TransferModel';

/** How much later than the fastest an alternative route may end. */
const SLACK_SECONDS = 12 * SECONDS_PER_MINUTE;
export const CHANGE_PENALTY_SECONDS = 4 * SECONDS_PER_MINUTE;
const WALK_PENALTY_FACTOR = 0.5;
const LIFT_PENALTY_SECONDS = 5 * SECONDS_PER_MINUTE;
const LEAST_WALKING_FACTOR = 3;
/** A cheaper or simpler journey may take twice as long, up to this much more. */
const MAX_EXTRA_SECONDS = 30 * SECONDS_PER_MINUTE;
/** A cheaper train can be both slower and half-hourly. */
const RAIL_EXTRA_SECONDS = 50 * SECONDS_PER_MINUTE;
const MAX_SIMPLE_RIDE_COUNT = 2;
const BUS_FARE_MODES: TransitMode[] = ['bus', 'tram'];
/** National Rail has its own fares, and the Elizabeth line has a premium at Heathrow. */
const HIGHER_FARE_MODES: TransitMode[][] = [['national-rail'], ['national-rail', 'elizabeth-line']];
const MAX_ITINERARY_COUNT = 16;
/** A journey that ends later than this has usually waited for the first service of the day. */
const LONG_JOURNEY_SECONDS = 150 * SECONDS_PER_MINUTE;

interface SlowerSearch {
  modes: readonly TransitMode[];
  maxRideCount: number;
  /** Extends the deadline. */
  extraSeconds: number;
}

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
  const getLinesKey = ({ rides }: Itinerary) => rides.map(({ lineIndex }) => lineIndex).join();
  return Array.from(groupItems(sorted, getLinesKey).values(), ([best]) => best);
}

/** Itineraries with the same lines and stops would be scheduled on the same trips. */
function removeRepeatedRoutes(itineraries: Itinerary[]): Itinerary[] {
  const getRouteKey = ({ rides }: Itinerary) =>
    rides.map((ride) => `${ride.lineIndex} ${ride.fromStopIndex} ${ride.toStopIndex}`).join();
  return Array.from(groupItems(itineraries, getRouteKey).values(), ([first]) => first);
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
  return { ...query, space, startSeconds: query.startSeconds - penaltySeconds };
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

/** Lists the searches for cheaper or simpler journeys, for which travellers accept a longer time. */
function listSlowerSearches(timetable: Timetable, fastest: Itinerary): SlowerSearch[] {
  const { rides, departSeconds, arriveSeconds } = fastest;
  const extraSeconds = Math.min(arriveSeconds - departSeconds, MAX_EXTRA_SECONDS);
  const usedModes = rides.map(({ lineIndex }) => timetable.lines[lineIndex]!.mode);
  const byBus = { modes: BUS_FARE_MODES, extraSeconds, maxRideCount: MAX_SIMPLE_RIDE_COUNT };
  const withFewerRides = {
    modes: TRANSIT_MODES,
    extraSeconds,
    maxRideCount: Math.min(rides.length - 1, MAX_SIMPLE_RIDE_COUNT),
  };
  const byCheaperRail = HIGHER_FARE_MODES.filter((modes) =>
    modes.some((mode) => usedModes.includes(mode)),
  ).map((excludedModes) => ({
    modes: TRANSIT_MODES.filter((mode) => mode !== 'bus' && !excludedModes.includes(mode)),
    extraSeconds: RAIL_EXTRA_SECONDS,
    maxRideCount: MAX_SIMPLE_RIDE_COUNT + 1,
  }));
  return [byBus, withFewerRides, ...byCheaperRail];
}

/**
 * Finds the fastest path. If it could start much later, the returned query does: with hours to
 * spare, every stop in the network would be on some alternative.
 */
function searchFromUsefulStart(raptor: Raptor, space: SearchSpace, direction: Direction) {
  const result = searchFastestPath(raptor, { space, direction });
  if (!result || result.path.endSeconds <= LONG_JOURNEY_SECONDS) return result;
  const latest = searchFastestPath(raptor, {
    space,
    direction: reverseDirection(direction),
    startSeconds: -result.path.endSeconds,
  })!;
  const startSeconds = -latest.path.endSeconds - MAX_EXTRA_SECONDS;
  return startSeconds > 0 ? searchFastestPath(raptor, { space, direction, startSeconds }) : result;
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
  const result = searchFromUsefulStart(raptor, space, direction);
  if (!result) return [];
  const { startSeconds } = result.query;
  const deadlineSeconds = result.path.endSeconds + SLACK_SECONDS;
  const searchItineraries = (query: SearchQuery, maxRideCount = result.path.rides.length + 1) =>
    raptor.findPaths(query, maxRideCount).map(({ rides }) => buildItinerary(space, rides));

  const estimates = estimateRemainingSeconds(timetable, result.path, result.query);
  const outward = searchItineraries({
    ...result.query,
    deadlineSeconds,
    slackSeconds: SLACK_SECONDS,
    shouldSetAllLabels: true,
    lowerBounds: estimates,
  });
  const inward = searchItineraries({
    space,
    direction: reverseDirection(direction),
    startSeconds: -deadlineSeconds,
    deadlineSeconds: negateSeconds(startSeconds),
    slackSeconds: UNREACHABLE,
    shouldSetAllLabels: true,
    limits: raptor.buildOppositeLimits(),
  });
  const limits = raptor.buildOppositeLimits();
  const query = { space, direction, startSeconds, deadlineSeconds, slackSeconds: 0, limits };
  const fastest = outward[0]!;
  const variants = listVariantQueries(timetable, query, fastest, shouldMinimizeLifts).flatMap(
    (variant) => searchItineraries(variant),
  );

  const slower = listSlowerSearches(timetable, fastest).flatMap(
    ({ modes, maxRideCount, extraSeconds }) =>
      searchItineraries(
        {
          ...result.query,
          space: excludeLines(space, ({ mode }) => !modes.includes(mode)),
          deadlineSeconds: deadlineSeconds + extraSeconds,
          lowerBounds: estimates,
        },
        maxRideCount,
      ),
  );

  const fastestByRideCount = outward.filter(
    (itinerary) =>
      itinerary === outward.find(({ rides }) => rides.length <= itinerary.rides.length),
  );
  const others = keepBestByLines([...outward, ...inward], direction).slice(0, MAX_ITINERARY_COUNT);
  return removeRepeatedRoutes([...fastestByRideCount, ...variants, ...slower, ...others]).flatMap(
    (itinerary) => scheduleItinerary(timetable, space, itinerary, direction) ?? [],
  );
}
