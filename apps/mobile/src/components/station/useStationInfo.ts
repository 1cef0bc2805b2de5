import {
  isPeriodInForce,
  isStepFreeAccessSuspended,
  listNearestStepFreeStations,
  MAX_STATUS_AGE_MS,
  MS_PER_MINUTE,
  type Busyness,
  type NetworkStatus,
  type Platform,
  type Station,
  type StationDetail,
  type StationSummary,
} from '@alight/core';
import { useMemo } from 'react';

import { getStationFacilities, listStations } from '../../data/stations';
import { useNow } from '../../queries/useNow';
import { useStationDetail } from '../../queries/useStationDetail';
import { useStatus } from '../../queries/useStatus';

export type StationPlatform = Platform & { liftWorking?: boolean };

/** A `StationDetail` whose server-only parts can be absent. */
export interface StationInfo extends Omit<StationDetail, 'station' | 'platforms'> {
  station: StationSummary & Partial<Station>;
  platforms: StationPlatform[];
}

/** The server's detail, or the bundled facts with the last status if that knows of more faults. */
export function useStationInfo(station: StationSummary) {
  const query = useStationDetail(station.id);
  const { data: status, dataUpdatedAt: statusUpdatedAt } = useStatus();
  const nowMs = useNow(MS_PER_MINUTE);
  const { data: detail, dataUpdatedAt } = query;
  const isStatusNewer = statusUpdatedAt > dataUpdatedAt;

  const info = useMemo((): StationInfo => {
    if (!detail) return buildOfflineInfo(station, status, nowMs);
    if (isStatusNewer) {
      const offlineInfo = buildOfflineInfo(station, status, nowMs);
      if (countAccessFaults(offlineInfo) > countAccessFaults(detail))
        return {
          ...offlineInfo,
          busStops: detail.busStops,
          typicalBusyness: detail.typicalBusyness,
        };
    }
    // Old faults still warn; an old busyness or absence of faults proves nothing.
    const isOld = nowMs - dataUpdatedAt > MAX_STATUS_AGE_MS;
    return isOld ? { ...detail, station, liftStatusUpdatedAt: null } : detail;
  }, [detail, dataUpdatedAt, station, status, isStatusNewer, nowMs]);

  return { info, query };
}

/** A closed station's typical busyness does not apply. */
export function getBusyness({ station, notices }: StationInfo): Busyness {
  const isClosed = notices.some(({ effect }) => effect === 'closed');
  return isClosed ? 'unknown' : (station.busyness ?? 'unknown');
}

export function countAccessFaults({ liftOutages, notices }: StationInfo): number {
  return liftOutages.length + notices.filter(isStepFreeAccessSuspended).length;
}

function buildOfflineInfo(
  station: StationSummary,
  status: NetworkStatus | undefined,
  nowMs: number,
): StationInfo {
  const liftOutages = status?.liftOutages ?? [];
  const notices = status?.stationNotices.filter((notice) => isPeriodInForce(notice, nowMs)) ?? [];
  const impairedIds = new Set(
    [...liftOutages, ...notices.filter(isStepFreeAccessSuspended)].map(
      ({ stationId }) => stationId,
    ),
  );
  const isStepFree = station.stepFreeLevel === 'full' && !impairedIds.has(station.id);
  const candidates = isStepFree ? [] : listStations().filter(({ id }) => !impairedIds.has(id));

  return {
    ...getStationFacilities(station),
    station,
    lifts: [],
    liftOutages: liftOutages.filter(({ stationId }) => stationId === station.id),
    liftStatusUpdatedAt: null,
    notices: notices.filter(({ stationId }) => stationId === station.id),
    typicalBusyness: [],
    nearestStepFreeStations: listNearestStepFreeStations(station, candidates),
    busStops: [],
  };
}
