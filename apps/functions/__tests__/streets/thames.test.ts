import { projectCoordinates } from '@alight/core';
import { findWalk, listNearbySites } from '@alight/routing';

import { getTestNetwork } from '../../../../test/support/transitServer';
import { getStation } from '../getStation';

const { streets } = getTestNetwork();
const WALK_OPTIONS = { maxMeters: 1500, isStepFree: false };

test.each([
  ['Wapping', 'Rotherhithe'],
  ['North Greenwich', 'East India'],
  ['Greenwich Peninsula', 'Royal Docks'],
])('%s and %s, on opposite banks with no crossing, are not within a walk', (fromName, toName) => {
  const siteIds = listNearbySites(streets, getStation(fromName), WALK_OPTIONS).map(
    ({ siteId }) => siteId,
  );

  expect(siteIds).not.toEqual([]);
  expect(siteIds).not.toContain(getStation(toName).id);
});

test.each([
  ['Staines', { lat: 51.4322, lon: -0.5096 }, { lat: 51.43, lon: -0.517 }],
  ['Dartford', { lat: 51.459, lon: 0.256 }, { lat: 51.47, lon: 0.262 }],
])('no straight walk crosses the river at %s, beyond the streets', (_name, from, to) => {
  expect(findWalk(streets, from, to, { ...WALK_OPTIONS, maxMeters: 3000 })).toBeUndefined();
});

test.each([
  ['Monument', 'London Bridge', 'London Bridge'],
  ['Cutty Sark', 'Island Gardens', 'Greenwich Foot Tunnel'],
])('the walk from %s to %s uses %s', (fromName, toName, crossingName) => {
  const walk = findWalk(streets, getStation(fromName), getStation(toName), WALK_OPTIONS);

  expect(walk.steps.map(({ streetName }) => streetName)).toContain(crossingName);
});

test("a step-free walk does not rely on the foot tunnel's lifts, which have no status", () => {
  const options = { ...WALK_OPTIONS, isStepFree: true };

  expect(
    findWalk(streets, getStation('Cutty Sark'), getStation('Island Gardens'), options),
  ).toBeUndefined();
});

test('no station joins the streets across the water', () => {
  const stationNames = getTestNetwork()
    .stations.listStations()
    .filter((station) =>
      streets.sites
        .snapCoordinates(station)
        .snaps.some(
          ({ point }) => streets.river.countBankCrossings(projectCoordinates(station), point) > 1,
        ),
    )
    .map(({ name }) => name);

  expect(stationNames).toEqual([]);
});
