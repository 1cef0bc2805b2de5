import { Fragment } from 'react';
import { Path } from 'react-native-svg';

import { getLineStrokeColor, useTheme } from '../../theme';
import { listLegEndMarkers, type RouteShape, type RouteStroke } from './routeShape';
import { StopMarkers } from './StopMarkers';

// In points, at every scale. `dotInterval` makes a stroke dotted.
const STROKE_METRICS: Record<RouteStroke['kind'], { width: number; dotInterval?: number }> = {
  ride: { width: 5.5 },
  cycle: { width: 5 },
  shuttle: { width: 5, dotInterval: 8.5 },
  walking: { width: 3.5, dotInterval: 6 },
};
const CASING_WIDTH = 3;
const LEG_END_MARKER = { radius: 7, ringWidth: 2.5 };
const INTERMEDIATE_MARKER = { radius: 1.6, ringWidth: 0 };

export function RouteDrawing({ route, scale }: { route: RouteShape; scale: number }) {
  const { colors, isDark } = useTheme();
  const legEndMarkers = listLegEndMarkers(route, (2 * LEG_END_MARKER.radius) / scale);

  function getStrokeColor(stroke: RouteStroke): string {
    if (stroke.kind === 'ride') return getLineStrokeColor(stroke.lineId, isDark);
    return stroke.kind === 'shuttle' ? colors.textPrimary : colors.primary;
  }

  return (
    <>
      {route.strokes.map((stroke, index) => {
        const { width, dotInterval } = STROKE_METRICS[stroke.kind];
        return (
          <Fragment key={index}>
            <Path
              d={stroke.path}
              stroke={colors.background}
              strokeWidth={(width + CASING_WIDTH) / scale}
            />
            <Path
              testID={`map-route-${stroke.kind}`}
              d={stroke.path}
              stroke={getStrokeColor(stroke)}
              strokeWidth={width / scale}
              strokeDasharray={dotInterval && [0.1 / scale, dotInterval / scale]}
            />
          </Fragment>
        );
      })}
      <StopMarkers
        stops={route.intermediateStops}
        scale={scale}
        {...INTERMEDIATE_MARKER}
        ringColor={colors.background}
      />
      <StopMarkers stops={legEndMarkers.slice(1)} scale={scale} {...LEG_END_MARKER} />
      <StopMarkers
        stops={legEndMarkers.slice(0, 1)}
        scale={scale}
        radius={LEG_END_MARKER.radius + LEG_END_MARKER.ringWidth}
        ringWidth={LEG_END_MARKER.ringWidth}
        ringColor={colors.background}
        fillColor={colors.primary}
      />
    </>
  );
}
