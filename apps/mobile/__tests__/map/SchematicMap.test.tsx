import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  doubleTapMap,
  findMapElement,
  getScreenCamera,
  getScreenPoint,
  listLabelledStationIds,
  MAP_QUERY_OPTIONS,
  panMap,
  pinchMap,
  tapStation,
  waitForFrames,
} from '../../../../test/support/mapGestures';
import { CAMERA_VIEW_SCALE } from '../../src/components/pan-zoom/camera';
import { findLayoutStation, LAYOUT_LINES } from '../../src/components/schematic-map/layout';
import { SchematicMap } from '../../src/components/schematic-map/SchematicMap';
import { scheduleUpdate, suspendUpdates } from '../../src/queries/updateQueue';
import { ThemeProvider } from '../../src/theme';

const VIEWPORT = { width: 390, height: 844 };
const GREEN_PARK = findLayoutStation('940GZZLUGPK');
const DEFAULT_PROPS = {
  isStepFreeMode: false,
  focus: { point: GREEN_PARK.position, minScale: 0.9 },
  insets: { top: 0, bottom: 0 },
  onTap: () => {},
};

beforeAll(() => Dimensions.set({ window: { ...VIEWPORT, scale: 3, fontScale: 1 } }));

function TestMap({ onRender = () => {}, textScale = 1, ...props }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider appearance="light" textScale={textScale}>
        <Profiler id="map" onRender={onRender}>
          <SchematicMap {...DEFAULT_PROPS} {...props} />
        </Profiler>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

async function renderMap(props = {}) {
  render(<TestMap {...props} />);
  await waitForFrames();
}

function buildStatus(...lines) {
  return {
    lines: lines.map(([id, severity, ...affectedSections]) => ({
      id,
      mode: 'tube',
      statuses: [{ severity, affectedSections }],
    })),
    stationClosures: [],
    stationNotices: [],
    liftOutages: [],
    updatedAt: new Date().toISOString(),
  };
}

function listSvgNodes() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type.startsWith('RNSVG'),
  );
}

/** React gives an element a new props object each time that it renders. */
async function listRedrawnPathIds(status) {
  const previousProps = new Set(listSvgNodes().map(({ props }) => props));
  screen.rerender(<TestMap status={status} />);
  await waitForFrames();
  return new Set(
    listSvgNodes()
      .filter(({ type, props }) => type === 'RNSVGPath' && !previousProps.has(props))
      .map(({ props }) => props.testID),
  );
}

/** `fireGestureHandler` always completes a gesture; this leaves it active. */
async function startGesture(testId, [start, ...updates]) {
  const { handlerTag } = getByGestureTestId(testId);
  await act(async () => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState: State.UNDETERMINED,
      state: State.BEGAN,
    });
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState: State.BEGAN,
      state: State.ACTIVE,
      ...start,
    });
    for (const update of updates)
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        state: State.ACTIVE,
        ...update,
      });
  });
  await waitForFrames();
}

test('draws all 21 lines', async () => {
  await renderMap();

  const pathIds = screen
    .getAllByTestId(/^map-line-/, MAP_QUERY_OPTIONS)
    .map(({ props }) => props.testID);

  expect(new Set(pathIds).size).toBe(21);
});

test('does not render during a pan and a pinch', async () => {
  const onRender = jest.fn();
  await renderMap({ onRender });
  onRender.mockClear();

  await startGesture(
    'map-pan',
    [0, 400, 900].map((translationX) => ({ translationX, translationY: 0 })),
  );
  await startGesture(
    'map-pinch',
    [1, 1.2, 2].map((scale) => ({ scale, focalX: 0, focalY: 0 })),
  );

  expect(getScreenCamera().scale).toBeCloseTo(1.8);
  expect(onRender).not.toHaveBeenCalled();
});

test('defers an update during a pan', async () => {
  const applyUpdate = jest.fn();
  await renderMap();
  await startGesture('map-pan', [{ translationX: 0, translationY: 0 }]);

  scheduleUpdate(applyUpdate);

  expect(applyUpdate).not.toHaveBeenCalled();
});

test('applies a deferred update when the pan ends', async () => {
  const applyUpdate = jest.fn();
  await renderMap();
  suspendUpdates();
  scheduleUpdate(applyUpdate);

  await panMap({ translationX: 10 });

  expect(applyUpdate).toHaveBeenCalledTimes(1);
});

test('every gesture callback is a worklet', async () => {
  await renderMap();

  const callbacks = ['map-pan', 'map-pinch', 'map-tap', 'map-double-tap']
    .flatMap((testId) => Object.values(getByGestureTestId(testId).handlers))
    .filter((handler) => typeof handler === 'function');

  expect(callbacks.length).toBeGreaterThan(8);
  expect(callbacks.filter((callback) => !callback.__workletHash)).toEqual([]);
});

