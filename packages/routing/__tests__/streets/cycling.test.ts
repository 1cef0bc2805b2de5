import { findCyclePath } from '../../src/streets';
import {
  buildStreets,
  buildWay,
  listInstructions,
  listStreetNames,
  parseCoordinates,
} from './buildStreets';

function planRide(ways, from, to, profile = 'balanced') {
  return findCyclePath(buildStreets(ways), parseCoordinates(from), parseCoordinates(to), profile);
}

describe('profiles', () => {
  const ways = [
    buildWay('Main Road: 0,0 2000,0', { wayClass: 'primary' }),
    buildWay('Side Street: 0,0 1000,500 2000,0'),
    buildWay('Greenway: 0,0 1000,-900 2000,0', { wayClass: 'cycleway' }),
  ];

  test.each([
    ['fastest', 'Main Road'],
    ['balanced', 'Side Street'],
    ['quietest', 'Greenway'],
  ])('%s takes %s', (profile, expectedName) => {
    expect(listStreetNames(planRide(ways, '0,0', '2000,0', profile))).toEqual([expectedName]);
  });

  test('even fastest avoids a trunk dual carriageway', () => {
    const carriageway = buildWay('North Circular: 0,0 2000,0', {
      wayClass: 'trunk',
      cycleAccess: 'forward',
    });

    expect(listStreetNames(planRide([carriageway, ways[1]], '0,0', '2000,0', 'fastest'))).toEqual([
      'Side Street',
    ]);
  });
});

describe('a one-way street', () => {
  const ways = [
    buildWay('One Way: 0,0 600,0', { cycleAccess: 'forward' }),
    buildWay('Loop: 0,0 300,400 600,0'),
  ];

  test('is ridden in its direction', () => {
    expect(listStreetNames(planRide(ways, '200,0', '400,0'))).toEqual(['One Way']);
  });

  test('is not ridden against it', () => {
    expect(listStreetNames(planRide(ways, '400,0', '200,0'))).toEqual([
      'One Way',
      'Loop',
      'One Way',
    ]);
  });
});

test('a way that is closed to cycles is avoided', () => {
  const ways = [
    buildWay('Underpass: 0,0 600,0', { cycleAccess: 'none' }),
    buildWay('Loop: 0,0 300,400 600,0'),
  ];

  expect(listStreetNames(planRide(ways, '0,0', '600,0'))).toEqual(['Loop']);
});

test('an origin beside an isolated way joins the main network', () => {
  const ways = [
    buildWay('High Street: 0,0 500,0'),
    buildWay('High Street: 500,0 900,0'),
    buildWay('Yard: 0,60 50,60'),
  ];

  expect(listStreetNames(planRide(ways, '0,60', '900,0'))).toEqual(['High Street']);
});

test('there is no path to a destination far from the graph', () => {
  expect(planRide([buildWay('High Street: 0,0 500,0')], '0,0', '9000,0')).toBeUndefined();
});

test('distance is split into traffic-free and main-road metres', () => {
  const ways = [
    buildWay('Greenway: 0,0 300,0', { wayClass: 'cycleway' }),
    buildWay('Main Road: 300,0 800,0', { wayClass: 'primary' }),
    buildWay('Side Street: 800,0 1000,0'),
  ];

  expect(planRide(ways, '0,0', '1000,0')).toMatchObject({
    distanceMeters: expect.closeTo(1000, -1),
    trafficFreeMeters: expect.closeTo(300, -1),
    mainRoadMeters: expect.closeTo(500, -1),
  });
});

describe('directions', () => {
  test.each([
    ['600,0', 'Continue onto Next Road'],
    ['500,200', 'Bear left onto Next Road'],
    ['300,-300', 'Turn right onto Next Road'],
    ['0,200', 'Turn sharp left onto Next Road'],
  ])('towards %s say "%s"', (end, expectedInstruction) => {
    const ways = [buildWay('First Road: 0,0 300,0'), buildWay(`Next Road: 300,0 ${end}`)];

    expect(listInstructions(planRide(ways, '0,0', end))).toEqual([
      'Head east on First Road',
      expectedInstruction,
    ]);
  });

  test('skip a short link between two parts of a street', () => {
    const ways = [
      buildWay('Long Road: 0,0 300,0'),
      buildWay(': 300,0 330,0'),
      buildWay('Long Road: 330,0 600,0'),
    ];

    expect(planRide(ways, '0,0', '600,0').steps).toMatchObject([
      { streetName: 'Long Road', distanceMeters: expect.closeTo(600, -1) },
    ]);
  });

  test('announce a turn within one street', () => {
    const ways = [buildWay('Long Road: 0,0 300,0'), buildWay('Long Road: 300,0 300,300')];

    expect(listInstructions(planRide(ways, '0,0', '300,300'))).toContain(
      'Turn left to stay on Long Road',
    );
  });

  test('say to push through a foot tunnel, in one step with its stairs', () => {
    const tunnel = { cycleAccess: 'push', isTunnel: true };
    const ways = [
      buildWay('South Road: 0,0 0,100'),
      buildWay(': 0,100 0,120', { ...tunnel, wayClass: 'steps' }),
      buildWay('River Tunnel: 0,120 0,500', { ...tunnel, wayClass: 'footway' }),
      buildWay('North Road: 0,500 0,600'),
    ];

    expect(listInstructions(planRide(ways, '0,0', '0,600'))).toEqual([
      'Head north on South Road',
      'Get off and push your cycle through River Tunnel',
      'Continue onto North Road',
    ]);
  });
});
