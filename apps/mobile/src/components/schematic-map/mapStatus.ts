import {
  getPlannerEffect,
  getSeverityRule,
  isPeriodInForce,
  type Line,
  type LineStatus,
  type NetworkStatus,
  type SeverityLevel,
} from '@alight/core';

import {
  findLayoutLine,
  findLayoutStation,
  listDrawnSegments,
  type LayoutLine,
  type LayoutSegment,
} from './layout';
import { findSection } from './sections';

/** A current line status, with the segments of the diagram that it covers. */
export interface LineDisruption {
  lineId: string;
  level: SeverityLevel;
  segments: LayoutSegment[];
  isClosed: boolean;
}

export type StationBadgeKind = 'closed' | 'information' | 'liftFault';

function listAffectedSegments(line: LayoutLine, { affectedSections }: LineStatus): LayoutSegment[] {
  if (affectedSections.length === 0) return line.segments;
  const isOnLine = (stationId: string) => findLayoutStation(stationId)?.lineIds.includes(line.id);
  return affectedSections.flatMap(
    (stationIds) => findSection(line, stationIds.filter(isOnLine)) ?? [],
  );
}

/** Keeps the order of `lines` and of their statuses, which is worst first. */
export function listLineDisruptions(lines: Line[]): LineDisruption[] {
  return lines.flatMap(({ id, mode, statuses }) => {
    const line = findLayoutLine(id);
    if (!line) return [];
    const drawnLine = { ...line, segments: listDrawnSegments(line) };
    return statuses.map((status) => {
      const effect = getPlannerEffect(status, mode);
      return {
        lineId: id,
        level: getSeverityRule(status.severity, mode).level,
        segments: [...new Set(listAffectedSegments(drawnLine, status))],
        isClosed: effect === 'excludeLine' || effect === 'excludeSections',
      };
    });
  });
}

export function getClosedSegments(disruptions: LineDisruption[]): Set<LayoutSegment> {
  return new Set(disruptions.flatMap(({ isClosed, segments }) => (isClosed ? segments : [])));
}

/** Each station's worst current condition. Access faults appear only in step-free mode. */
export function getStationBadgeKinds(
  status: NetworkStatus | undefined,
  isStepFreeMode: boolean,
): Map<string, StationBadgeKind> {
  const kindsByStationId = new Map<string, StationBadgeKind>();
  if (!status) return kindsByStationId;

  const notices = status.stationNotices.filter((notice) =>
    isPeriodInForce(notice, status.updatedAt),
  );
  const accessNotices = notices.filter(({ effect }) => effect === 'noStepFreeAccess');
  const accessFaults = isStepFreeMode ? [...status.liftOutages, ...accessNotices] : [];
  for (const { stationId, effect } of notices) {
    if (effect === 'information') kindsByStationId.set(stationId, 'information');
  }
  for (const { stationId } of accessFaults) kindsByStationId.set(stationId, 'liftFault');
  for (const { stationId } of status.stationClosures) kindsByStationId.set(stationId, 'closed');
  return kindsByStationId;
}
