import type { CycleAccess, CycleFacility, WayAttributes, WayClass } from '@alight/routing';

import type { OsmTags } from './readOsmHighways';

/** By `highway` value, without its `_link` suffix. Other values, such as `proposed`, are dropped. */
const WAY_CLASSES_BY_HIGHWAY = new Map<string, WayClass>([
  ['motorway', 'motorway'],
  ['trunk', 'trunk'],
  ['primary', 'primary'],
  ['secondary', 'secondary'],
  ['tertiary', 'tertiary'],
  ['unclassified', 'street'],
  ['residential', 'street'],
  ['living_street', 'street'],
  ['service', 'service'],
  ['cycleway', 'cycleway'],
  ['path', 'path'],
  ['track', 'path'],
  ['bridleway', 'path'],
  ['footway', 'footway'],
  ['pedestrian', 'footway'],
  ['steps', 'steps'],
]);

const ALLOWED_VALUES = ['yes', 'designated', 'permissive', 'destination'];
const DENIED_VALUES = ['no', 'private', 'permit', 'use_sidepath'];
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];

/** For `oneway=-1`, `cycleAccess` is `forward` and the caller reverses the way's points. */
export function parseWayTags(tags: OsmTags, isSignedRoute: boolean): WayAttributes | undefined {
  const wayClass = WAY_CLASSES_BY_HIGHWAY.get(tags.highway?.replace(/_link$/, '') ?? '');
  if (!wayClass) return undefined;
  return {
    wayClass,
    isWalkable: wayClass !== 'motorway' && !DENIED_VALUES.includes(tags.foot ?? tags.access ?? ''),
    cycleAccess: parseCycleAccess(tags, wayClass, isSignedRoute),
    cycleFacility: parseCycleFacility(tags),
    isSignedRoute,
    isTunnel: tags.tunnel === 'yes',
  };
}

function parseCycleAccess(tags: OsmTags, wayClass: WayClass, isSignedRoute: boolean): CycleAccess {
  const access = tags.bicycle ?? tags.vehicle ?? tags.access ?? '';
  if (wayClass === 'motorway' || DENIED_VALUES.includes(access)) return 'none';
  if (access === 'dismount') return 'push';

  const isPermitted = isSignedRoute || ALLOWED_VALUES.includes(tags.bicycle ?? '');
  if (wayClass === 'steps') return isPermitted ? 'push' : 'none';
  if (wayClass === 'footway' && !isPermitted) return 'none';
  return isOneWayForCycles(tags) ? 'forward' : 'both';
}

function isOneWayForCycles(tags: OsmTags): boolean {
  if (CYCLEWAY_KEYS.some((key) => tags[key]?.startsWith('opposite'))) return false;
  const oneway = tags['oneway:bicycle'] ?? tags.oneway;
  if (oneway === undefined) return tags.junction === 'roundabout' || tags.junction === 'circular';
  return ['yes', 'true', '1', '-1'].includes(oneway);
}

function parseCycleFacility(tags: OsmTags): CycleFacility | null {
  const values = CYCLEWAY_KEYS.map((key) => tags[key]);
  if (values.includes('track')) return 'track';
  return values.includes('lane') || values.includes('share_busway') ? 'lane' : null;
}
