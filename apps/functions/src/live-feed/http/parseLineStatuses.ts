import {
  getLineInfo,
  getSeverityLabel,
  getSeverityRule,
  isPeriodInForce,
  type LineStatus,
  type TransitMode,
  type ValidityPeriod,
} from '@alight/core';
import { z } from 'zod';

import type { StatusesByLineId } from '../LiveFeed';
import {
  optionalTimeField,
  parseRows,
  removeDuplicates,
  textField,
  type StationLookup,
} from './feedRows';

const OPEN_PERIOD: ValidityPeriod = { startsAt: null, endsAt: null };

const stopSchema = z
  .object({ naptanId: textField, id: textField })
  .transform((stop) => stop.naptanId || stop.id);

const routeSchema = z.object({
  isEntireRouteSection: z.boolean().catch(true),
  routeSectionNaptanEntrySequence: z.array(z.object({ stopPoint: stopSchema })).catch([]),
});

const periodSchema = z.object({
  fromDate: optionalTimeField,
  toDate: optionalTimeField,
  isNow: z.boolean().catch(false),
});

const statusSchema = z.object({
  statusSeverity: z.int(),
  statusSeverityDescription: textField,
  reason: textField,
  validityPeriods: z.array(periodSchema).catch([]),
  disruption: z
    .object({
      affectedRoutes: z.array(routeSchema).catch([]),
      affectedStops: z.array(stopSchema).catch([]),
    })
    .catch({ affectedRoutes: [], affectedStops: [] }),
});

// One unreadable status makes the whole line unavailable, because it could be the worst one.
const lineRowSchema = z.object({ id: z.string(), lineStatuses: z.array(statusSchema).min(1) });

export function parseLineStatuses(
  body: unknown,
  stations: StationLookup,
  now: Date,
): StatusesByLineId {
  return new Map(
    parseRows(body, lineRowSchema, 'line status').map(({ id, lineStatuses }) => {
      const { mode } = getLineInfo(id);
      const statuses = lineStatuses
        .filter(({ statusSeverity }) => getSeverityRule(statusSeverity, mode).level !== 'good')
        .map((row) => buildLineStatus(row, mode, stations, now));
      return [id, removeDuplicates(statuses)];
    }),
  );
}

function buildLineStatus(
  row: z.infer<typeof statusSchema>,
  mode: TransitMode,
  stations: StationLookup,
  now: Date,
): LineStatus {
  const listStationIds = (naptanIds: string[]) =>
    naptanIds.flatMap((naptanId) => stations.findStationByNaptanId(naptanId)?.id ?? []);

  const { affectedRoutes, affectedStops } = row.disruption;
  const isWholeLine = affectedRoutes.every((route) => route.isEntireRouteSection);
  const sections = (isWholeLine ? [] : affectedRoutes)
    .map((route) =>
      listStationIds(route.routeSectionNaptanEntrySequence.map(({ stopPoint }) => stopPoint)),
    )
    .filter((stationIds) => stationIds.length > 1);
  const periods = row.validityPeriods.map((period) => buildPeriod(period, now));

  return {
    severity: row.statusSeverity,
    statusText: getSeverityLabel(row.statusSeverity, mode, row.statusSeverityDescription),
    ...parseReason(row.reason),
    validityPeriods: periods.length > 0 ? periods : [OPEN_PERIOD],
    affectedSections: removeDuplicates(sections),
    affectedStationIds: [...new Set([...sections.flat(), ...listStationIds(affectedStops)])],
  };
}

/** `isNow` is false for planned work that is in force, so it is trusted only when true. */
function buildPeriod(
  { fromDate, toDate, isNow }: z.infer<typeof periodSchema>,
  now: Date,
): ValidityPeriod {
  const period = { startsAt: fromDate, endsAt: toDate };
  return isNow && !isPeriodInForce(period, now) ? OPEN_PERIOD : period;
}

/** A National Rail operator's reason can be a bare web address. */
function parseReason(reason: string): Pick<LineStatus, 'reason' | 'detailsUrl'> {
  return /^https?:\/\/\S+$/.test(reason) ? { detailsUrl: reason } : { reason: reason || undefined };
}
