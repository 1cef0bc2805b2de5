import type { StationSummary } from '@alight/core';

import { findStation } from '../../data/stations';
import { LAYOUT_STATIONS, type LayoutStation } from './layout';

export function getStepFreeLevel({ id }: LayoutStation): StationSummary['stepFreeLevel'] {
  return findStation(id)?.stepFreeLevel ?? 'none';
}

export function listVisibleStations(isStepFreeMode: boolean): LayoutStation[] {
  return LAYOUT_STATIONS.filter(
    (station) => !isStepFreeMode || getStepFreeLevel(station) !== 'none',
  );
}
