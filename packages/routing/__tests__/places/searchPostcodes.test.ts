import { buildNamedPoints } from '../../src/places';
import { searchPostcodes } from '../../src/places/searchPostcodes';

const postcodes = buildNamedPoints(
  ['E1', 'E1 1', 'E1 1AA', 'E11', 'W1', 'W1 2'].map((name) => ({ name, lat: 51.5, lon: 0 })),
);

test.each([
  ['e11aa', ['E1 1AA']],
  ['e11', ['E11', 'E1 1', 'E1 1AA']],
  ['w1', ['W1', 'W1 2']],
  ['e1 9zz', []],
  ['z9', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(searchPostcodes(postcodes, query, 10).map(({ name }) => name)).toEqual(expectedNames);
});

test('an unknown unit is at the centre of its sector', () => {
  expect(searchPostcodes(postcodes, 'w1 2zz', 10)).toMatchObject([
    { name: 'W1 2ZZ', description: 'Approximate: the centre of W1 2' },
  ]);
});
