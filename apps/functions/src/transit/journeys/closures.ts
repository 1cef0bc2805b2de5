import {
  getLineInfo,
  getPlannerEffect,
  isNoticeBlocking,
  isPeriodInForce,
  type StationNotice,
  type ValidityPeriod,
} from '@alight/core';
import type { Ride, ServiceFilter } from '@alight/routing';

import { getPlanEpochMs, type PlanContext } from './PlanContext';

/** Something that the planner must not use during `periods`. */
export type Closure = { periods: ValidityPeriod[] } & (
  | { type: 'line'; lineId: string }
  | { type: 'section'; lineId: string; siteIds: string[] }
  | { type: 'station'; notice: StationNotice }
);

export function listClosures({ disruptions, request }: PlanContext): Closure[] {
  const lineClosures = [...disruptions.statusesByLineId].flatMap(([lineId, statuses]) =>
    statuses.flatMap((status): Closure[] => {
      const periods = status.validityPeriods;
      const effect = getPlannerEffect(status, getLineInfo(lineId).mode);
      if (effect === 'excludeLine') return [{ type: 'line', lineId, periods }];
      if (effect !== 'excludeSections') return [];
      return status.affectedSections.map((siteIds) => ({
        type: 'section',
        lineId,
        siteIds,
        periods,
      }));
    }),
  );
  const stationClosures = disruptions.stationNotices
    .filter((notice) => isNoticeBlocking(notice, request.access))
    .map((notice): Closure => ({ type: 'station', notice, periods: [notice] }));
  return [...lineClosures, ...stationClosures];
}

/** Tests any part of the interval, which is in the router's seconds. */
export function isClosureInForce(
  context: PlanContext,
  { periods }: Closure,
  fromSeconds: number,
  toSeconds = fromSeconds,
): boolean {
  return periods.some((period) =>
    isPeriodInForce(
      period,
      getPlanEpochMs(context, fromSeconds),
      getPlanEpochMs(context, toSeconds),
    ),
  );
}

/** The closure is in force during the ride, on its line or at one of its ends. */
export function isClosureOnRide(context: PlanContext, closure: Closure, ride: Ride): boolean {
  const { timetable } = context.network;
  if (closure.type !== 'station') {
    return (
      closure.lineId === timetable.lines[ride.lineIndex]!.id &&
      isClosureInForce(context, closure, ride.departSeconds, ride.arriveSeconds)
    );
  }
  const isClosedAt = (stopIndex: number, seconds: number) =>
    timetable.getStop(stopIndex).stationId === closure.notice.stationId &&
    isClosureInForce(context, closure, seconds);
  return (
    isClosedAt(ride.fromStopIndex, ride.departSeconds) ||
    isClosedAt(ride.toStopIndex, ride.arriveSeconds)
  );
}

export function applyClosures(filter: ServiceFilter, closures: Closure[]): ServiceFilter {
  const lineIds = closures.flatMap((closure) => (closure.type === 'line' ? closure.lineId : []));
  return filter
    .excludeLines(({ id }) => lineIds.includes(id))
    .excludeSections(closures.filter((closure) => closure.type === 'section'))
    .excludeSites(
      closures.flatMap((closure) => (closure.type === 'station' ? closure.notice.stationId : [])),
    );
}
