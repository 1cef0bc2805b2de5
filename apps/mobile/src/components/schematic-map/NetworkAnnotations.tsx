import { memo, useImperativeHandle, useMemo, type Ref } from 'react';

import { useTheme } from '../../theme';
import { MapLabels } from '../map-labels/MapLabels';
import { useMinLabelFontSize } from '../map-labels/mapFontScale';
import type { Point } from '../pan-zoom/geometry';
import type { MapFrame } from '../pan-zoom/mapFrame';
import { SelectionMarker } from '../pan-zoom/SelectionMarker';
import { placeBadges, type MapTarget } from './badgePlacement';
import { findTapTarget } from './hitTest';
import type { LayoutStation } from './layout';
import { MapBadges } from './MapBadges';
import type { LineDisruption, StationBadgeKind } from './mapStatus';
import { getLabelledMarkerPoint } from './markerGeometry';
import { getMarkerRadius } from './schematicMetrics';
import { placeStationLabels } from './stationLabels';

export interface NetworkAnnotationsHandle {
  findTarget(mapPoint: Point): MapTarget | undefined;
}

interface NetworkAnnotationsProps {
  ref: Ref<NetworkAnnotationsHandle>;
  frame: MapFrame;
  stations: LayoutStation[];
  lineDisruptions: LineDisruption[];
  stationBadgeKinds: ReadonlyMap<string, StationBadgeKind>;
  isStepFreeMode: boolean;
  selectedStationId?: string;
}

/** The labels, status badges and selection of a frame. */
export const NetworkAnnotations = memo(function NetworkAnnotations({
  ref,
  frame,
  stations,
  lineDisruptions,
  stationBadgeKinds,
  isStepFreeMode,
  selectedStationId,
}: NetworkAnnotationsProps) {
  const { colors } = useTheme();
  const minFontSize = useMinLabelFontSize();
  const labels = useMemo(
    () => placeStationLabels(stations, { frame, minFontSize, isStepFreeMode, selectedStationId }),
    [stations, frame, minFontSize, isStepFreeMode, selectedStationId],
  );
  const badges = useMemo(
    () =>
      placeBadges({ frame, stations, labels, lineDisruptions, stationBadgeKinds, isStepFreeMode }),
    [frame, stations, labels, lineDisruptions, stationBadgeKinds, isStepFreeMode],
  );
  useImperativeHandle(ref, () => ({
    findTarget: (mapPoint) => findTapTarget(mapPoint, { frame, stations, labels, badges }),
  }));

  const selectedStation = stations.find(({ id }) => id === selectedStationId);
  return (
    <>
      {selectedStation && (
        <SelectionMarker
          frame={frame}
          point={getLabelledMarkerPoint(selectedStation)}
          radius={getMarkerRadius(selectedStation, frame.scale, true) * frame.scale}
        />
      )}
      <MapLabels labels={labels} haloColor={colors.background} />
      <MapBadges badges={badges} />
    </>
  );
});
