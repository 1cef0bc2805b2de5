import { isRideLeg, journeyRequestSchema, listStationPaths } from '@alight/core';

import { FakeLiveFeed } from '../../../../test/fakes/FakeLiveFeed';
import { getTestNetwork } from '../../../../test/support/transitServer';
import { CachedFeed } from '../../src/live-feed';
import { planJourney } from '../../src/transit/journeys/planJourney';

/** A Tuesday. */
export const NOW = '2027-02-02T10:00:00+00:00';
export const STEP_FREE = { access: ['stepFreePlatform'] };
export const RAIL_MODES = [
  'tube',
  'overground',
  'elizabeth-line',
  'dlr',
  'tram',
  'national-rail',
  'cable-car',
];

export const BRIXTON = 'HUBBRX';
export const GREEN_PARK = '940GZZLUGPK';
export const KINGS_CROSS = 'HUBKGX';
export const OXFORD_CIRCUS = '940GZZLUOXC';
export const PADDINGTON = 'HUBPAD';
export const READING = '910GRDNGSTN';
export const STRATFORD = 'HUBSRA';
export const WEMBLEY_PARK = '940GZZLUWYP';
export const WESTMINSTER = 'HUBWSM';

export function buildDependencies(scenario = {}) {
  const network = getTestNetwork();
  const getNow = () => new Date(NOW);
  const liveFeed = new FakeLiveFeed({ network, getNow, getScenario: () => scenario });
  return { network, getNow, feed: new CachedFeed(liveFeed, getNow) };
}

export function requestJourneys(from, to, options = {}, scenario = {}) {
  return planJourney(
    buildDependencies(scenario),
    journeyRequestSchema.parse({ from, to, ...options }),
  );
}

/** Takes journeys or onward routes. */
export function listRides(...routes) {
  return routes.flatMap(({ legs }) => legs.filter(isRideLeg));
}

export function listLineIds(...routes) {
  return listRides(...routes).map(({ lineId }) => lineId);
}

/** The sites at which a ride starts or ends. */
export function listUsedSiteIds(...routes) {
  return listRides(...routes).flatMap(({ fromId, toId }) => [fromId, toId]);
}

export function listPaths(...routes) {
  return [
    ...routes.flatMap(({ startPath }) => startPath ?? []),
    ...listRides(...routes).flatMap(listStationPaths),
  ];
}

export function listLiftIds(paths) {
  return paths.flatMap(({ lifts }) => lifts.map(({ id }) => id));
}