test('labels the new area after a pan', async () => {
  await renderMap();
  expect(listLabelledStationIds()).not.toContain('HUBCAW');

  await panMap({ translationX: -1200 });

  expect(listLabelledStationIds()).toContain('HUBCAW');
});

test('a resize centres the focus between the new insets without an animation', async () => {
  await renderMap();

  act(() => {
    screen.rerender(<TestMap insets={{ top: 0, bottom: 200 }} />);
    fireEvent(screen.getByRole('image'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });
  });
  await waitForFrames();

  expect(getScreenPoint(GREEN_PARK.position).y).toBeCloseTo(250);
});

test('a larger text size enlarges the map with its labels', async () => {
  await renderMap();

  screen.rerender(<TestMap textScale={1.5} />);
  await waitForFrames();

  expect(getScreenCamera().scale).toBeCloseTo(0.9 * 1.5);
});

test('a fling continues beyond the release point', async () => {
  await renderMap();

  await panMap({ translationX: -50, velocityX: -3000 });

  await waitFor(() => expect(getScreenPoint(GREEN_PARK.position).x).toBeCloseTo(195 - 50 - 700));
});

test('a pinch zooms about its focal point', async () => {
  await renderMap();
  const mapPoint = { x: 100, y: 300 };
  const focalPoint = getScreenPoint(mapPoint);

  await pinchMap(2, focalPoint);

  expect(getScreenCamera().scale).toBeCloseTo(1.8);
  expect(getScreenPoint(mapPoint)).toEqual({
    x: expect.closeTo(focalPoint.x),
    y: expect.closeTo(focalPoint.y),
  });
});

test('a double tap doubles the scale and rasterises at that scale', async () => {
  await renderMap();

  await doubleTapMap({ x: 100, y: 100 });

  await waitFor(() =>
    expect(findMapElement('map-frame')).toHaveStyle({
      transform: [expect.anything(), expect.anything(), { scale: CAMERA_VIEW_SCALE / 1.8 }],
    }),
  );
  await waitFor(() => expect(getScreenCamera().scale).toBeCloseTo(1.8));
});

test('a tap after a pan reports the station under the finger', async () => {
  const onTap = jest.fn();
  await renderMap({ onTap });
  await panMap({ translationX: 80, translationY: -140 });

  await tapStation(GREEN_PARK.id);

  expect(onTap).toHaveBeenCalledWith({ type: 'station', id: GREEN_PARK.id });
});

test('a station that step-free mode hides cannot be tapped', async () => {
  const onTap = jest.fn();
  await renderMap({ onTap, isStepFreeMode: true });

  await tapStation('940GZZLUCGN');

  expect(onTap).toHaveBeenCalledWith(undefined);
});

test('an empty corner offers the closest station', async () => {
  const onTap = jest.fn();
  await renderMap({ onTap });
  await panMap({ translationX: -9000, translationY: -9000 });

  fireEvent.press(screen.getByRole('button', { name: 'Show Abbey Wood' }));

  expect(onTap).toHaveBeenCalledWith({ type: 'station', id: 'HUBABW' });
});

describe.each([0.01, 0.4, 0.95, 10])('after a pinch by a factor of %d', (factor) => {
  test('no Svg exceeds four viewports in area', async () => {
    await renderMap();

    await pinchMap(factor);

    const areas = listSvgNodes()
      .filter(({ type }) => type === 'RNSVGSvgView')
      .map(({ props }) => props.bbWidth * props.bbHeight);
    expect(Math.max(...areas)).toBeGreaterThan(VIEWPORT.width * VIEWPORT.height);
    expect(Math.max(...areas)).toBeLessThan(4 * VIEWPORT.width * VIEWPORT.height);
  });

  test('there are under 400 SVG nodes with a closure on every line', async () => {
    const closures = LAYOUT_LINES.map(({ id, segments: [segment] }) => [
      id,
      5,
      [segment.fromStationId, segment.toStationId],
    ]);
    await renderMap({ status: buildStatus(...closures), isStepFreeMode: true });

    await pinchMap(factor);

    expect(listSvgNodes().length).toBeLessThan(400);
  });
});

describe('a status refresh', () => {
  const VICTORIA_CLOSURE = ['victoria', 5, ['940GZZLUGPK', '940GZZLUOXC']];

  test('with a new delay adds a badge and redraws no path', async () => {
    await renderMap({ status: buildStatus(VICTORIA_CLOSURE) });

    const redrawnPathIds = await listRedrawnPathIds(buildStatus(VICTORIA_CLOSURE, ['central', 6]));

    expect(findMapElement('map-badge-central-severe')).toBeDefined();
    expect(redrawnPathIds).toEqual(new Set());
  });

  test('with a new closure redraws only that line', async () => {
    await renderMap({ status: buildStatus() });

    const redrawnPathIds = await listRedrawnPathIds(buildStatus(VICTORIA_CLOSURE));

    expect(redrawnPathIds).toEqual(
      new Set(['map-casing-victoria', 'map-line-victoria', 'map-closed-victoria']),
    );
  });
});
