import {
  convertToMapPoint,
  getFocusCamera,
  panCamera,
  zoomCamera,
} from '../../src/components/pan-zoom/camera';
import { getDetailFrame, getOverviewFrame } from '../../src/components/pan-zoom/mapFrame';

const LIMITS = {
  bounds: { x: -2000, y: -1000, width: 4000, height: 2000 },
  viewport: { width: 400, height: 800 },
  insets: { top: 100, bottom: 200 },
  maxScale: 2,
};
const CAMERA = { translateX: 200, translateY: 400, scale: 1 };

test('zooming keeps the map point under the focal point', () => {
  const focalPoint = { x: 50, y: 650 };

  const camera = zoomCamera(CAMERA, 2, focalPoint, LIMITS);

  expect(convertToMapPoint(focalPoint, camera)).toEqual(convertToMapPoint(focalPoint, CAMERA));
});

test('zooming in stops at maxScale', () => {
  expect(zoomCamera(CAMERA, 100, { x: 0, y: 0 }, LIMITS).scale).toBe(2);
});

test('zooming out stops with the whole map centred between the insets', () => {
  expect(zoomCamera(CAMERA, 0.001, { x: 0, y: 0 }, LIMITS)).toEqual({
    translateX: 200,
    translateY: 350,
    scale: 0.1,
  });
});

test('panning stops with the top left corner below the top inset', () => {
  const camera = panCamera(CAMERA, { x: 9000, y: 9000 }, LIMITS);

  expect(convertToMapPoint({ x: 0, y: 100 }, camera)).toEqual({ x: -2000, y: -1000 });
});

test('panning stops with the bottom right corner above the bottom inset', () => {
  const camera = panCamera(CAMERA, { x: -9000, y: -9000 }, LIMITS);

  expect(convertToMapPoint({ x: 400, y: 600 }, camera)).toEqual({ x: 2000, y: 1000 });
});

test('a focus on bounds of zero size uses its maxScale', () => {
  const focus = { bounds: { x: 0, y: 0, width: 0, height: 0 }, maxScale: 1.5 };

  expect(getFocusCamera(focus, LIMITS)).toEqual({ translateX: 200, translateY: 350, scale: 1.5 });
});

test('a focus on a point does not zoom out', () => {
  expect(getFocusCamera({ point: { x: 0, y: 0 }, minScale: 1 }, LIMITS, 1.8).scale).toBe(1.8);
});

test.each([
  [320, 568],
  [411.43, 914.29],
  [1366, 1024],
])('no frame exceeds four viewports of %d × %d', (width, height) => {
  const frames = [
    getDetailFrame(CAMERA, { width, height }),
    getOverviewFrame(LIMITS.bounds, { width, height }),
  ];

  for (const { size } of frames) expect(size.width * size.height).toBeLessThan(4 * width * height);
});
