import { memo } from 'react';

import { FrameSvg } from '../pan-zoom/FrameSvg';
import type { MapFrame } from '../pan-zoom/mapFrame';
import type { LayoutSegment, LayoutStation } from './layout';
import { NetworkLines } from './NetworkLines';
import { River } from './River';
import {
  FULL_DETAIL_SCALE,
  getMagnification,
  getMarkerRadius,
  isProminentAtScale,
  MIN_SYMBOL_SCALE,
} from './schematicMetrics';
import { StationMarkers } from './StationMarkers';
import { StepFreeMarkers } from './StepFreeMarkers';
import { getStepFreeLevel } from './visibleStations';

interface NetworkDrawingProps {
  frame: MapFrame;
  /** The scale that sets stroke widths and the level of detail. */
  styleScale: number;
  stations: LayoutStation[];
  closedSegments: ReadonlySet<LayoutSegment>;
  isStepFreeMode: boolean;
}

const STEP_FREE_LEVELS = ['partial', 'full'] as const;

/** The vector part of the map: the river, the lines and the station markers. */
export const NetworkDrawing = memo(function NetworkDrawing({
  frame,
  styleScale: scale,
  stations,
  closedSegments,
  isStepFreeMode,
}: NetworkDrawingProps) {
  const magnification = getMagnification(scale);
  // Zoomed far out, the markers of minor stops would only break up their line.
  const markedStations =
    magnification > 1
      ? stations.filter((station) => station.isInterchange || isProminentAtScale(station, scale))
      : stations;
  return (
    <FrameSvg frame={frame}>
      <River hasLabel={scale >= FULL_DETAIL_SCALE} />
      <NetworkLines magnification={magnification} closedSegments={closedSegments} />
      <StationMarkers stations={markedStations} />
      {isStepFreeMode &&
        STEP_FREE_LEVELS.map((level) => (
          <StepFreeMarkers
            key={level}
            level={level}
            hasSymbol={scale >= MIN_SYMBOL_SCALE}
            markers={stations
              .filter((station) => getStepFreeLevel(station) === level)
              .map((station) => ({
                shapes: station.shapes,
                radius: getMarkerRadius(station, scale, true),
              }))}
          />
        ))}
    </FrameSvg>
  );
});
