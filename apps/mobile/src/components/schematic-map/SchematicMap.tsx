import type { NetworkStatus } from '@alight/core';
import { memo, useCallback, useMemo, useRef } from 'react';

import { useTheme } from '../../theme';
import { useMapFontScale } from '../map-labels/mapFontScale';
import type { CameraFocus, MapInsets } from '../pan-zoom/camera';
import { expandRect, type Point } from '../pan-zoom/geometry';
import { PanZoomView } from '../pan-zoom/PanZoomView';
import type { MapTarget } from './badgePlacement';
import { EmptyViewChip } from './EmptyViewChip';
import { LAYOUT_BOUNDS } from './layout';
import { NetworkAnnotations, type NetworkAnnotationsHandle } from './NetworkAnnotations';
import { NetworkDrawing } from './NetworkDrawing';
import { MAX_SCHEMATIC_SCALE } from './schematicMetrics';
import { useMapStatus } from './useMapStatus';
import { listVisibleStations } from './visibleStations';

interface SchematicMapProps {
  status: NetworkStatus | undefined;
  isStepFreeMode: boolean;
  selectedStationId?: string;
  focus: CameraFocus | null;
  insets: MapInsets;
  /** `target` is `undefined` for a tap on empty space. */
  onTap: (target: MapTarget | undefined) => void;
}

// The diagram's height fills a phone at this scale; any smaller and its lines merge.
const MIN_SCALE = 0.2;
// The overview shows only beside a zoomed-in detail frame, so it is styled to match one.
const OVERVIEW_STYLE_SCALE = 0.8;
// Zoomed out, the labels of the outermost stations extend beyond the layout's own bounds.
const BOUNDS = expandRect(LAYOUT_BOUNDS, 300, 0);

/** The whole network, with its live status. */
export const SchematicMap = memo(function SchematicMap({
  status,
  isStepFreeMode,
  selectedStationId,
  focus,
  insets,
  onTap,
}: SchematicMapProps) {
  const { colors } = useTheme();
  // Larger labels need proportionally more room between stations.
  const fontScale = useMapFontScale();
  const annotationsRef = useRef<NetworkAnnotationsHandle>(null);
  const stations = useMemo(() => listVisibleStations(isStepFreeMode), [isStepFreeMode]);
  const { lineDisruptions, closedSegments, stationBadgeKinds } = useMapStatus(
    status,
    isStepFreeMode,
  );
  const handleTap = useCallback(
    (mapPoint: Point) => onTap(annotationsRef.current?.findTarget(mapPoint)),
    [onTap],
  );

  const drawingProps = { stations, closedSegments, isStepFreeMode };
  const stationKind = isStepFreeMode ? 'step-free stations' : 'stations';
  return (
    <PanZoomView
      accessibilityLabel={`Line map of ${stations.length} ${stationKind}. The Stations A to Z button lists them.`}
      backgroundColor={colors.background}
      bounds={BOUNDS}
      minScale={MIN_SCALE * fontScale}
      maxScale={MAX_SCHEMATIC_SCALE * fontScale}
      insets={insets}
      focus={focus}
      onTap={handleTap}
      renderOverview={(frame) => (
        <NetworkDrawing styleScale={OVERVIEW_STYLE_SCALE} frame={frame} {...drawingProps} />
      )}
      renderOverlay={(frame) => (
        <EmptyViewChip
          frame={frame}
          stations={stations}
          onPress={(id) => onTap({ type: 'station', id })}
        />
      )}
      renderDetail={(frame) => (
        <>
          <NetworkDrawing styleScale={frame.scale} frame={frame} {...drawingProps} />
          <NetworkAnnotations
            ref={annotationsRef}
            frame={frame}
            stations={stations}
            lineDisruptions={lineDisruptions}
            stationBadgeKinds={stationBadgeKinds}
            isStepFreeMode={isStepFreeMode}
            selectedStationId={selectedStationId}
          />
        </>
      )}
    />
  );
});
