import { getPositionKey, isTrafficFree, type Way } from '@alight/routing';

import { createRoadNameLookup } from './createRoadNameLookup';
import { parseWayTags } from './parseWayTags';
import { measurePathMeters, splitPath } from './paths';
import type { OsmHighway } from './readOsmHighways';

/** A longer road tunnel, such as Rotherhithe, can be legal on foot or cycle but is unsafe for both. */
const MAX_ROAD_TUNNEL_METERS = 400;
const MAX_DRIVEWAY_METERS = 100;
const MAX_PUSHED_LINK_METERS = 150;

export function buildWays(highways: OsmHighway[]): Way[] {
  return pruneServiceRoads(markPushedLinks(namePavements(highways)).flatMap(convertHighway));
}

/** Splits unnamed footways and cycleways, and names each part after the road beside it. */
function namePavements(highways: OsmHighway[]): OsmHighway[] {
  const listRoadNames = createRoadNameLookup(
    highways
      .flatMap(convertHighway)
      .filter((way) => way.name !== '' && !isTrafficFree(way) && !way.isTunnel),
  );
  return highways.flatMap((highway) => {
    const { tags, path, isSignedRoute } = highway;
    if (!['footway', 'cycleway'].includes(tags.highway!) || tags.name || tags.tunnel)
      return highway;
    return splitPath(path, listRoadNames(path)).map((part) => ({
      tags: { ...tags, name: part.label },
      path: part.path,
      // A signed route along a road does not make it legal to ride on that road's pavement.
      isSignedRoute: isSignedRoute && (part.label === '' || tags.highway === 'cycleway'),
    }));
  });
}

/** Lets a cycle be pushed along a short footway that joins two ways open to cycles. */
function markPushedLinks(highways: OsmHighway[]): OsmHighway[] {
  const cyclingKeys = new Set(
    highways
      .flatMap(convertHighway)
      .filter(({ cycleAccess }) => cycleAccess !== 'none')
      .flatMap(({ path }) => path.map(getPositionKey)),
  );
  return highways.map((highway) => {
    const { tags, path } = highway;
    const [way] = convertHighway(highway);
    const isLink =
      way?.wayClass === 'footway' &&
      way.cycleAccess === 'none' &&
      tags.bicycle === undefined &&
      [path[0]!, path.at(-1)!].every((position) => cyclingKeys.has(getPositionKey(position))) &&
      measurePathMeters(path) <= MAX_PUSHED_LINK_METERS;
    return isLink ? { ...highway, tags: { ...tags, bicycle: 'dismount' } } : highway;
  });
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
