import { unprojectPoint, type Geography, type GeographyView } from '@alight/core';

import { useGeography } from '../../queries/useGeography';
import { getViewportRegion, type MapFrame } from '../pan-zoom/mapFrame';

const GRID_CELL_POINTS = 256;
// The overview shows only during a gesture, and coarser data keeps a route's download small.
const OVERVIEW_COARSENESS = 4;

/** Rounds the frame's scale and region to a grid, so that similar frames share one request. */
function getGeographyView({ region, scale }: MapFrame, coarseness = 1): GeographyView {
  const metersPerPixel = 2 ** Math.round(Math.log2(1 / scale));
  const cellMeters = GRID_CELL_POINTS * metersPerPixel;
  const northWest = unprojectPoint({
    x: Math.floor(region.x / cellMeters) * cellMeters,
    y: Math.floor(region.y / cellMeters) * cellMeters,
  });
  const southEast = unprojectPoint({
    x: Math.ceil((region.x + region.width) / cellMeters) * cellMeters,
    y: Math.ceil((region.y + region.height) / cellMeters) * cellMeters,
  });
  return {
    minLat: southEast.lat,
    maxLat: northWest.lat,
    minLon: northWest.lon,
    maxLon: southEast.lon,
    metersPerPixel: metersPerPixel * coarseness,
  };
}

function coversViewport(view: GeographyView, frame: MapFrame): boolean {
  const { x, y, width, height } = getViewportRegion(frame);
  const corners = [
    { x, y },
    { x: x + width, y: y + height },
  ];
  return corners
    .map(unprojectPoint)
    .every(
      ({ lat, lon }) =>
        lat >= view.minLat && lat <= view.maxLat && lon >= view.minLon && lon <= view.maxLon,
    );
}

/**
 * Until its own data arrives, a frame shows the previous frame's if that fills the screen, and
 * otherwise the overview's.
 */
export function useFrameGeography(frame: MapFrame, overviewFrame: MapFrame): Geography | undefined {
  const overviewView = getGeographyView(overviewFrame, OVERVIEW_COARSENESS);
  const { data: overviewGeography } = useGeography(overviewView);
  const { data: geography } = useGeography(
    frame === overviewFrame ? overviewView : getGeographyView(frame),
  );
  return geography && coversViewport(geography.view, frame) ? geography : overviewGeography;
}
