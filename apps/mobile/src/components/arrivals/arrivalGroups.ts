import {
  groupItems,
  getLineInfo,
  RAIL_LINES,
  SECONDS_PER_MINUTE,
  type Arrival,
} from '@alight/core';

export interface ArrivalGroup {
  key: string;
  /** Soonest first. */
  arrivals: [Arrival, ...Arrival[]];
}

/** Times derived from a headway all read "every 6 min", so one for each destination is enough. */
export function removeRepeatedHeadways(arrivals: Arrival[]): Arrival[] {
  const routes = groupItems(arrivals, getRouteKey);
  return arrivals.filter(
    (arrival) =>
      arrival.headwayMin === undefined || routes.get(getRouteKey(arrival))?.[0] === arrival,
  );
}

/** The departures that a walk of `walkMin` can reach, or all of them if it reaches none. */
export function listReachableArrivals(arrivals: Arrival[], walkMin = 0): Arrival[] {
  const reachableArrivals = arrivals.filter(
    ({ secondsAway, headwayMin }) =>
      headwayMin !== undefined || secondsAway >= walkMin * SECONDS_PER_MINUTE,
  );
  return removeRepeatedHeadways(reachableArrivals.length > 0 ? reachableArrivals : arrivals);
}

/** In line order and then platform order, so that a refresh does not move the groups. */
export function groupByPlatform(arrivals: Arrival[]): ArrivalGroup[] {
  // Each mode at a hub numbers its own platforms.
  const getPlatformKey = ({ lineId, platform }: Arrival) =>
    `${getLineInfo(lineId).mode} ${platform}`;
  return listGroups(removeRepeatedHeadways(arrivals), getPlatformKey).sort(
    (first, second) =>
      getLineRank(first) - getLineRank(second) ||
      getPlatformNumber(first) - getPlatformNumber(second) ||
      first.key.localeCompare(second.key),
  );
}

/** Soonest route first. */
export function groupByRoute(arrivals: Arrival[]): ArrivalGroup[] {
  return listGroups(removeRepeatedHeadways(arrivals), getRouteKey);
}

export function listLineIds(arrivals: Arrival[]): string[] {
  return [...new Set(arrivals.map(({ lineId }) => lineId))].sort();
}

function listGroups(arrivals: Arrival[], getKey: (arrival: Arrival) => string): ArrivalGroup[] {
  return Array.from(groupItems(arrivals, getKey), ([key, items]) => ({ key, arrivals: items }));
}

function getRouteKey({ lineId, destination }: Arrival): string {
  return `${lineId} ${destination}`;
}

/** National Rail operators share platforms, so they share the last rank. */
function getLineRank({ arrivals }: ArrivalGroup): number {
  const lineIds = listLineIds(arrivals);
  return RAIL_LINES.findIndex(({ id, mode }) => mode === 'national-rail' || lineIds.includes(id));
}

function getPlatformNumber({ arrivals }: ArrivalGroup): number {
  return Number(/\d+/.exec(arrivals[0].platform)?.[0] ?? 0);
}
