import {
  buildWay,
  parseCoordinates,
  parsePath,
} from '../../../routing/__tests__/streets/buildStreets';
import { compactWays } from '../../src/streets/compactWays';
import { selectBuiltInWays } from '../../src/streets/selectBuiltInWays';

test('keeps classified roads, signed routes and the streets between stations', () => {
  const ways = [
    buildWay('Main Road: 0,0 1000,0 2000,0 3000,0', { wayClass: 'primary' }),
    buildWay('Quietway: 3000,0 3000,500', { isSignedRoute: true }),
    buildWay('Station Road: 1000,0 1000,500'),
    buildWay('Unused Close: 2000,0 2000,500'),
  ];
  const sites = ['0,0', '1000,500'].map((point) => ({
    id: point,
    isStation: true,
    ...parseCoordinates(point),
  }));

  const names = selectBuiltInWays({ ways, sites, riverRings: [] }).map(({ name }) => name);

  expect(names).toEqual(['Main Road', 'Quietway', 'Station Road']);
});

test('joins ways with equal tags and drops redundant points', () => {
  const ways = [buildWay('Long Road: 0,0 100,1 200,0'), buildWay('Long Road: 400,0 200,0')];

  expect(compactWays(ways)).toEqual([buildWay('Long Road: 0,0 400,0')]);
});

test('keeps a junction that lies on a straight line', () => {
  const ways = [buildWay('Long Road: 0,0 100,0 200,0'), buildWay('Side Street: 100,0 100,100')];

  expect(compactWays(ways)).toEqual(ways);
});

test('joins one-way ways only in their own direction', () => {
  const ways = ['100,0 200,0', '0,0 100,0', '300,0 200,0'].map((points) =>
    buildWay(`Gyratory: ${points}`, { cycleAccess: 'forward' }),
  );

  expect(compactWays(ways).map(({ path }) => path)).toEqual([
    parsePath('0,0 200,0'),
    parsePath('300,0 200,0'),
  ]);
});
