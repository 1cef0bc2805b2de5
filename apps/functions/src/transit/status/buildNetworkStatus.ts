import {
  buildLine,
  formatLondonIso,
  isPeriodInForce,
  RAIL_LINES,
  sortLinesWorstFirst,
  type NetworkStatus,
  type StationNotice,
} from '@alight/core';

import type { Disruptions } from '../../live-feed';

export function buildNetworkStatus(disruptions: Disruptions, now: Date): NetworkStatus {
  const { statusesByLineId, lineStatusUpdatedAt, ...stationStatus } = disruptions;
  const lines = RAIL_LINES.map(({ id }) => buildLine(id, statusesByLineId.get(id), now));
  return {
    ...stationStatus,
    lines: sortLinesWorstFirst(lines),
    stationClosures: sortByStationName(listCurrentClosures(disruptions.stationNotices, now)),
    liftOutages: sortByStationName(disruptions.liftOutages),
    updatedAt: lineStatusUpdatedAt ?? formatLondonIso(now),
  };
}

/** One for each station: the feed reports a closure both as planned work and in real time. */
function listCurrentClosures(notices: StationNotice[], now: Date): StationNotice[] {
  const closures = notices.filter(
    (notice) => notice.effect === 'closed' && isPeriodInForce(notice, now),
  );
  return [...new Map(closures.map((closure) => [closure.stationId, closure])).values()];
}

function sortByStationName<T extends { stationName: string }>(items: T[]): T[] {
  return items.toSorted((first, second) => first.stationName.localeCompare(second.stationName));
}
