import { PixelRatio, type ViewStyle } from 'react-native';

import { convertToMapPoint, type Camera } from './camera';
import type { Point, Rect, Size } from './geometry';

/** One rasterisation of a map: `region`, in map units, drawn at `scale` into `size` points. */
export interface MapFrame {
  region: Rect;
  scale: number;
  size: Size;
  /** The part of the frame that is on screen at rest, in points from the frame's top left. */
  viewportRect: Rect;
}

// Android allocates a bitmap of each <Svg>'s own size and crashes above about 100 MB, so both
// frames stay under four viewports in area. The detail frame is 2.2 × 1.7 = 3.74.
const DETAIL_MARGIN_RATIO = { horizontal: 0.6, vertical: 0.35 };
const OVERVIEW_VIEWPORT_COUNT = 3;

function createFrame(origin: Point, scale: number, width: number, height: number) {
  // Svg truncates its size to integers, which would rescale the drawing of a fractional frame.
  const size = { width: Math.floor(width), height: Math.floor(height) };
  const region = {
    x: origin.x,
    y: origin.y,
    width: size.width / scale,
    height: size.height / scale,
  };
  return { region, scale, size };
}

/** The viewport and a margin, at the camera's scale and aligned with the screen's pixels. */
export function getDetailFrame(camera: Camera, { width, height }: Size): MapFrame {
  const marginX = PixelRatio.roundToNearestPixel(width * DETAIL_MARGIN_RATIO.horizontal);
  const marginY = PixelRatio.roundToNearestPixel(height * DETAIL_MARGIN_RATIO.vertical);
  const origin = convertToMapPoint({ x: -marginX, y: -marginY }, camera);
  return {
    ...createFrame(origin, camera.scale, width + 2 * marginX, height + 2 * marginY),
    viewportRect: { x: marginX, y: marginY, width, height },
  };
}

/** The whole of `bounds` at a low resolution. */
export function getOverviewFrame(bounds: Rect, viewport: Size): MapFrame {
  const area = OVERVIEW_VIEWPORT_COUNT * viewport.width * viewport.height;
  const scale = Math.sqrt(area / (bounds.width * bounds.height));
  const frame = createFrame(bounds, scale, bounds.width * scale, bounds.height * scale);
  return { ...frame, viewportRect: { x: 0, y: 0, ...frame.size } };
}

/** The part of the map that is on screen at rest, in map units. */
export function getViewportRegion({ region, scale, viewportRect }: MapFrame): Rect {
  return {
    x: region.x + viewportRect.x / scale,
    y: region.y + viewportRect.y / scale,
    width: viewportRect.width / scale,
    height: viewportRect.height / scale,
  };
}

/** Converts map units to points from the frame's top left. */
export function projectToFrame(mapPoint: Point, { region, scale }: MapFrame): Point {
  return { x: (mapPoint.x - region.x) * scale, y: (mapPoint.y - region.y) * scale };
}

/** Positions a view at `box`, which is in points from its frame's top left. */
export function getBoxStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
