import {
  LONDON_BOUNDS,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LON,
  type Coordinates,
  type LatLon,
} from '../geo';

/** Metres east (`x`) and south (`y`) of the north-west corner of `LONDON_BOUNDS`. */
export interface ProjectedPoint {
  x: number;
  y: number;
}

export function projectCoordinates({ lat, lon }: Coordinates): ProjectedPoint {
  return {
    x: (lon - LONDON_BOUNDS.minLon) * METERS_PER_DEGREE_LON,
    y: (LONDON_BOUNDS.maxLat - lat) * METERS_PER_DEGREE_LAT,
  };
}

export function unprojectPoint({ x, y }: ProjectedPoint): Coordinates {
  return {
    lat: LONDON_BOUNDS.maxLat - y / METERS_PER_DEGREE_LAT,
    lon: LONDON_BOUNDS.minLon + x / METERS_PER_DEGREE_LON,
  };
}

export function projectLatLon([lat, lon]: LatLon): ProjectedPoint {
  return projectCoordinates({ lat, lon });
}
