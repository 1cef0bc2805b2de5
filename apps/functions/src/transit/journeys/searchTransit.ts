import { getLondonDate, getServiceDate, isStepFreeRequired } from '@alight/core';
import { isChristmasDay, type SearchSpace } from '@alight/routing';

import { findCandidateWithoutMainLine, listCandidates, type Candidate } from './candidates';
import { relaxLiftFaults } from './liftFaults';
import { buildUsualSpace, type PlanContext } from './PlanContext';
import { priceCandidate, type PricedCandidate } from './priceCandidate';
import { removePointlessCandidates } from './removePointlessCandidates';
import {
  applyRestrictions,
  buildInitialRestrictions,
  findFurtherRestrictions,
  isEndRestricted,
  type Restrictions,
} from './restrictions';
import { getSecondRouteSlackSeconds, selectCandidates } from './selectCandidates';

export interface TransitResult {
  /** The times of `candidates` count from its `referenceMs`. */
  context: PlanContext;
  /** The fastest comes first. */
  candidates: PricedCandidate[];
  /** The space in which `candidates` were found. */
  space: SearchSpace;
  restrictions: Restrictions;
}

export interface TransitLimits {
  maxCount: number;
  /** A journey that walks for longer than this is no better than walking all the way. */
  maxWalkSeconds: number;
}

function isDirectRide({ from, to }: PlanContext, { siteIdsByRide }: Candidate): boolean {
  const [siteIds] = siteIdsByRide;
  return siteIds![0] === from.id && siteIds!.at(-1) === to.id;
}

/** The closure runs from midnight until the first service of the next day. */
export function isChristmasClosure({ referenceMs }: PlanContext): boolean {
  return [getLondonDate(referenceMs), getServiceDate(referenceMs)].some(isChristmasDay);
}

function selectWithinLimits(
  context: PlanContext,
  candidates: Candidate[],
  { maxCount, maxWalkSeconds }: TransitLimits,
): PricedCandidate[] {
  const shouldMinimizeLifts = isStepFreeRequired(context.request.access);
  const usefulCandidates = removePointlessCandidates(
    candidates.filter(
      (candidate) => candidate.walkSeconds <= maxWalkSeconds || isDirectRide(context, candidate),
    ),
    shouldMinimizeLifts,
  );
  const pricedCandidates = usefulCandidates.map((candidate) => priceCandidate(context, candidate));
  return selectCandidates(pricedCandidates, maxCount, shouldMinimizeLifts);
}

/**
 * Searches, then searches again for as long as a result meets a closure, a broken lift or a
 * cancellation. Each pass adds at least one restriction from a finite set, so the loop ends.
 */
async function searchUntilUsable(
  context: PlanContext,
  usualSpace: SearchSpace,
  restrictions: Restrictions,
  limits: TransitLimits,
): Promise<TransitResult> {
  const space = applyRestrictions(context, usualSpace, restrictions);
  const candidates = selectWithinLimits(context, listCandidates(context, space), limits);
  const furtherRestrictions = await findFurtherRestrictions(context, candidates, restrictions);
  return furtherRestrictions
    ? searchUntilUsable(context, usualSpace, furtherRestrictions, limits)
    : { context, candidates, space, restrictions };
}

/** The second route is optional, so it is dropped if it would restrict the first. */
async function addSecondRoute(
  result: TransitResult,
  limits: TransitLimits,
): Promise<TransitResult> {
  const { context, space, restrictions } = result;
  const [fastest, second] = result.candidates;
  if (!fastest || second) return result;
  const slackSeconds = getSecondRouteSlackSeconds(fastest);
  const other = findCandidateWithoutMainLine(context, space, fastest, slackSeconds);
  if (!other || (await findFurtherRestrictions(context, [other], restrictions))) return result;
  return { ...result, candidates: selectWithinLimits(context, [fastest, other], limits) };
}

/**
 * For a disruption that leaves an end of the journey with no usable stop. Tries longer walks, and
 * then the platforms of the excluded stations that need no broken lift.
 */
async function searchWithRelaxedEnds(
  { context, restrictions }: TransitResult,
  usualSpace: SearchSpace,
  limits: TransitLimits,
): Promise<TransitResult> {
  const widenedSpace = buildUsualSpace(context, { shouldWalkFurther: true });
  const result = await searchUntilUsable(context, widenedSpace, restrictions, limits);
  const { liftFaults } = result.restrictions;
  if (result.candidates.length > 0 || !liftFaults?.blockingLiftIds.length) return result;

  const relaxedRestrictions = { ...result.restrictions, liftFaults: relaxLiftFaults(liftFaults) };
  const relaxedResult = await searchUntilUsable(context, usualSpace, relaxedRestrictions, limits);
  return relaxedResult.candidates.length > 0 ? relaxedResult : result;
}

export async function searchTransit(
  context: PlanContext,
  limits: TransitLimits,
): Promise<TransitResult> {
  const space = buildUsualSpace(context);
  const restrictions = buildInitialRestrictions(context);
  if (isChristmasClosure(context)) return { context, candidates: [], space, restrictions };

  const result = await searchUntilUsable(context, space, restrictions, limits);
  if (result.candidates.length > 0) return addSecondRoute(result, limits);
  return isEndRestricted(context, space, result.restrictions)
    ? searchWithRelaxedEnds(result, space, limits)
    : result;
}
