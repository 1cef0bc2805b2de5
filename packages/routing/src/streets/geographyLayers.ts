import { Polylines, type PolylinesData } from './Polylines';

/** Local roads and paths are not packed again: they are drawn from the street network's ways. */
type PackedLayerName = 'parks' | 'water' | 'minorRoads' | 'majorRoads';

/** The packed `geography` dataset. A hole's ring runs in the opposite direction to its outline. */
export type GeographyData = Record<PackedLayerName, PolylinesData>;
export type GeographyLayers = Record<PackedLayerName, Polylines>;

export function loadGeographyLayers(data: GeographyData): GeographyLayers {
  return {
    parks: new Polylines(data.parks),
    water: new Polylines(data.water),
    minorRoads: new Polylines(data.minorRoads),
    majorRoads: new Polylines(data.majorRoads),
  };
}
