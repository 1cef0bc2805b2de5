import { projectCoordinates, type Coordinates } from '@alight/routing';
import Flatbush from 'flatbush';

import { getPostcodeDistrict } from './readPostcodes';
import type { PointRow } from './tables';

function createNearestNameLookup(points: PointRow[]): (coordinates: Coordinates) => string {
  const spatialIndex = new Flatbush(points.length);
  for (const { x, y } of points.map(projectCoordinates)) spatialIndex.add(x, y);
  spatialIndex.finish();
  return (coordinates) => {
    const { x, y } = projectCoordinates(coordinates);
    return points[spatialIndex.neighbors(x, y, 1)[0]!]!.name;
  };
}

/** A borough can have several streets of one name, so namesakes are told apart by area. */
export function createLocalityLookup(
  areas: PointRow[],
  postcodeUnits: PointRow[],
): (point: PointRow) => string {
  const getAreaName = createNearestNameLookup(areas.filter(({ name }) => name !== 'London'));
  const getPostcode = createNearestNameLookup(postcodeUnits);
  return (point) => {
    const areaName = getAreaName(point);
    const district = getPostcodeDistrict(getPostcode(point));
    return areaName === point.name ? district : `${areaName}, ${district}`;
  };
}
