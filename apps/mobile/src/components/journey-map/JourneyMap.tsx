import type { LatLon, RouteLeg } from '@alight/core';
import { useMemo, type Ref } from 'react';

import type { MapInsets } from '../pan-zoom/camera';
import type { PanZoomHandle } from '../pan-zoom/PanZoomView';
import { GeographicMap } from './GeographicMap';
import { buildGeographicRoute } from './geographicRoute';
import { findSchematicRoute } from './schematicRoute';
import { SchematicRouteMap } from './SchematicRouteMap';

interface JourneyMapProps {
  ref?: Ref<PanZoomHandle>;
  /** A new identity fits the camera to the journey again. */
  legs: RouteLeg[];
  insets: MapInsets;
  /** A point to mark and zoom to on the street map. */
  selectedPoint?: LatLon;
}

/** Shows `legs` on the line diagram if it can draw them, and otherwise on the street map. */
export function JourneyMap({ ref, legs, insets: { top, bottom }, selectedPoint }: JourneyMapProps) {
  const schematicRoute = useMemo(() => findSchematicRoute(legs), [legs]);
  const route = useMemo(() => schematicRoute ?? buildGeographicRoute(legs), [schematicRoute, legs]);
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  const accessibilityLabel = `Map of the route from ${legs[0]?.fromName} to ${legs.at(-1)?.toName}`;

  const mapProps = { ref, route, insets, accessibilityLabel };
  return schematicRoute ? (
    <SchematicRouteMap {...mapProps} />
  ) : (
    <GeographicMap {...mapProps} selectedPoint={selectedPoint} />
  );
}
