import {
  getLineInfo,
  hasSkippedCalls,
  isCallSkipped,
  isPeriodInForce,
  type Arrival,
  type Instant,
  type StationNotice,
} from '@alight/core';

/** The filter rejects a departure while `siteId` is closed, or while such trains do not call there. */
export function createNoticeFilter(
  stationNotices: StationNotice[],
  siteId: string,
): (departure: Pick<Arrival, 'lineId' | 'platform'>, departAt: Instant) => boolean {
  const notices = stationNotices.filter(
    (notice) =>
      notice.stationId === siteId && (notice.effect === 'closed' || hasSkippedCalls(notice)),
  );
  return ({ lineId, platform }, departAt) =>
    !notices.some(
      (notice) =>
        isPeriodInForce(notice, departAt) &&
        (notice.effect === 'closed' ||
          isCallSkipped(notice, { lineName: getLineInfo(lineId).name, platform })),
    );
}
