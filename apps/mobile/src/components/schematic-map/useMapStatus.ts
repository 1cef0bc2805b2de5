import type { NetworkStatus } from '@alight/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getClosedSegments, getStationBadgeKinds, listLineDisruptions } from './mapStatus';

/**
 * Each result keeps its identity until its content changes, so a refresh redraws only that part.
 */
export function useMapStatus(status: NetworkStatus | undefined, isStepFreeMode: boolean) {
  // React Query shares the unchanged parts of a response, so `lines` is stable across refreshes.
  const lines = status?.lines;
  const lineDisruptions = useMemo(() => listLineDisruptions(lines ?? []), [lines]);
  const selectClosedSegments = useShallow(getClosedSegments);
  const selectBadgeKinds = useShallow((currentStatus?: NetworkStatus) =>
    getStationBadgeKinds(currentStatus, isStepFreeMode),
  );
  return {
    lineDisruptions,
    closedSegments: selectClosedSegments(lineDisruptions),
    stationBadgeKinds: selectBadgeKinds(status),
  };
}
