import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { CAMERA_VIEW_SCALE } from '../../apps/mobile/src/components/pan-zoom/camera';
import { findLayoutStation } from '../../apps/mobile/src/components/schematic-map/layout';

/** Screen readers see a map as one image, so its parts are hidden elements. */
export const MAP_QUERY_OPTIONS = { includeHiddenElements: true };

export function findMapElement(testId) {
  return screen.queryAllByTestId(testId, MAP_QUERY_OPTIONS).at(-1);
}

export function listLabelledStationIds() {
  return screen
    .queryAllByTestId(/^map-label-/, MAP_QUERY_OPTIONS)
    .map((label) => label.props.testID.replace('map-label-', ''));
}

/** Reads the camera back from the transform that is on screen. */
export function getScreenCamera() {
  const { transform, width, height } = getAnimatedStyle(findMapElement('map-camera'));
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return {
    translateX: translateX - ((scale - 1) * width) / 2,
    translateY: translateY - ((scale - 1) * height) / 2,
    scale: scale * CAMERA_VIEW_SCALE,
  };
}

export function getScreenPoint({ x, y }) {
  const { translateX, translateY, scale } = getScreenCamera();
  return { x: x * scale + translateX, y: y * scale + translateY };
}

/** Reanimated applies a shared value to its view on the next frame. */
export function waitForFrames() {
  return act(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function fireMapGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await waitForFrames();
}

export function panMap({ translationX = 0, translationY = 0, velocityX = 0, velocityY = 0 }) {
  const start = { translationX: 0, translationY: 0 };
  const end = { translationX, translationY, velocityX, velocityY };
  return fireMapGesture('map-pan', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
}

export function pinchMap(scale, { x: focalX, y: focalY } = { x: 200, y: 400 }) {
  return fireMapGesture('map-pinch', [
    { state: State.BEGAN, scale: 1, focalX, focalY },
    { state: State.ACTIVE, scale: 1, focalX, focalY },
    { state: State.ACTIVE, scale, focalX, focalY },
    { state: State.END, scale, focalX, focalY },
  ]);
}

function listTapEvents(screenPoint) {
  return [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...screenPoint }));
}

function tapMap(screenPoint) {
  return fireMapGesture('map-tap', listTapEvents(screenPoint));
}

export function doubleTapMap(screenPoint) {
  return fireMapGesture('map-double-tap', listTapEvents(screenPoint));
}

export function tapStation(stationId) {
  return tapMap(getScreenPoint(findLayoutStation(stationId).shapes[0].start));
}
