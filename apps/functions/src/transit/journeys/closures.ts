import { isCallSkipped, isPeriodInForce } from '@alight/core';
import type { Ride, ServiceFilter, Stop, TimetableLine } from '@alight/routing';

import type { Closure } from './listClosures';
import { getPlanEpochMs, type PlanContext } from './PlanContext';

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

function isPlatformClosed(closure: Closure, platform: Stop, line: TimetableLine): boolean {
  if (!('stationId' in closure) || closure.stationId !== platform.stationId) return false;
  return (
    closure.type !== 'skippedCalls' ||
    isCallSkipped(closure.notice, { lineName: line.name, platform: platform.description })
  );
}

/** The closure is in force during the ride, on its line or at one of its ends. */
export function isClosureOnRide(context: PlanContext, closure: Closure, ride: Ride): boolean {
  const { timetable } = context.network;
  const line = timetable.lines[ride.lineIndex]!;
  if ('lineId' in closure) {
    return (
      closure.lineId === line.id &&
      isClosureInForce(context, closure, ride.departSeconds, ride.arriveSeconds)
    );
  }
  const isClosedAt = (stopIndex: number, seconds: number) =>
    isPlatformClosed(closure, timetable.getStop(stopIndex), line) &&
    isClosureInForce(context, closure, seconds);
  return (
    isClosedAt(ride.fromStopIndex, ride.departSeconds) ||
    isClosedAt(ride.toStopIndex, ride.arriveSeconds)
  );
}

export function applyClosures(
  { network }: PlanContext,
  filter: ServiceFilter,
  closures: Closure[],
): ServiceFilter {
  const lineIds = closures.flatMap((closure) => (closure.type === 'line' ? closure.lineId : []));
  const stopIndexes = closures.flatMap((closure) =>
    'stationId' in closure ? network.timetable.listStopIndexes(closure.stationId) : [],
  );
  return filter
    .excludeLines(({ id }) => lineIds.includes(id))
    .excludeSections(closures.filter((closure) => closure.type === 'section'))
    .excludePlatforms(
      (platform, line) => closures.some((closure) => isPlatformClosed(closure, platform, line)),
      stopIndexes,
    );
}
