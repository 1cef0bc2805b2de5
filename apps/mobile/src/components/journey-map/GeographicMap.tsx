import { projectCoordinates, projectLatLon, type LatLon } from '@alight/core';
import { memo, useMemo, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Text } from '../../ui';
import { MapLabels } from '../map-labels/MapLabels';
import { useMinLabelFontSize } from '../map-labels/mapFontScale';
import { useMapColors } from '../mapColors';
import type { MapInsets } from '../pan-zoom/camera';
import { FrameSvg } from '../pan-zoom/FrameSvg';
import { createSquare, getCenter, type Point, type Rect } from '../pan-zoom/geometry';
import type { MapFrame } from '../pan-zoom/mapFrame';
import { PanZoomView, type PanZoomHandle } from '../pan-zoom/PanZoomView';
import { SelectionMarker } from '../pan-zoom/SelectionMarker';
import { GeographyLayers } from './GeographyLayers';
import { RouteDrawing } from './RouteDrawing';
import { placeRouteLabels } from './routeLabels';
import { getRouteBounds, type RouteShape } from './routeShape';
import { StopMarkers } from './StopMarkers';
import { useFrameGeography } from './useFrameGeography';

interface GeographicMapProps {
  ref?: Ref<PanZoomHandle>;
  route: RouteShape;
  insets: MapInsets;
  accessibilityLabel: string;
  /** A point of the route to mark and zoom to. */
  selectedPoint?: LatLon;
}

interface GeographicFrameProps extends Pick<GeographicMapProps, 'route' | 'insets'> {
  frame: MapFrame;
  overviewFrame: MapFrame;
}

// Scales are points per metre.
const MAX_SCALE = 1.2;
const MAX_FIT_SCALE = 0.4;
const SELECTED_POINT_SCALE = 0.5;
const SELECTED_POINT_RADIUS = 8;
const MIN_BOUNDS_METERS = 4000;
const BOUNDS_TO_ROUTE_RATIO = 4;
const ATTRIBUTION_HEIGHT = 14;
const STATION_LABEL_SPACING = 96;
const STATION_MARKER = { radius: 3.5, ringWidth: 1.5 };

function getMapBounds(routeBounds: Rect): Rect {
  const routeMeters = Math.max(routeBounds.width, routeBounds.height);
  return createSquare(
    getCenter(routeBounds),
    Math.max(MIN_BOUNDS_METERS, routeMeters * BOUNDS_TO_ROUTE_RATIO),
  );
}

const GeographicFrame = memo(function GeographicFrame({
  route,
  insets,
  frame,
  overviewFrame,
}: GeographicFrameProps) {
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const minFontSize = useMinLabelFontSize();
  const geography = useFrameGeography(frame, overviewFrame);

  const stations = (geography?.stations ?? []).map(({ id, name, ...coordinates }) => ({
    id,
    name,
    point: projectCoordinates(coordinates),
  }));
  const labelOptions = {
    frame,
    insets,
    minFontSize,
    secondaryStops: stations,
    secondarySpacing: STATION_LABEL_SPACING,
  };
  const labels = frame === overviewFrame ? [] : placeRouteLabels(route, labelOptions);
  const labelledStations = stations.filter(({ id }) =>
    labels.some((label) => label.id === id && label.emphasis === 'muted'),
  );

  return (
    <>
      <FrameSvg frame={frame}>
        {geography && <GeographyLayers layers={geography.layers} scale={frame.scale} />}
        <StopMarkers
          stops={labelledStations}
          scale={frame.scale}
          {...STATION_MARKER}
          ringColor={colors.textSecondary}
        />
        <RouteDrawing route={route} scale={frame.scale} />
      </FrameSvg>
      <MapLabels labels={labels} haloColor={mapColors.land} />
    </>
  );
});

/** A journey on the street map. Without a connection, the route is drawn alone. */
export function GeographicMap({
  route,
  insets,
  selectedPoint,
  ...panZoomProps
}: GeographicMapProps) {
  const mapColors = useMapColors();
  const mapInsets = useMemo(
    () => ({ ...insets, bottom: insets.bottom + ATTRIBUTION_HEIGHT }),
    [insets],
  );
  const routeBounds = useMemo(() => getRouteBounds(route), [route]);
  const bounds = useMemo(() => getMapBounds(routeBounds), [routeBounds]);
  const point = useMemo<Point | undefined>(
    () => selectedPoint && projectLatLon(selectedPoint),
    [selectedPoint],
  );
  const focus = useMemo(
    () =>
      point
        ? { point, minScale: SELECTED_POINT_SCALE }
        : { bounds: routeBounds, maxScale: MAX_FIT_SCALE },
    [point, routeBounds],
  );

  return (
    <>
      <PanZoomView
        {...panZoomProps}
        backgroundColor={mapColors.land}
        bounds={bounds}
        maxScale={MAX_SCALE}
        insets={mapInsets}
        focus={focus}
        renderOverview={(frame) => (
          <GeographicFrame route={route} insets={mapInsets} frame={frame} overviewFrame={frame} />
        )}
        renderDetail={(frame, overviewFrame) => (
          <>
            <GeographicFrame
              route={route}
              insets={mapInsets}
              frame={frame}
              overviewFrame={overviewFrame}
            />
            {point && (
              <SelectionMarker frame={frame} point={point} radius={SELECTED_POINT_RADIUS} />
            )}
          </>
        )}
      />
      <Text
        variant="caption"
        allowFontScaling={false}
        style={[
          styles.attribution,
          { bottom: insets.bottom + spacing.xs, backgroundColor: mapColors.land },
        ]}
      >
        © OpenStreetMap contributors
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 11,
    lineHeight: ATTRIBUTION_HEIGHT,
  },
});
