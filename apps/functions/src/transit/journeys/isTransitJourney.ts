import { isRideLeg, type Journey } from '@alight/core';

/** False for a walk, and for a cycle route even if it takes the shuttle. */
export function isTransitJourney({ legs }: Journey): boolean {
  return legs.some((leg) => isRideLeg(leg) && !leg.isShuttle);
}
