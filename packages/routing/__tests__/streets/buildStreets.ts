import { unprojectPoint } from '@alight/core';

import { buildStreetNetworkData, StreetNetwork, unprojectToLatLon } from '../../src/streets';

const ORIGIN = { x: 35_000, y: 25_000 };

/** `"100,50"` is 100 m east and 50 m north of the origin. */
export function parsePoint(text) {
  const [eastMeters, northMeters] = text.split(',').map(Number);
  return { x: ORIGIN.x + eastMeters, y: ORIGIN.y - northMeters };
}

export function parseCoordinates(text) {
  return unprojectPoint(parsePoint(text));
}

export function parsePath(text) {
  return text.split(' ').map(parsePoint).map(unprojectToLatLon);
}

/** `description` reads `"High Street: 0,0 100,0"`. The default is a two-way residential street. */
export function buildWay(description, attributes = {}) {
  const [name, points] = description.split(': ');
  return {
    name,
    wayClass: 'street',
    isWalkable: true,
    cycleAccess: 'both',
    cycleFacility: null,
    isSignedRoute: false,
    isTunnel: false,
    ...attributes,
    path: parsePath(points),
  };
}

/** `stations` and `stops` map an id to a point. `river` is a closed ring of points. */
export function buildStreets(ways, { stations = {}, stops = {}, river } = {}) {
  const sites = Object.entries({ ...stations, ...stops }).map(([id, point]) => ({
    id,
    isStation: id in stations,
    ...parseCoordinates(point),
  }));
  const riverRings = river ? [parsePath(river)] : [];
  return new StreetNetwork(buildStreetNetworkData({ ways, sites, riverRings }));
}

export function listInstructions({ steps }) {
  return steps.map(({ instruction }) => instruction);
}

export function listStreetNames({ steps }) {
  return steps.map(({ streetName }) => streetName);
}
