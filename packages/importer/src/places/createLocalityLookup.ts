import { projectCoordinates, type Coordinates } from '@alight/routing';
import Flatbush from 'flatbush';

import { getPostcodeDistrict } from './readPostcodes';
import type { PointRow } from './tables';

const CANDIDATE_AREA_COUNT = 3;

function createNeighbourLookup(
  points: PointRow[],
): (coordinates: Coordinates, count: number) => PointRow[] {
  const spatialIndex = new Flatbush(points.length);
  for (const { x, y } of points.map(projectCoordinates)) spatialIndex.add(x, y);
  spatialIndex.finish();
  return (coordinates, count) => {
    const { x, y } = projectCoordinates(coordinates);
    return spatialIndex.neighbors(x, y, count).map((index) => points[index]!);
  };
}

/** A borough can have several streets of one name, so namesakes are told apart by area. */
export function createLocalityLookup(
  areas: PointRow[],
  postcodeUnits: PointRow[],
): (point: PointRow) => string {
  const listNearestAreas = createNeighbourLookup(areas.filter(({ name }) => name !== 'London'));
  const listNearestUnits = createNeighbourLookup(postcodeUnits);
  const getDistrict = (point: PointRow) => getPostcodeDistrict(listNearestUnits(point, 1)[0]!.name);
  // SW1A and SW1P are parts of SW1.
  const getWholeDistrict = (point: PointRow) => getDistrict(point).replace(/[A-Z]$/, '');
  const districtsByArea = new Map(areas.map((area) => [area, getWholeDistrict(area)]));

  return (point) => {
    // The nearest area can be across the river; one in the same district is not.
    const wholeDistrict = getWholeDistrict(point);
    const candidates = listNearestAreas(point, CANDIDATE_AREA_COUNT);
    const area =
      candidates.find((candidate) => districtsByArea.get(candidate) === wholeDistrict) ??
      candidates[0]!;
    return area.name === point.name ? getDistrict(point) : `${area.name}, ${getDistrict(point)}`;
  };
}
