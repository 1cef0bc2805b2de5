import { getPlannerEffect, isLineStatusInForce, isStepFreeRequired } from '@alight/core';
import {
  buildItinerary,
  CHANGE_PENALTY_SECONDS,
  excludeLines,
  findItineraries,
  getEndSeconds,
  getGeneralizedCost,
  getSiteId,
  listRideCalls,
  scheduleItinerary,
  searchLowestCostPath,
  type Itinerary,
  type SearchSpace,
  type TimetableLine,
} from '@alight/routing';

import { getPlanEpochMs, type PlanContext } from './PlanContext';

const RIDE_PENALTY_SECONDS = 60;
const SLOW_RIDE_PENALTY_SECONDS = 180;

/** An itinerary with the figures by which the results are chosen. */
export interface Candidate extends Itinerary {
  /** The arrival, or the negated departure of an arrive-by request: lower is better. */
  endSeconds: number;
  generalizedCost: number;
  /** At any one change, without the walk. */
  longestWaitSeconds: number;
  /** The stations and bus stops that each ride calls at. */
  siteIdsByRide: string[][];
  /** Passes a site twice, or rides through the origin or destination. */
  doublesBack: boolean;
  /** What the rides must save to be worth taking: more for a bus, and under an access option. */
  ridePenaltySeconds: number;
  /** Uses a line with severe delays, or with a part closure of unknown extent. */
  isUnreliable: boolean;
}

type Interval = Pick<Itinerary, 'departSeconds' | 'arriveSeconds'>;

export function getDurationSeconds({ departSeconds, arriveSeconds }: Interval): number {
  return arriveSeconds - departSeconds;
}

function getLongestWaitSeconds({ rides, transfers }: Itinerary): number {
  const waitsSeconds = transfers.map(
    ({ seconds }, index) => rides[index + 1]!.departSeconds - rides[index]!.arriveSeconds - seconds,
  );
  return Math.max(0, ...waitsSeconds);
}

function isLineUnreliable(context: PlanContext, line: TimetableLine, times: Interval): boolean {
  const statuses = context.disruptions.statusesByLineId.get(line.id) ?? [];
  return statuses.some(
    (status) =>
      getPlannerEffect(status, line.mode) === 'offerAlternative' &&
      isLineStatusInForce(
        status,
        getPlanEpochMs(context, times.departSeconds),
        getPlanEpochMs(context, times.arriveSeconds),
      ),
  );
}

/** A loop within one ride and a change at one site are not repeats. */
function hasRepeatedSite(siteIdsByRide: string[][]): boolean {
  const earlierSiteIds = new Set<string>();
  let changeSiteId: string | undefined;
  for (const siteIds of siteIdsByRide) {
    const onwardSiteIds =
      siteIds[0] === changeSiteId ? siteIds.filter((siteId) => siteId !== changeSiteId) : siteIds;
    if (onwardSiteIds.some((siteId) => earlierSiteIds.has(siteId))) return true;
    for (const siteId of siteIds) earlierSiteIds.add(siteId);
    changeSiteId = siteIds.at(-1);
  }
  return false;
}

function getRidePenaltySeconds({ profile }: PlanContext, { mode }: TimetableLine): number {
  return mode === 'bus' || profile !== 'unrestricted'
    ? SLOW_RIDE_PENALTY_SECONDS
    : RIDE_PENALTY_SECONDS;
}

function buildCandidate(context: PlanContext, itinerary: Itinerary): Candidate {
  const { timetable } = context.network;
  const { rides } = itinerary;
  const siteIdsByRide = rides.map((ride) =>
    listRideCalls(ride).map((callIndex) => getSiteId(timetable.getCallStop(callIndex))),
  );
  return {
    ...itinerary,
    endSeconds: getEndSeconds(itinerary, context.direction),
    generalizedCost: getGeneralizedCost(itinerary, context.direction),
    longestWaitSeconds: getLongestWaitSeconds(itinerary),
    siteIdsByRide,
    doublesBack: hasRepeatedSite([[context.from.id], ...siteIdsByRide, [context.to.id]]),
    ridePenaltySeconds: rides.reduce(
      (sum, { lineIndex }) => sum + getRidePenaltySeconds(context, timetable.lines[lineIndex]!),
      0,
    ),
    isUnreliable: rides.some((ride) =>
      isLineUnreliable(context, timetable.lines[ride.lineIndex]!, ride),
    ),
  };
}

function searchCandidates(context: PlanContext, space: SearchSpace): Candidate[] {
  const { network, direction, request } = context;
  const shouldMinimizeLifts = isStepFreeRequired(request.access);
  return findItineraries(network.router.raptor, { space, direction, shouldMinimizeLifts }).map(
    (itinerary) => buildCandidate(context, itinerary),
  );
}

/** If any candidate uses an unreliable line, the best ones without such lines are included. */
export function listCandidates(context: PlanContext, space: SearchSpace): Candidate[] {
  const candidates = searchCandidates(context, space);
  const unreliable = candidates.find(({ isUnreliable }) => isUnreliable);
  if (!unreliable) return candidates;
  const reliableSpace = excludeLines(space, (line) => isLineUnreliable(context, line, unreliable));
  return [...candidates, ...searchCandidates(context, reliableSpace)];
}

/** Avoids the line of the longest ride of `fastest`, and ends at most `slackSeconds` after it. */
export function findCandidateWithoutMainLine(
  context: PlanContext,
  space: SearchSpace,
  fastest: Candidate,
  slackSeconds: number,
): Candidate | undefined {
  const { network, direction } = context;
  const [mainRide] = fastest.rides.toSorted(
    (a, b) => getDurationSeconds(b) - getDurationSeconds(a),
  );
  const mainLine = network.timetable.lines[mainRide!.lineIndex];
  const path = searchLowestCostPath(
    network.router.raptor,
    { space: excludeLines(space, (line) => line === mainLine), direction },
    {
      horizonSeconds: fastest.endSeconds + slackSeconds,
      ridePenaltySeconds: CHANGE_PENALTY_SECONDS,
    },
  );
  const itinerary =
    path &&
    scheduleItinerary(network.timetable, space, buildItinerary(space, path.rides), direction);
  return itinerary && buildCandidate(context, itinerary);
}
