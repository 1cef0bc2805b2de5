import {
  getLondonDate,
  getServiceDate,
  isStepFreeRequired,
  SECONDS_PER_HOUR,
  type AccessAdjustment,
  type Lift,
} from '@alight/core';
import { isChristmasDay, type SearchSpace } from '@alight/routing';

import { listCancelledTrips } from './cancellations';
import { listCandidates, type Candidate } from './candidates';
import {
  applyClosures,
  isClosureInForce,
  isClosureOnRide,
  listClosures,
  type Closure,
} from './closures';
import { listBlockingLifts, listLiftStationIds, removeLifts, takesBrokenLift } from './liftFaults';
import type { PlanContext } from './PlanContext';
import { selectCandidates } from './selectCandidates';

/** A closure that lasts this long from the requested time is applied before the first search. */
const LASTING_CLOSURE_SECONDS = 6 * SECONDS_PER_HOUR;

export interface TransitResult {
  candidates: Candidate[];
  /** The space in which `candidates` were found. */
  space: SearchSpace;
  adjustments: AccessAdjustment[];
}

export interface TransitLimits {
  maxCount: number;
  /** A journey that walks for longer than this is no better than walking all the way. */
  maxWalkSeconds: number;
}

interface Restrictions {
  closures: Closure[];
  areBrokenLiftsRemoved: boolean;
  /** The broken lifts that a result depended on. Their stations are excluded. */
  blockingLifts: Lift[];
  cancelledTrips: number[];
}

function applyRestrictions(
  context: PlanContext,
  space: SearchSpace,
  restrictions: Restrictions,
): SearchSpace {
  const { closures, areBrokenLiftsRemoved, blockingLifts, cancelledTrips } = restrictions;
  const filter = applyClosures(space.filter, closures)
    .excludeSites(
      listLiftStationIds(
        context,
        blockingLifts.map(({ id }) => id),
      ),
    )
    .excludeTrips(cancelledTrips);
  const removedLiftIds = areBrokenLiftsRemoved ? context.brokenLiftIds : [];
  return removeLifts(context, { ...space, filter }, removedLiftIds, context.stationAccess);
}

/** Returns the restrictions that `candidates` turn out to need, or `undefined` if all are usable. */
async function findFurtherRestrictions(
  context: PlanContext,
  candidates: Candidate[],
  allClosures: Closure[],
  restrictions: Restrictions,
): Promise<Restrictions | undefined> {
  const rides = candidates.flatMap((candidate) => candidate.rides);
  const closures = allClosures.filter(
    (closure) =>
      restrictions.closures.includes(closure) ||
      rides.some((ride) => isClosureOnRide(context, closure, ride)),
  );
  if (closures.length > restrictions.closures.length) return { ...restrictions, closures };

  if (
    !restrictions.areBrokenLiftsRemoved &&
    candidates.some((candidate) => takesBrokenLift(context, candidate))
  ) {
    const blockingLifts = new Set(
      candidates.flatMap((candidate) => listBlockingLifts(context, candidate)),
    );
    return { ...restrictions, areBrokenLiftsRemoved: true, blockingLifts: [...blockingLifts] };
  }

  const cancelledTrips = await listCancelledTrips(context, candidates);
  if (cancelledTrips.length === 0) return undefined;
  return { ...restrictions, cancelledTrips: [...restrictions.cancelledTrips, ...cancelledTrips] };
}

function listAdjustments(
  context: PlanContext,
  { closures, blockingLifts }: Restrictions,
): AccessAdjustment[] {
  const { stations } = context.network;
  const noticeStationIds = closures.flatMap((closure) =>
    closure.type === 'station' && closure.notice.effect === 'noStepFreeAccess'
      ? closure.notice.stationId
      : [],
  );
  const liftStationIds = listLiftStationIds(
    context,
    blockingLifts.map(({ id }) => id),
  );
  return [...new Set([...liftStationIds, ...noticeStationIds])].map((stationId) => ({
    stationId,
    stationName: stations.findStation(stationId)!.name,
    lifts: blockingLifts
      .filter(({ id }) => stations.findLift(id)?.stationId === stationId)
      .map(({ id, name }) => ({ id, name })),
  }));
}

/** An access notice is left out, so that it marks the results only if it changes them. */
function isLastingClosure(context: PlanContext, closure: Closure): boolean {
  if (closure.type === 'station' && closure.notice.effect !== 'closed') return false;
  return [0, context.direction.sign * LASTING_CLOSURE_SECONDS].every((seconds) =>
    isClosureInForce(context, closure, seconds),
  );
}

function isDirectRide({ from, to }: PlanContext, { siteIdsByRide }: Candidate): boolean {
  const [siteIds] = siteIdsByRide;
  return siteIds![0] === from.id && siteIds!.at(-1) === to.id;
}

/** The closure runs from midnight until the first service of the next day. */
export function isChristmasClosure({ referenceMs }: PlanContext): boolean {
  return [getLondonDate(referenceMs), getServiceDate(referenceMs)].some(isChristmasDay);
}

/**
 * Searches, then searches again for as long as a result meets a closure, a broken lift or a
 * cancellation. Each pass adds at least one restriction from a finite set, so the loop ends.
 */
export async function searchTransit(
  context: PlanContext,
  { maxCount, maxWalkSeconds }: TransitLimits,
): Promise<TransitResult> {
  const { network, request, from, to, referenceMs } = context;
  const usualSpace = network.router.buildSearchSpace(from, to, referenceMs, request);
  if (isChristmasClosure(context)) return { candidates: [], space: usualSpace, adjustments: [] };

  const allClosures = listClosures(context);
  let restrictions: Restrictions = {
    closures: allClosures.filter((closure) => isLastingClosure(context, closure)),
    areBrokenLiftsRemoved: false,
    blockingLifts: [],
    cancelledTrips: [],
  };
  for (;;) {
    const space = applyRestrictions(context, usualSpace, restrictions);
    const candidates = selectCandidates(
      listCandidates(context, space).filter(
        (candidate) => candidate.walkSeconds <= maxWalkSeconds || isDirectRide(context, candidate),
      ),
      maxCount,
      isStepFreeRequired(request.access),
    );
    const furtherRestrictions = await findFurtherRestrictions(
      context,
      candidates,
      allClosures,
      restrictions,
    );
    if (!furtherRestrictions)
      return { candidates, space, adjustments: listAdjustments(context, restrictions) };
    restrictions = furtherRestrictions;
  }
}
