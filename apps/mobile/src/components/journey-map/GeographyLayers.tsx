import type { Geography } from '@alight/core';
import { memo } from 'react';
import { Path } from 'react-native-svg';

import { useMapColors } from '../mapColors';

const AREA_LAYERS = ['parks', 'water'] as const;
/** A road is drawn at its width on the ground, but never thinner than `minWidthPoints`. */
const ROAD_LAYERS = [
  { name: 'paths', widthMeters: 2.5, minWidthPoints: 0.7 },
  { name: 'localRoads', widthMeters: 8, minWidthPoints: 0.9 },
  { name: 'minorRoads', widthMeters: 11, minWidthPoints: 1.4 },
  { name: 'majorRoads', widthMeters: 14, minWidthPoints: 1.6 },
] as const;

interface GeographyLayersProps {
  layers: Geography['layers'];
  scale: number;
}

export const GeographyLayers = memo(function GeographyLayers({
  layers,
  scale,
}: GeographyLayersProps) {
  const mapColors = useMapColors();
  return (
    <>
      {AREA_LAYERS.filter((name) => layers[name] !== '').map((name) => (
        <Path key={name} testID={`map-layer-${name}`} d={layers[name]} fill={mapColors[name]} />
      ))}
      {ROAD_LAYERS.filter(({ name }) => layers[name] !== '').map(
        ({ name, widthMeters, minWidthPoints }) => (
          <Path
            key={name}
            d={layers[name]}
            stroke={mapColors[name]}
            strokeWidth={Math.max(widthMeters, minWidthPoints / scale)}
          />
        ),
      )}
    </>
  );
});
