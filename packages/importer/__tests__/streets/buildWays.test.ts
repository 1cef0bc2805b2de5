import { parsePath } from '../../../routing/__tests__/streets/buildStreets';
import { buildWays } from '../../src/streets/buildWays';

/** `tags` reads `"highway=primary oneway=yes"`. */
function buildHighway(tags, points = '0,0 500,0', isSignedRoute = false) {
  return {
    tags: Object.fromEntries(tags.split(' ').map((tag) => tag.split('='))),
    path: parsePath(points),
    isSignedRoute,
  };
}

test.each([
  ['highway=residential', true, 'both'],
  ['highway=primary_link oneway=yes', true, 'forward'],
  ['highway=residential oneway=yes oneway:bicycle=no', true, 'both'],
  ['highway=residential oneway=yes cycleway:left=opposite_lane', true, 'both'],
  ['highway=tertiary junction=roundabout', true, 'forward'],
  ['highway=motorway', false, 'none'],
  ['highway=trunk bicycle=no foot=no', false, 'none'],
  ['highway=residential access=private', false, 'none'],
  ['highway=residential access=no bicycle=yes', false, 'both'],
  ['highway=residential vehicle=no', true, 'none'],
  ['highway=footway', true, 'none'],
  ['highway=footway access=yes', true, 'none'],
  ['highway=footway bicycle=designated', true, 'both'],
  ['highway=steps bicycle=dismount', true, 'push'],
])('%s has isWalkable %s and cycleAccess %s', (tags, isWalkable, cycleAccess) => {
  expect(buildWays([buildHighway(tags)])).toMatchObject([{ isWalkable, cycleAccess }]);
});

test.each([
  'highway=proposed',
  'highway=construction',
  'highway=footway access=private',
  'highway=primary tunnel=yes',
])('500 m of %s is dropped', (tags) => {
  expect(buildWays([buildHighway(tags)])).toEqual([]);
});

test('oneway=-1 reverses the path', () => {
  expect(buildWays([buildHighway('highway=residential oneway=-1')])).toMatchObject([
    { cycleAccess: 'forward', path: parsePath('500,0 0,0') },
  ]);
});

describe('beside a road', () => {
  const road = buildHighway('highway=primary name=Strand', '0,0 200,0 500,0');

  test("a footway takes the road's name until it turns away", () => {
    const ways = buildWays([road, buildHighway('highway=footway', '0,8 300,8 300,200')]);

    expect(ways.slice(1).map(({ name }) => name)).toEqual(['Strand', '']);
  });

  test('a pavement on a signed route is not open to cycles', () => {
    const ways = buildWays([road, buildHighway('highway=footway', '0,8 300,8', true)]);

    expect(ways[1].cycleAccess).toBe('none');
  });

  test('a short footway to another street is pushed', () => {
    const ways = buildWays([
      road,
      buildHighway('highway=footway', '200,0 200,90'),
      buildHighway('highway=residential', '200,90 200,400'),
    ]);

    expect(ways[1].cycleAccess).toBe('push');
  });

  test('a driveway is dropped', () => {
    expect(buildWays([road, buildHighway('highway=service', '200,0 200,40')])).toHaveLength(1);
  });
});
