import { memo, useMemo, type Ref } from 'react';
import { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { MapLabels } from '../map-labels/MapLabels';
import { useMinLabelFontSize } from '../map-labels/mapFontScale';
import type { MapInsets } from '../pan-zoom/camera';
import { FrameSvg } from '../pan-zoom/FrameSvg';
import { expandRect } from '../pan-zoom/geometry';
import type { MapFrame } from '../pan-zoom/mapFrame';
import { PanZoomView, type PanZoomHandle } from '../pan-zoom/PanZoomView';
import { LAYOUT_BOUNDS } from '../schematic-map/layout';
import { NetworkLines } from '../schematic-map/NetworkLines';
import { River } from '../schematic-map/River';
import { getMagnification, MAX_SCHEMATIC_SCALE } from '../schematic-map/schematicMetrics';
import { placeRouteLabels } from './routeLabels';
import { getRouteBounds, type RouteShape } from './routeShape';
import { RouteDrawing } from './RouteDrawing';

interface SchematicRouteMapProps {
  ref?: Ref<PanZoomHandle>;
  route: RouteShape;
  insets: MapInsets;
  accessibilityLabel: string;
}

const MAX_FIT_SCALE = 1;
const MIN_STOP_LABEL_SCALE = 0.6;
const DIMMING_OPACITY = 0.82;
// A route that ends near the diagram's edge needs a margin to be centred.
const BOUNDS = expandRect(LAYOUT_BOUNDS, 600);

const RouteOnNetwork = memo(function RouteOnNetwork({
  route,
  frame,
}: {
  route: RouteShape;
  frame: MapFrame;
}) {
  const { colors } = useTheme();
  return (
    <FrameSvg frame={frame}>
      <River hasLabel={false} />
      <NetworkLines magnification={getMagnification(frame.scale)} />
      {/* A group's `opacity` would allocate a second bitmap of the frame's size on Android. */}
      <Rect {...frame.region} fill={colors.background} fillOpacity={DIMMING_OPACITY} />
      <RouteDrawing route={route} scale={frame.scale} />
    </FrameSvg>
  );
});

/** A journey highlighted on the dimmed line diagram. */
export function SchematicRouteMap({ route, insets, ...panZoomProps }: SchematicRouteMapProps) {
  const { colors } = useTheme();
  const minFontSize = useMinLabelFontSize();
  const focus = useMemo(
    () => ({ bounds: getRouteBounds(route), maxScale: MAX_FIT_SCALE }),
    [route],
  );

  function renderDetail(frame: MapFrame) {
    const secondaryStops = frame.scale >= MIN_STOP_LABEL_SCALE ? route.intermediateStops : [];
    const labels = placeRouteLabels(route, {
      frame,
      insets,
      minFontSize,
      secondaryStops,
      secondarySpacing: 0,
    });
    return (
      <>
        <RouteOnNetwork route={route} frame={frame} />
        <MapLabels labels={labels} haloColor={colors.background} />
      </>
    );
  }

  return (
    <PanZoomView
      {...panZoomProps}
      backgroundColor={colors.background}
      bounds={BOUNDS}
      maxScale={MAX_SCHEMATIC_SCALE}
      insets={insets}
      focus={focus}
      renderOverview={(frame) => <RouteOnNetwork route={route} frame={frame} />}
      renderDetail={renderDetail}
    />
  );
}
