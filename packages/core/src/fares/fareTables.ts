import busRevisions from '../../../../data/fares/bus.json';
import railRevisions from '../../../../data/fares/rail.json';
import zonalRevisions from '../../../../data/fares/zonal.json';

export type FareScale = keyof (typeof railRevisions)[number]['scales'];

/** Revisions are stored oldest first. A date before the first revision uses the first. */
function getRevision<Revision extends { effectiveFrom: string }>(
  revisions: Revision[],
  date: string,
): Revision {
  return revisions.reduce((current, next) => (next.effectiveFrom <= date ? next : current));
}

export function getBusFares(date: string) {
  return getRevision(busRevisions, date);
}

/** Each scale's rows are indexed [innerZone - 1][outerZone - innerZone]. */
export function getRailFares(date: string) {
  return getRevision(railRevisions, date);
}

/** Caps and Travelcard prices. A zone range's weekly cap is its 7-day Travelcard price. */
export function getZonalFares(date: string) {
  return getRevision(zonalRevisions, date);
}
