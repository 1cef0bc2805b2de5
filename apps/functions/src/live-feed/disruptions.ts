import {
  formatLondonIso,
  getEpochMs,
  getServiceDate,
  getServiceDateEndMs,
  groupItems,
  hasPeriodEnded,
  isPeriodInForce,
  MAX_STATUS_AGE_MS,
  type Instant,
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
  const isLiftStatusAvailable = isRecent(lifts?.updatedAt, now);
  // A notice can report a lift that failed after a stale lift feed was read.
  const currentOutages = isLiftStatusAvailable ? liftOutages : [];
  const stationNotices = (notices?.data ?? [])
    .filter((notice) => !hasPeriodEnded(notice, now))
    .map((notice): StationNotice =>
      isExplainedByLifts(notice, currentOutages, now)
        ? { ...notice, effect: 'liftOutage' }
        : notice,
    );

  return {
    statusesByLineId: mergeLineStatuses([rail, bus], now),
    stationNotices: [...stationNotices, ...listUnidentifiedLiftNotices(liftOutages)],
    liftOutages,
    isStationStatusAvailable: isRecent(notices?.updatedAt, now),
    isLiftStatusAvailable,
    lineStatusUpdatedAt: rail?.updatedAt ?? null,
    liftStatusUpdatedAt: lifts?.updatedAt ?? null,
  };
}

function mergeLineStatuses(
  snapshots: (FeedSnapshot<StatusesByLineId> | undefined)[],
  now: Date,
): StatusesByLineId {
  const todayEndsAt = formatServiceDateEnd(now);
  // A line status without an end lasts until the end of the service date.
  const closePeriod = ({ startsAt, endsAt }: ValidityPeriod): ValidityPeriod => {
    const isFuture = startsAt !== null && getEpochMs(startsAt) > now.getTime();
    return {
      startsAt,
      endsAt: endsAt ?? (isFuture ? formatServiceDateEnd(startsAt) : todayEndsAt),
    };
  };

  const statusesByLineId = new Map<string, LineStatus[]>();
  for (const snapshot of snapshots) {
    if (!snapshot || !isRecent(snapshot.updatedAt, now)) continue;
    for (const [lineId, statuses] of snapshot.data) {
      statusesByLineId.set(
        lineId,
        statuses.map((status) => ({
          ...status,
          validityPeriods: status.validityPeriods.map(closePeriod),
        })),
      );
    }
  }
  return statusesByLineId;
}

function formatServiceDateEnd(instant: Instant): string {
  return formatLondonIso(getServiceDateEndMs(getServiceDate(instant)));
}

/** An outage that names no known lift could be on any path, so it excludes its whole station. */
function listUnidentifiedLiftNotices(liftOutages: LiftOutage[]): StationNotice[] {
  const outages = liftOutages.filter(({ liftIds }) => liftIds.length === 0);
  return Array.from(groupItems(outages, ({ stationId }) => stationId).values(), ([outage]) => ({
    stationId: outage.stationId,
    stationName: outage.stationName,
    text: 'A lift is out of service, so there may be no step-free access.',
    effect: 'noStepFreeAccess',
    startsAt: null,
    endsAt: null,
  }));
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
