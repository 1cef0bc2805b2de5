import {
  getLineInfo,
  getPlannerEffect,
  hasSkippedCalls,
  isNoticeBlocking,
  type AccessOption,
  type LineStatus,
  type StationNotice,
  type ValidityPeriod,
} from '@alight/core';

import type { Disruptions } from '../../live-feed';

/** Something that the planner must not use during `periods`. */
export type Closure = { periods: ValidityPeriod[] } & (
  | { type: 'line'; lineId: string }
  | { type: 'section'; lineId: string; siteIds: string[] }
  /** An `access` closure is a station that is closed only under the request's access options. */
  | { type: 'station' | 'access'; stationId: string }
  /** The trains that the notice names do not call at the station. */
  | { type: 'skippedCalls'; stationId: string; notice: StationNotice }
);

function listStatusClosures(lineId: string, status: LineStatus): Closure[] {
  const periods = status.validityPeriods;
  const effect = getPlannerEffect(status, getLineInfo(lineId).mode);
  if (effect === 'excludeLine') return [{ type: 'line', lineId, periods }];
  if (effect !== 'excludeSections') return [];
  return status.affectedSections.map((siteIds) => ({ type: 'section', lineId, siteIds, periods }));
}

function listNoticeClosures(notice: StationNotice, access: readonly AccessOption[]): Closure[] {
  const closure = { stationId: notice.stationId, periods: [notice] };
  if (notice.effect === 'closed') return [{ ...closure, type: 'station' }];
  if (isNoticeBlocking(notice, access)) return [{ ...closure, type: 'access' }];
  return hasSkippedCalls(notice) ? [{ ...closure, type: 'skippedCalls', notice }] : [];
}

export function listClosures(
  { statusesByLineId, stationNotices }: Disruptions,
  access: readonly AccessOption[],
): Closure[] {
  const closures = stationNotices.flatMap((notice) => listNoticeClosures(notice, access));
  for (const [lineId, statuses] of statusesByLineId) {
    for (const status of statuses) closures.push(...listStatusClosures(lineId, status));
  }
  return closures;
}
