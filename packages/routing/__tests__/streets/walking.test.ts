import { findWalk, listNearbySites, NO_FOOTPATH } from '../../src/streets';
import {
  buildStreets,
  buildWay,
  listInstructions,
  listStreetNames,
  parseCoordinates,
} from './buildStreets';

const RIVER = '-3000,50 3000,50 3000,550 -3000,550 -3000,50';
const BANKS = [buildWay('South Bank: -500,0 400,0'), buildWay('North Bank: -500,600 400,600')];
const HILL = [
  buildWay('Low Street: -100,0 0,0'),
  buildWay(': 0,0 0,40', { wayClass: 'steps' }),
  buildWay('Top Street: 0,40 0,140'),
];

function planWalk(streets, from, to, options = {}) {
  return findWalk(streets, parseCoordinates(from), parseCoordinates(to), {
    maxMeters: 5000,
    isStepFree: false,
    ...options,
  });
}

function listFootpaths({ sites, footpaths }, siteId) {
  const siteIndex = sites.ids.indexOf(siteId);
  return [...footpaths.targetIndexes]
    .map((targetIndex, index) => ({
      siteId: sites.ids[targetIndex],
      meters: footpaths.distancesMeters[index],
      stepFreeMeters: footpaths.stepFreeDistancesMeters[index],
    }))
    .slice(footpaths.offsets[siteIndex], footpaths.offsets[siteIndex + 1]);
}

/** Positions are rounded to about a metre. */
function expectMeters(meters) {
  return expect.closeTo(meters, -1);
}

describe('a walk', () => {
  const streets = buildStreets([
    buildWay('High Street: 0,0 300,0 600,0'),
    buildWay('Mill Lane: 300,0 300,400'),
  ]);

  test('follows the streets', () => {
    expect(planWalk(streets, '100,0', '300,250').distanceMeters).toEqual(expectMeters(450));
  });

  test('names each turn', () => {
    expect(listInstructions(planWalk(streets, '100,0', '300,250'))).toEqual([
      'Head east on High Street',
      'Turn left onto Mill Lane',
    ]);
  });

  test.each([
    ['100,0', '200,0'],
    ['200,0', '100,0'],
  ])('from %s to %s stays between two junctions', (from, to) => {
    expect(planWalk(streets, from, to).distanceMeters).toEqual(expectMeters(100));
  });

  test('is not found beyond maxMeters', () => {
    expect(planWalk(streets, '100,0', '300,250', { maxMeters: 400 })).toBeUndefined();
  });

  test('to its own origin has no length', () => {
    expect(planWalk(streets, '100,5', '100,5').distanceMeters).toBe(0);
  });

  test('is a straight line with a detour factor beyond the graph', () => {
    expect(planWalk(streets, '9000,0', '9000,1000')).toMatchObject({
      distanceMeters: 1300,
      steps: [{ instruction: 'Make your way north' }],
    });
  });

  test('is never a long straight line', () => {
    expect(planWalk(streets, '9000,0', '9000,1600')).toBeUndefined();
  });
});

test('a walk ignores a one-way rule', () => {
  const streets = buildStreets([buildWay('High Street: 0,0 500,0', { cycleAccess: 'forward' })]);

  expect(planWalk(streets, '500,0', '0,0').distanceMeters).toEqual(expectMeters(500));
});

test('a walk avoids a road that is closed to pedestrians', () => {
  const streets = buildStreets([
    buildWay('Flyover: 0,0 600,0', { isWalkable: false }),
    buildWay('Old Road: 0,0 300,400 600,0'),
  ]);

  expect(listStreetNames(planWalk(streets, '0,0', '600,0'))).toEqual(['Old Road']);
});

describe('steps', () => {
  const streets = buildStreets([...HILL, buildWay('Ramp: 0,0 50,0 50,40 0,40')], {
    stops: { low: '-100,0', top: '0,140' },
  });

  test('are announced', () => {
    expect(listInstructions(planWalk(streets, '-100,0', '0,140'))).toContain(
      'Turn left and take the steps',
    );
  });

  test('are avoided by a step-free walk', () => {
    const walk = planWalk(streets, '-100,0', '0,140', { isStepFree: true });

    expect(listStreetNames(walk)).toEqual(['Low Street', 'Ramp', 'Top Street']);
  });

  test('give a footpath a second, step-free distance', () => {
    expect(listFootpaths(streets, 'top')).toEqual([
      { siteId: 'low', meters: expectMeters(240), stepFreeMeters: expectMeters(340) },
    ]);
  });

  test('leave no step-free footpath when the way round is too long', () => {
    const steepStreets = buildStreets([...HILL, buildWay('Ramp: 0,0 900,0 900,40 0,40')], {
      stops: { low: '-100,0', top: '0,140' },
    });

    expect(listFootpaths(steepStreets, 'low')).toMatchObject([{ stepFreeMeters: NO_FOOTPATH }]);
  });
});

describe('stations 600 m apart on opposite banks', () => {
  const stations = { south: '200,0', north: '200,600' };

  test('have no footpath without a crossing', () => {
    expect(listFootpaths(buildStreets(BANKS, { stations, river: RIVER }), 'south')).toEqual([]);
  });

  test('have no walk without a crossing', () => {
    expect(
      planWalk(buildStreets(BANKS, { stations, river: RIVER }), '200,0', '200,600'),
    ).toBeUndefined();
  });

  test('have a footpath over a bridge', () => {
    const streets = buildStreets([...BANKS, buildWay('Bridge: 400,0 400,600')], {
      stations,
      river: RIVER,
    });

    expect(listFootpaths(streets, 'south')).toMatchObject([
      { siteId: 'north', meters: expectMeters(1000) },
    ]);
  });
});

test('a point on a pier joins the street on its bank', () => {
  const streets = buildStreets([BANKS[0]], { river: RIVER });

  expect(listStreetNames(planWalk(streets, '0,60', '400,0'))).toEqual(['South Bank']);
});

test('a point above a tunnel does not join it', () => {
  const streets = buildStreets([
    buildWay('Subway: 0,0 600,0', { wayClass: 'footway', isTunnel: true }),
    buildWay('Hill Road: 0,0 300,60 600,0'),
  ]);

  expect(listStreetNames(planWalk(streets, '300,0', '600,0'))).toEqual(['Hill Road']);
});

test('nearby sites are ordered by walk, not by straight line', () => {
  const streets = buildStreets([buildWay('Crescent: 0,0 400,0 400,100 0,100')], {
    stops: { behindFence: '0,100', downStreet: '300,0', tooFar: '5000,0' },
  });

  const nearbySites = listNearbySites(streets, parseCoordinates('0,0'), {
    maxMeters: 1000,
    isStepFree: false,
  });

  expect(nearbySites).toMatchObject([
    { siteId: 'downStreet', distanceMeters: expectMeters(300) },
    { siteId: 'behindFence', distanceMeters: expectMeters(900) },
  ]);
});
