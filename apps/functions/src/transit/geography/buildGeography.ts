import {
  projectCoordinates,
  type Geography,
  type GeographyView,
  type StationLabel,
} from '@alight/core';
import { getBoundingBox, isTrafficFree, type Box, type WayAttributes } from '@alight/routing';

import type { Network } from '../loadNetwork';
import { formatLines, formatRings, type Viewport } from './formatLayer';

/** A view is drawn as if it were at most this wide, which bounds the work of one request. */
const MAX_VIEW_SIDE_PIXELS = 1400;
/** Path data has 15 distinct characters, so gzip halves it at least: under 150 kB in all. */
const MAX_PATH_DATA_LENGTH = 280_000;
const COARSENING_FACTOR = 1.5;
const MAX_STATION_COUNT = 120;

/** The smallest scale at which each class is drawn. */
const MAX_METERS_PER_PIXEL = { minorRoads: 40, localRoads: 8, paths: 5, footways: 2 };

export function buildGeography(network: Network, view: GeographyView): Geography {
  const box = getBoundingBox([
    projectCoordinates({ lat: view.minLat, lon: view.minLon }),
    projectCoordinates({ lat: view.maxLat, lon: view.maxLon }),
  ]);
  let metersPerPixel = Math.max(view.metersPerPixel, measureBoxSide(box) / MAX_VIEW_SIDE_PIXELS);
  let layers = formatLayers(network, { box, metersPerPixel });
  while (Object.values(layers).join('').length > MAX_PATH_DATA_LENGTH) {
    metersPerPixel *= COARSENING_FACTOR;
    layers = formatLayers(network, { box, metersPerPixel });
  }
  return { layers, stations: listStationLabels(network, view) };
}

function formatLayers({ geography, streets }: Network, viewport: Viewport): Geography['layers'] {
  const isDrawn = (name: keyof typeof MAX_METERS_PER_PIXEL) =>
    viewport.metersPerPixel <= MAX_METERS_PER_PIXEL[name];
  const isLocalRoad = ({ wayClass, cycleAccess }: WayAttributes) =>
    wayClass === 'street' || (wayClass === 'service' && cycleAccess !== 'none' && isDrawn('paths'));
  const isPath = (way: WayAttributes) =>
    isTrafficFree(way) && (way.cycleAccess !== 'none' || isDrawn('footways'));
  const formatWays = (isIncluded: (way: WayAttributes) => boolean) =>
    formatLines(streets.ways.polylines, viewport, (wayIndex) => {
      const way = streets.ways.getAttributes(wayIndex);
      return isIncluded(way) && !way.isTunnel;
    });

  return {
    parks: formatRings(geography.parks, viewport),
    water: formatRings(geography.water, viewport),
    paths: isDrawn('paths') ? formatWays(isPath) : '',
    localRoads: isDrawn('localRoads') ? formatWays(isLocalRoad) : '',
    minorRoads: isDrawn('minorRoads') ? formatLines(geography.minorRoads, viewport) : '',
    majorRoads: formatLines(geography.majorRoads, viewport),
  };
}

/** The side of a square with the box's area. */
function measureBoxSide({ minX, minY, maxX, maxY }: Box): number {
  return Math.sqrt((maxX - minX) * (maxY - minY));
}

function listStationLabels({ stations }: Network, view: GeographyView): StationLabel[] {
  return stations
    .listStations()
    .filter(({ lat }) => lat >= view.minLat && lat <= view.maxLat)
    .filter(({ lon }) => lon >= view.minLon && lon <= view.maxLon)
    .sort((first, second) => second.lineIds.length - first.lineIds.length)
    .slice(0, MAX_STATION_COUNT)
    .map(({ id, name, lat, lon }) => ({ id, name, lat, lon }));
}
