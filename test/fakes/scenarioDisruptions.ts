import {
  getLineInfo,
  getSeverityLabel,
  type LiftOutage,
  type LineStatus,
  type StationNotice,
} from '@alight/core';
import { getSiteId, type Timetable } from '@alight/routing';

import { ValidationError } from '../../apps/functions/src/http';
import type { StatusesByLineId } from '../../apps/functions/src/live-feed';
import { classifyNotice } from '../../apps/functions/src/live-feed/http/parseStationStatus';
import type { Network } from '../../apps/functions/src/transit/loadNetwork';
import type { ParsedFeedScenario } from './feedScenario';

/** The real feed's text for the severities that have no label of ours. */
const FEED_TEXTS: Record<number, string> = {
  0: 'Special Service',
  7: 'Reduced Service',
  8: 'Bus Service',
  12: 'Exit Only',
  13: 'No Step Free Access',
  14: 'Change of frequency',
  15: 'Diverted',
  17: 'Issues Reported',
  19: 'Information',
};

export function buildLineStatuses(
  { timetable }: Network,
  scenario: ParsedFeedScenario,
): StatusesByLineId {
  const statusesByLineId = new Map(
    timetable.lines.map(({ id }): [string, LineStatus[]] => [id, []]),
  );

  for (const { lineId, severity, reason, section, startsAt, endsAt } of scenario.lineStatuses) {
    const stationIds = section ? listSectionStationIds(timetable, lineId, ...section) : [];
    const status = {
      severity,
      statusText: getSeverityLabel(severity, getLineInfo(lineId).mode, FEED_TEXTS[severity]),
      reason,
      validityPeriods: [{ startsAt, endsAt }],
      affectedSections: section ? [stationIds, stationIds.toReversed()] : [],
      affectedStationIds: stationIds,
    };
    statusesByLineId.set(lineId, [...(statusesByLineId.get(lineId) ?? []), status]);
  }
  for (const lineId of scenario.omittedLineIds) statusesByLineId.delete(lineId);
  return statusesByLineId;
}

export function buildStationNotices(
  network: Network,
  scenario: ParsedFeedScenario,
): StationNotice[] {
  const closures = scenario.closedStationIds.map((stationId) => ({
    stationId,
    text: 'This station is closed.',
    effect: 'closed' as const,
    startsAt: null,
    endsAt: null,
  }));
  return [...closures, ...scenario.notices].map((notice) => ({
    ...notice,
    ...getStationFields(network, notice.stationId),
    effect: notice.effect ?? classifyNotice(notice.text),
  }));
}

export function buildLiftOutages(network: Network, scenario: ParsedFeedScenario): LiftOutage[] {
  return scenario.brokenLiftIds.map((liftId) => {
    const lift = network.stations.findLift(liftId);
    if (!lift) throw new ValidationError(`brokenLiftIds contains the unknown lift "${liftId}"`);
    return {
      ...getStationFields(network, lift.stationId),
      liftIds: [liftId],
      text: `${lift.name} is out of service due to a fault.`,
    };
  });
}

function getStationFields({ stations }: Network, stationId: string) {
  const station = stations.findStationByNaptanId(stationId);
  if (!station) throw new ValidationError(`stationId "${stationId}" is not a station`);
  return { stationId: station.id, stationName: station.name };
}

/** Uses the pattern that calls most often between the two ends, so that no station is skipped. */
function listSectionStationIds(
  timetable: Timetable,
  lineId: string,
  fromId: string,
  toId: string,
): string[] {
  const [stationIds = []] = timetable
    .listSiteCalls(fromId)
    .filter((callIndex) => timetable.getCallLine(callIndex).id === lineId)
    .map((callIndex) => {
      const length = timetable.getEndCall(timetable.getCallPatternIndex(callIndex)) - callIndex;
      const siteIds = Array.from({ length }, (_, offset) =>
        getSiteId(timetable.getCallStop(callIndex + offset)),
      );
      return siteIds.slice(0, siteIds.indexOf(toId) + 1);
    })
    .sort((first, second) => second.length - first.length);
  if (stationIds.length === 0)
    throw new ValidationError(
      `section: lineId "${lineId}" does not run from "${fromId}" to "${toId}"`,
    );
  return stationIds;
}
