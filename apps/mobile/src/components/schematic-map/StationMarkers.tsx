import { memo } from 'react';
import { Path } from 'react-native-svg';

import { getLineStrokeColor, useTheme } from '../../theme';
import { formatPolylinePath } from '../pan-zoom/svgPaths';
import { LAYOUT_STYLE, WALKING_CONNECTORS, type LayoutStation } from './layout';
import { MarkerShapes } from './MarkerShapes';

const { interchangeStrokeWidth, stopStrokeWidth } = LAYOUT_STYLE;

export const StationMarkers = memo(function StationMarkers({
  stations,
}: {
  stations: LayoutStation[];
}) {
  const { colors, isDark } = useTheme();
  const stationIds = new Set(stations.map(({ id }) => id));
  const walkingPath = WALKING_CONNECTORS.filter(
    ({ fromStationId, toStationId }) =>
      stationIds.has(fromStationId) && stationIds.has(toStationId),
  )
    .map(({ points }) => formatPolylinePath(points))
    .join('');
  const connectorPath = stations
    .flatMap(({ connectors }) => connectors.map(formatPolylinePath))
    .join('');

  function getRingColor({ isInterchange, lineIds: [lineId] }: LayoutStation): string {
    if (isInterchange || lineId === undefined) return colors.textPrimary;
    return getLineStrokeColor(lineId, isDark);
  }

  return (
    <>
      <Path
        d={walkingPath}
        stroke={colors.textPrimary}
        strokeWidth={LAYOUT_STYLE.walkingConnectorWidth}
        strokeDasharray={LAYOUT_STYLE.walkingConnectorDashArray}
      />
      <Path
        d={connectorPath}
        stroke={colors.textPrimary}
        strokeWidth={LAYOUT_STYLE.connectorWidth}
      />
      <MarkerShapes
        markers={stations.map((station) => ({ ...station, color: getRingColor(station) }))}
      />
      <Path
        d={connectorPath}
        stroke={colors.background}
        strokeWidth={LAYOUT_STYLE.connectorInnerWidth}
      />
      <MarkerShapes
        markers={stations.map(({ shapes, radius, isInterchange }) => ({
          shapes,
          radius: radius - (isInterchange ? interchangeStrokeWidth : stopStrokeWidth),
          color: colors.background,
        }))}
      />
    </>
  );
});
