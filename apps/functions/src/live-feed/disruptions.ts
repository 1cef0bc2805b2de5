import {
  formatLondonIso,
  getEpochMs,
  getServiceDate,
  getServiceDateEndMs,
  hasPeriodEnded,
  isPeriodInForce,
  MAX_STATUS_AGE_MS,
  type LiftOutage,
  type LineStatus,
  type StationNotice,
  type ValidityPeriod,
} from '@alight/core';

import type { FeedSnapshot, StatusesByLineId } from './LiveFeed';

export interface Disruptions {
  /** Rail lines and bus routes. A line that is absent is unavailable. Every period has an end. */
  statusesByLineId: StatusesByLineId;
  /** Current and future. These and `liftOutages` are the last known, however old. */
  stationNotices: StationNotice[];
  liftOutages: LiftOutage[];
  isStationStatusAvailable: boolean;
  isLiftStatusAvailable: boolean;
  lineStatusUpdatedAt: string | null;
  liftStatusUpdatedAt: string | null;
}

interface DisruptionSnapshots {
  rail?: FeedSnapshot<StatusesByLineId>;
  bus?: FeedSnapshot<StatusesByLineId>;
  notices?: FeedSnapshot<StationNotice[]>;
  lifts?: FeedSnapshot<LiftOutage[]>;
}

export function isRecent(
  updatedAt: string | undefined,
  now: Date,
  maxAgeMs = MAX_STATUS_AGE_MS,
): boolean {
  return updatedAt !== undefined && now.getTime() - getEpochMs(updatedAt) <= maxAgeMs;
}

export function buildDisruptions(
  { rail, bus, notices, lifts }: DisruptionSnapshots,
  now: Date,
): Disruptions {
  const liftOutages = lifts?.data ?? [];
  const lineEntries = [rail, bus].flatMap((snapshot) =>
    snapshot && isRecent(snapshot.updatedAt, now) ? [...snapshot.data] : [],
  );

  return {
    statusesByLineId: new Map(
      lineEntries.map(([lineId, statuses]) => [
        lineId,
        statuses.map((status) => closeOpenPeriods(status, now)),
      ]),
    ),
    stationNotices: (notices?.data ?? [])
      .filter((notice) => !hasPeriodEnded(notice, now))
      .map((notice) =>
        isExplainedByLifts(notice, liftOutages, now) ? { ...notice, effect: 'liftOutage' } : notice,
      ),
    liftOutages,
    isStationStatusAvailable: isRecent(notices?.updatedAt, now),
    isLiftStatusAvailable: isRecent(lifts?.updatedAt, now),
    lineStatusUpdatedAt: rail?.updatedAt ?? null,
    liftStatusUpdatedAt: lifts?.updatedAt ?? null,
  };
}

/** A line status without an end lasts until the end of the service date. */
function closeOpenPeriods(status: LineStatus, now: Date): LineStatus {
  const getDefaultEnd = ({ startsAt }: ValidityPeriod) => {
    const serviceDate = getServiceDate(Math.max(now.getTime(), getEpochMs(startsAt ?? now)));
    return formatLondonIso(getServiceDateEndMs(serviceDate));
  };
  const validityPeriods = status.validityPeriods.map((period) => ({
    ...period,
    endsAt: period.endsAt ?? getDefaultEnd(period),
  }));
  return { ...status, validityPeriods };
}

/** A notice with another cause, such as absent staff, stands even where a lift is also broken. */
function isExplainedByLifts(notice: StationNotice, liftOutages: LiftOutage[], now: Date): boolean {
  if (notice.effect !== 'noStepFreeAccess' || !isPeriodInForce(notice, now)) return false;
  return liftOutages.some(
    ({ stationId, liftIds, text }) =>
      stationId === notice.stationId &&
      liftIds.length > 0 &&
      (text === notice.text || /\blifts?\b/i.test(notice.text)),
  );
}
