import { getStationBadgeKinds } from '../../components/schematic-map/mapStatus';
import { STEP_FREE_LABELS } from '../../components/station/stationLabels';
import { findStation } from '../../data/stations';
import { useStatus } from '../../queries/useStatus';
import { useStepFreeModeStore } from '../../stores/stepFreeModeStore';
import { STATION_WARNINGS } from './StationWarning';

const NOT_STEP_FREE_WARNING = {
  tone: 'warning',
  icon: 'stairs',
  title: STEP_FREE_LABELS.none,
} as const;

/** Returns a function that finds why this traveller may be unable to use a station. */
export function useStopWarnings() {
  const { data: status } = useStatus();
  const isStepFreeMode = useStepFreeModeStore((state) => state.isStepFreeMode);
  const badgeKinds = getStationBadgeKinds(status, isStepFreeMode);

  return function findStopWarning(stopId: string) {
    const badgeKind = badgeKinds.get(stopId);
    if (badgeKind && badgeKind !== 'information') return STATION_WARNINGS[badgeKind];
    return isStepFreeMode && findStation(stopId)?.stepFreeLevel === 'none'
      ? NOT_STEP_FREE_WARNING
      : undefined;
  };
}
