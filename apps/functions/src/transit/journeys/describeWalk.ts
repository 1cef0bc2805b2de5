import type { Location, StreetLeg } from '@alight/core';
import { findWalk, isStairFree, type Walk } from '@alight/routing';

import { describeTimes } from './describeTimes';
import type { PlanContext } from './PlanContext';

export type WalkEnd = Pick<Location, 'id' | 'name' | 'lat' | 'lon'>;

export function findStreetWalk(
  { network, profile }: PlanContext,
  from: WalkEnd,
  to: WalkEnd,
  maxMeters: number,
): Walk | undefined {
  return findWalk(network.streets, from, to, { maxMeters, isStepFree: isStairFree(profile) });
}

export function describeWalk(
  context: PlanContext,
  walk: Walk,
  [from, to]: [WalkEnd, WalkEnd],
  departSeconds: number,
  arriveSeconds: number,
): StreetLeg {
  return {
    mode: 'walking',
    fromId: from.id,
    toId: to.id,
    fromName: from.name,
    toName: to.name,
    ...describeTimes(context, departSeconds, arriveSeconds),
    ...walk,
    isShuttle: false,
  };
}
