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
  MIN_SYMBOL_SCALE,
} from './schematicMetrics';
import { StationMarkers } from './StationMarkers';
import { StepFreeMarkers } from './StepFreeMarkers';
import { getStepFreeLevel } from './visibleStations';

interface NetworkDrawingProps {
  frame: MapFrame;
  stations: LayoutStation[];
  closedSegments: ReadonlySet<LayoutSegment>;
  isStepFreeMode: boolean;
}

const STEP_FREE_LEVELS = ['partial', 'full'] as const;

/** The vector part of the map: the river, the lines and the station markers. */
export const NetworkDrawing = memo(function NetworkDrawing({
  frame,
  stations,
  closedSegments,
  isStepFreeMode,
}: NetworkDrawingProps) {
  const { scale } = frame;
  return (
    <FrameSvg frame={frame}>
      <River hasLabel={scale >= FULL_DETAIL_SCALE} />
      <NetworkLines magnification={getMagnification(scale)} closedSegments={closedSegments} />
      <StationMarkers stations={stations} />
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
