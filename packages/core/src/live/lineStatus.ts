import { z } from 'zod';

import { getLineInfo, lineInfoSchema, type TransitMode } from '../lines';
import type { Instant } from '../time';
import {
  getSeverityLabel,
  getSeverityRule,
  GOOD_SERVICE_SEVERITY,
  type PlannerEffect,
} from './severity';
import { hasPeriodEnded, isPeriodInForce, validityPeriodSchema } from './validityPeriod';

export const lineStatusSchema = z.object({
  severity: z.int(),
  /** The label to show: "Severe", "Part closed". */
  statusText: z.string(),
  reason: z.string().optional(),
  /** A web page, which some operators give in place of a reason. */
  detailsUrl: z.string().optional(),
  /** Never empty. */
  validityPeriods: z.array(validityPeriodSchema),
  /** Each section lists its station ids in travel order, ends included. Empty for a whole line. */
  affectedSections: z.array(z.array(z.string())),
  affectedStationIds: z.array(z.string()),
});
export type LineStatus = z.infer<typeof lineStatusSchema>;

/** `severity`, `statusText` and `reason` are those of the worst current status. */
export const lineSchema = lineInfoSchema.extend({
  severity: z.int().nullable(),
  statusText: z.string(),
  reason: z.string().optional(),
  /** In force now, worst first. Good service is not listed. */
  statuses: z.array(lineStatusSchema),
  /** Not in force now, but with a period still to come. */
  plannedStatuses: z.array(lineStatusSchema),
});
export type Line = z.infer<typeof lineSchema>;

export function isLineStatusInForce(
  status: LineStatus,
  from: Instant,
  to: Instant = from,
): boolean {
  return status.validityPeriods.some((period) => isPeriodInForce(period, from, to));
}

export function getPlannerEffect(status: LineStatus, mode: TransitMode): PlannerEffect {
  const { level, plannerEffect } = getSeverityRule(status.severity, mode);
  const isClosure = level === 'closed' || level === 'partClosed';
  return isClosure && status.affectedSections.length > 0 ? 'excludeSections' : plannerEffect;
}

/** `reportedStatuses` is `undefined` for a line that the feed did not report. */
export function buildLine(
  lineId: string,
  reportedStatuses: LineStatus[] | undefined,
  at: Instant,
): Line {
  const lineInfo = getLineInfo(lineId);
  const getRule = ({ severity }: LineStatus) => getSeverityRule(severity, lineInfo.mode);

  const relevantStatuses = (reportedStatuses ?? [])
    .filter((status) => getRule(status).level !== 'good')
    .filter((status) => status.validityPeriods.some((period) => !hasPeriodEnded(period, at)))
    .sort((first, second) => getRule(first).rank - getRule(second).rank);
  const statuses = relevantStatuses.filter((status) => isLineStatusInForce(status, at));
  const plannedStatuses = relevantStatuses.filter((status) => !statuses.includes(status));

  const [worstStatus] = statuses;
  const severity = reportedStatuses ? (worstStatus?.severity ?? GOOD_SERVICE_SEVERITY) : null;
  const statusText = worstStatus?.statusText ?? getSeverityLabel(severity, lineInfo.mode);
  return {
    ...lineInfo,
    severity,
    statusText,
    reason: worstStatus?.reason,
    statuses,
    plannedStatuses,
  };
}

/** Lines of equal rank keep their order. */
export function sortLinesWorstFirst(lines: Line[]): Line[] {
  const getRank = ({ severity, mode }: Line) => getSeverityRule(severity, mode).rank;
  return [...lines].sort((first, second) => getRank(first) - getRank(second));
}

/** Whether travel between two stations, in that direction, lies within an affected section. */
export function isWithinAffectedSection(
  status: LineStatus,
  fromStationId: string,
  toStationId: string,
): boolean {
  return status.affectedSections.some((section) => {
    const fromIndex = section.indexOf(fromStationId);
    return fromIndex !== -1 && section.includes(toStationId, fromIndex + 1);
  });
}
