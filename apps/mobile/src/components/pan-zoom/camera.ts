import { getCenter, type Point, type Rect, type Size } from './geometry';

/** Maps map units to screen points: `screen = map * scale + translate`. */
export interface Camera {
  translateX: number;
  translateY: number;
  scale: number;
}

/** The heights, in points, that controls and sheets cover at the viewport's edges. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface CameraLimits {
  bounds: Rect;
  viewport: Size;
  insets: MapInsets;
  /** Defaults to the scale at which the whole of `bounds` is in view. */
  minScale?: number;
  maxScale: number;
}

export type CameraFocus =
  /** Shows the whole of `bounds`. */
  | { bounds: Rect; maxScale: number }
  /** Centres `point`, and zooms only if the scale is below `minScale`. */
  | { point: Point; minScale: number };

const FIT_PADDING = { horizontal: 60, vertical: 20 };
const MIN_FIT_LENGTH = 80;

/**
 * Points per map unit inside the camera's view. Android discards a transform whose determinant is
 * below 1e-5, as a street map's own scale would be when zoomed out.
 */
export const CAMERA_VIEW_SCALE = 0.05;
/** The camera's view only carries the transform; the frames overflow it. */
export const CAMERA_VIEW_SIZE = { width: 8, height: 8 };

// A worklet captures the functions that it calls when it is defined, so callees come first.

function clampScale(scale: number, { bounds, viewport, minScale, maxScale }: CameraLimits): number {
  'worklet';
  const wholeMapScale = Math.min(viewport.width / bounds.width, viewport.height / bounds.height);
  return Math.min(maxScale, Math.max(minScale ?? wholeMapScale, scale));
}

/** An empty range means that the map is smaller than the viewport, where it is centred. */
function clampTranslation(translation: number, min: number, max: number): number {
  'worklet';
  return min > max ? (min + max) / 2 : Math.min(max, Math.max(min, translation));
}

/** Keeps each edge of `limits.bounds` from moving inside the unobscured part of the viewport. */
function clampCamera(camera: Camera, { bounds, viewport, insets }: CameraLimits): Camera {
  'worklet';
  const { scale } = camera;
  return {
    translateX: clampTranslation(
      camera.translateX,
      viewport.width - (bounds.x + bounds.width) * scale,
      -bounds.x * scale,
    ),
    translateY: clampTranslation(
      camera.translateY,
      viewport.height - insets.bottom - (bounds.y + bounds.height) * scale,
      insets.top - bounds.y * scale,
    ),
    scale,
  };
}

export function convertToMapPoint(screenPoint: Point, camera: Camera): Point {
  'worklet';
  return {
    x: (screenPoint.x - camera.translateX) / camera.scale,
    y: (screenPoint.y - camera.translateY) / camera.scale,
  };
}

function alignCamera(mapPoint: Point, screenPoint: Point, scale: number): Camera {
  'worklet';
  return {
    translateX: screenPoint.x - mapPoint.x * scale,
    translateY: screenPoint.y - mapPoint.y * scale,
    scale,
  };
}

export function panCamera(camera: Camera, offset: Point, limits: CameraLimits): Camera {
  'worklet';
  const translateX = camera.translateX + offset.x;
  const translateY = camera.translateY + offset.y;
  return clampCamera({ translateX, translateY, scale: camera.scale }, limits);
}

/** The map point under `focalPoint` stays under it. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const scale = clampScale(camera.scale * factor, limits);
  return clampCamera(alignCamera(convertToMapPoint(focalPoint, camera), focalPoint, scale), limits);
}

function getVisibleRect({ viewport, insets }: CameraLimits): Rect {
  const height = viewport.height - insets.top - insets.bottom;
  return { x: 0, y: insets.top, width: viewport.width, height };
}

/** Keeps the map point at the centre of the view, and the scale's ratio to `maxScale`. */
export function convertCamera(
  camera: Camera,
  fromLimits: CameraLimits,
  toLimits: CameraLimits,
): Camera {
  const mapPoint = convertToMapPoint(getCenter(getVisibleRect(fromLimits)), camera);
  const scale = camera.scale * (toLimits.maxScale / fromLimits.maxScale);
  return clampCamera(alignCamera(mapPoint, getCenter(getVisibleRect(toLimits)), scale), toLimits);
}

export function getFocusCamera(focus: CameraFocus, limits: CameraLimits, currentScale = 0): Camera {
  const visibleRect = getVisibleRect(limits);
  const screenCenter = getCenter(visibleRect);
  if ('point' in focus) {
    const scale = Math.max(currentScale, focus.minScale);
    return clampCamera(alignCamera(focus.point, screenCenter, scale), limits);
  }
  const scale = Math.min(
    focus.maxScale,
    Math.max(MIN_FIT_LENGTH, visibleRect.width - 2 * FIT_PADDING.horizontal) / focus.bounds.width,
    Math.max(MIN_FIT_LENGTH, visibleRect.height - 2 * FIT_PADDING.vertical) / focus.bounds.height,
  );
  return clampCamera(alignCamera(getCenter(focus.bounds), screenCenter, scale), limits);
}

/** React Native scales a view about its centre; the offsets move that origin to its top left. */
function getTransform({ translateX, translateY, scale }: Camera, viewSize: Size) {
  'worklet';
  return [
    { translateX: translateX + ((scale - 1) * viewSize.width) / 2 },
    { translateY: translateY + ((scale - 1) * viewSize.height) / 2 },
    { scale },
  ];
}

/** From the camera's view to the screen. */
export function getCameraTransform({ translateX, translateY, scale }: Camera) {
  'worklet';
  return getTransform(
    { translateX, translateY, scale: scale / CAMERA_VIEW_SCALE },
    CAMERA_VIEW_SIZE,
  );
}

/** To the camera's view from a frame of `size` that draws the map from `origin` at `scale`. */
export function getFrameTransform(origin: Point, scale: number, size: Size) {
  const translateX = origin.x * CAMERA_VIEW_SCALE;
  const translateY = origin.y * CAMERA_VIEW_SCALE;
  return getTransform({ translateX, translateY, scale: CAMERA_VIEW_SCALE / scale }, size);
}
