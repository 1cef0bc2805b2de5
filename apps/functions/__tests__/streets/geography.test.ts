import { gzipSync } from 'node:zlib';

import { geographySchema, projectCoordinates } from '@alight/core';
import { buildPolylinesData, Polylines } from '@alight/routing';

import { formatLines, formatRings } from '../../src/transit/geography/formatLayer';
import { requestTransit } from '../requestTransit';

const WESTMINSTER = {
  minLat: 51.495,
  minLon: -0.14,
  maxLat: 51.51,
  maxLon: -0.11,
  metersPerPixel: 4,
};

function requestGeography(view) {
  return requestTransit('/geography').query(view);
}

async function getGeography(view) {
  return geographySchema.parse((await requestGeography(view).expect(200)).body);
}

function listDrawnLayers({ layers }) {
  return Object.keys(layers).filter((name) => layers[name] !== '');
}

test('a close view has every layer', async () => {
  expect(listDrawnLayers(await getGeography(WESTMINSTER))).toHaveLength(6);
});

test('a wide view has only the largest roads', async () => {
  const geography = await getGeography({ ...WESTMINSTER, metersPerPixel: 60 });

  expect(listDrawnLayers(geography)).toEqual(['parks', 'water', 'majorRoads']);
});

test('the station with the most lines is first', async () => {
  expect((await getGeography(WESTMINSTER)).stations[0].name).toBe('Waterloo');
});

test("path data is in the projection's coordinates", async () => {
  const { layers } = await getGeography(WESTMINSTER);
  const startXs = [...layers.majorRoads.matchAll(/M(\d+)/g)].map((match) => Number(match[1]));

  expect(Math.min(...startXs)).toBe(
    Math.round(projectCoordinates({ lat: WESTMINSTER.minLat, lon: WESTMINSTER.minLon }).x),
  );
});

test('a view far from London is empty', async () => {
  const geography = await getGeography({ ...WESTMINSTER, minLat: 48.8, maxLat: 48.9 });

  expect(listDrawnLayers(geography)).toEqual([]);
});

test.each([
  ['inner London', { minLat: 51.45, minLon: -0.2, maxLat: 51.56, maxLon: 0 }],
  ['all London', { minLat: 51.25, minLon: -0.55, maxLat: 51.72, maxLon: 0.35 }],
  ['the world', { minLat: -90, minLon: -180, maxLat: 90, maxLon: 180 }],
])('%s at the finest detail is under 150 kB compressed', async (_description, box) => {
  const geography = await getGeography({ ...box, metersPerPixel: 1e-9 });

  expect(gzipSync(JSON.stringify(geography)).length).toBeLessThan(150_000);
});

test.each([
  ['minLat', undefined],
  ['minLon', ''],
  ['maxLat', 51.4],
  ['maxLon', 'east'],
  ['metersPerPixel', 0],
  ['metersPerPixel', Infinity],
])('%s=%s gets a 400 that names the parameter', async (name, value) => {
  const response = await requestGeography({ ...WESTMINSTER, [name]: value }).expect(400);

  expect(response.body.error.message).toContain(name);
});

describe('path data', () => {
  const viewport = { box: { minX: 0, minY: 0, maxX: 100, maxY: 100 }, metersPerPixel: 2 };
  function parsePolyline(text) {
    const positions = text.split(' ').map((pair) => pair.split(',').map(Number));
    return new Polylines(buildPolylinesData([positions.map(([x, y]) => ({ x, y }))]));
  }

  test('a line is clipped to the view', () => {
    expect(formatLines(parsePolyline('-50,10 50,10 50,300'), viewport)).toBe('M0 10l50 0 0 90');
  });

  test('a bend of under a pixel is dropped', () => {
    expect(formatLines(parsePolyline('10,10 50,11 90,10'), viewport)).toBe('M10 10l80 0');
  });

  test('an area of a few pixels is dropped', () => {
    expect(formatRings(parsePolyline('10,10 16,10 16,16 10,10'), viewport)).toBe('');
  });
});
