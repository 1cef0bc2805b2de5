import { getPositionKey, isTrafficFree, type Way } from '@alight/routing';

import { createRoadNameLookup } from './createRoadNameLookup';
import { parseWayTags } from './parseWayTags';
import { measurePathMeters, splitPath } from './paths';
import type { OsmHighway } from './readOsmHighways';

/** A longer road tunnel, such as Rotherhithe, can be legal on foot or cycle but is full of fumes. */
const MAX_ROAD_TUNNEL_METERS = 400;
const MAX_DRIVEWAY_METERS = 100;

export function buildWays(highways: OsmHighway[]): Way[] {
  const namedRoads = highways
    .flatMap(convertHighway)
    .filter((way) => way.name !== '' && !isTrafficFree(way));
  const listRoadNames = createRoadNameLookup(namedRoads.filter(({ isTunnel }) => !isTunnel));

  const ways = highways.flatMap((highway) => {
    const { tags, path, isSignedRoute } = highway;
    const canBePavement =
      ['footway', 'cycleway'].includes(tags.highway!) && !tags.name && !tags.tunnel;
    if (!canBePavement) return convertHighway(highway);
    return splitPath(path, listRoadNames(path)).flatMap((part) =>
      convertHighway({
        tags: { ...tags, name: part.label },
        path: part.path,
        // A signed route along a road does not make it legal to ride on that road's pavement.
        isSignedRoute: isSignedRoute && (part.label === '' || tags.highway === 'cycleway'),
      }),
    );
  });
  return pruneServiceRoads(ways);
}

/** Returns no way if the highway can be neither travelled nor drawn on the map. */
function convertHighway({ tags, isSignedRoute, path }: OsmHighway): Way[] {
  const attributes = parseWayTags(tags, isSignedRoute);
  if (!attributes || path.length < 2) return [];
  const way = {
    name: tags.name ?? '',
    ...attributes,
    path: tags.oneway === '-1' ? [...path].reverse() : path,
  };
  if (way.isTunnel && !isTrafficFree(way) && measurePathMeters(path) > MAX_ROAD_TUNNEL_METERS)
    return [];

  const isClosed = !way.isWalkable && way.cycleAccess === 'none';
  return isClosed && (isTrafficFree(way) || way.wayClass === 'service') ? [] : [way];
}

/**
 * Unnamed service roads are a quarter of all ways, and mostly driveways and car parks. Short dead
 * ends are dropped, and the rest are cycled only where they meet a cycleway.
 */
function pruneServiceRoads(ways: Way[]): Way[] {
  const seenKeys = new Set<number>();
  const junctionKeys = new Set<number>();
  const cyclewayKeys = new Set<number>();
  for (const { path, wayClass } of ways) {
    for (const key of new Set(path.map(getPositionKey))) {
      (seenKeys.has(key) ? junctionKeys : seenKeys).add(key);
      if (wayClass === 'cycleway') cyclewayKeys.add(key);
    }
  }

  return ways.flatMap((way): Way[] => {
    if (way.wayClass !== 'service' || way.name !== '' || way.isSignedRoute) return [way];
    const keys = way.path.map(getPositionKey);
    const isDeadEnd = keys.filter((key) => junctionKeys.has(key)).length < 2;
    if (isDeadEnd && measurePathMeters(way.path) < MAX_DRIVEWAY_METERS) return [];
    return keys.some((key) => cyclewayKeys.has(key)) ? [way] : [{ ...way, cycleAccess: 'none' }];
  });
}
