import { unprojectPoint, type Geography, type GeographyView } from '@alight/core';

import { useGeography } from '../../queries/useGeography';
import type { MapFrame } from '../pan-zoom/mapFrame';

const GRID_CELL_POINTS = 256;

/** Rounds the frame's scale and region to a grid, so that similar frames share one request. */
export function getGeographyView({ region, scale }: MapFrame): GeographyView {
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
    metersPerPixel,
  };
}

function coversViewport(view: GeographyView, { region, scale, viewportRect }: MapFrame): boolean {
  const x = region.x + viewportRect.x / scale;
  const y = region.y + viewportRect.y / scale;
  const corners = [
    { x, y },
    { x: x + viewportRect.width / scale, y: y + viewportRect.height / scale },
  ];
  return corners
    .map(unprojectPoint)
    .every(
      ({ lat, lon }) =>
        lat >= view.minLat && lat <= view.maxLat && lon >= view.minLon && lon <= view.maxLon,
    );
}

/** Until its own data arrives, a frame shows the previous frame's if that fills the screen, else the overview's. */
export function useFrameGeography(frame: MapFrame, overviewFrame: MapFrame): Geography | undefined {
  const { data: geography } = useGeography(getGeographyView(frame));
  const { data: overviewGeography } = useGeography(getGeographyView(overviewFrame));
  return geography && coversViewport(geography.view, frame) ? geography : overviewGeography;
}
