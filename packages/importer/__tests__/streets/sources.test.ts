import { parsePath } from '../../../routing/__tests__/streets/buildStreets';
import { measureSignedSquareMeters, orientRings } from '../../src/geography/rings';
import { readGeoJsonPolygons } from '../../src/streets/readGeoJsonPolygons';
import { readOsmHighways } from '../../src/streets/readOsmHighways';
import { setUpTemporaryDirectory } from '../temporaryDirectory';
import { encodeOsmPbf } from './encodeOsmPbf';

const directory = setUpTemporaryDirectory();

const NODES = [
  { id: 7, lat: 51.5, lon: -0.1 },
  { id: 12_000_000_000, lat: 51.5012345, lon: -0.1 },
];
const ROAD = { id: 1, nodeIds: [7, 12_000_000_000], tags: { highway: 'residential' } };

function readExtract(extract) {
  return readOsmHighways(
    directory.writeFile('london.pbf', encodeOsmPbf({ nodes: NODES, ways: [ROAD], ...extract })),
  );
}

describe('an OpenStreetMap extract', () => {
  test('gives its highways, with node ids beyond 32 bits', async () => {
    const highways = await readExtract({
      ways: [ROAD, { ...ROAD, id: 2, tags: { building: 'yes' } }],
    });

    expect(highways).toEqual([
      {
        tags: ROAD.tags,
        isSignedRoute: false,
        path: [
          [51.5, -0.1],
          [51.50123, -0.1],
        ],
      },
    ]);
  });

  test.each([
    ['bicycle', true],
    ['bus', false],
  ])('sets isSignedRoute from a %s route to %s', async (route, isSignedRoute) => {
    expect(
      await readExtract({ relations: [{ id: 1, wayId: ROAD.id, tags: { route } }] }),
    ).toMatchObject([{ isSignedRoute }]);
  });

  test('keeps two nodes at one position apart', async () => {
    const [{ path }] = await readExtract({ nodes: NODES.map((node) => ({ ...node, lat: 51.5 })) });

    expect(path[0]).not.toEqual(path[1]);
  });

  test('is rejected if a way lacks a node', async () => {
    await expect(readExtract({ nodes: NODES.slice(1) })).rejects.toThrow(
      'london.pbf: way 1 refers to missing node 7',
    );
  });

  test.each([
    ['empty', ''],
    ['XML', '<?xml version="1.0"?><osm></osm>'],
    ['truncated', encodeOsmPbf({ nodes: NODES, ways: [ROAD] }).subarray(0, -10)],
  ])('is rejected by name if it is %s', async (_description, content) => {
    await expect(readOsmHighways(directory.writeFile('london.pbf', content))).rejects.toMatchObject(
      {
        name: 'DataError',
        message: expect.stringContaining('london.pbf'),
      },
    );
  });
});

describe('a GeoJSON file', () => {
  test('is rejected if it is not JSON', async () => {
    await expect(readGeoJsonPolygons(directory.writeFile('water.geojson', '{'))).rejects.toThrow(
      'water.geojson: cannot be read as JSON',
    );
  });

  test('is rejected with the index of a feature that is no polygon', async () => {
    const content = JSON.stringify({
      features: [{ geometry: { type: 'Point', coordinates: [0, 51] } }],
    });

    await expect(
      readGeoJsonPolygons(directory.writeFile('water.geojson', content)),
    ).rejects.toThrow('water.geojson, features.0.geometry.type');
  });
});

test("a polygon's hole is oriented against its outline", () => {
  const rings = orientRings([
    parsePath('0,0 900,0 900,900 0,0'),
    parsePath('500,100 800,100 800,400 500,100'),
  ]);

  expect(rings.map((ring) => Math.sign(measureSignedSquareMeters(ring)))).toEqual([1, -1]);
});
