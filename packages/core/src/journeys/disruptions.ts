import {
  getPlannerEffect,
  isLineStatusInForce,
  isPeriodInForce,
  isWithinAffectedSection,
  type LiftOutage,
  type Line,
  type LineStatus,
  type NetworkStatus,
  type StationNotice,
} from '../live';
import type { AccessOption } from '../stations';
import {
  listPathLiftIds,
  listStationPaths,
  UNLISTED_LIFTS_NOTE,
  type LegDisruption,
  type RouteRide,
} from './leg';
import { isCallSkipped } from './skippedCalls';

/** The part of `NetworkStatus` that can affect a journey. */
interface DisruptionSource extends Pick<NetworkStatus, 'stationNotices' | 'liftOutages'> {
  lines: Pick<Line, 'id' | 'severity' | 'statuses' | 'plannedStatuses'>[];
}

/** The notice forbids entry, exit and changes at its station. */
export function isNoticeBlocking(
  { effect }: StationNotice,
  access: readonly AccessOption[],
): boolean {
  return effect === 'closed' || (effect === 'noStepFreeAccess' && access.length > 0);
}

function isRideInSection({ stops }: RouteRide, status: LineStatus): boolean {
  return stops.some(({ id }, index) => {
    const nextStop = stops[index + 1];
    return nextStop !== undefined && isWithinAffectedSection(status, id, nextStop.id);
  });
}

function listLineDisruptions(
  ride: RouteRide,
  line: DisruptionSource['lines'][number],
): LegDisruption[] {
  return [...line.statuses, ...line.plannedStatuses].flatMap((status) => {
    const effect = getPlannerEffect(status, ride.mode);
    const isElsewhere = effect === 'excludeSections' && !isRideInSection(ride, status);
    if (
      effect === 'none' ||
      isElsewhere ||
      !isLineStatusInForce(status, ride.departAt, ride.arriveAt)
    )
      return [];
    return {
      kind: 'line',
      title: status.statusText,
      text: status.reason ?? '',
      isBlocking: effect === 'excludeLine' || effect === 'excludeSections',
      severity: status.severity,
      stationId: null,
    };
  });
}

function listNoticeDisruptions(
  ride: RouteRide,
  access: readonly AccessOption[],
  source: DisruptionSource,
): LegDisruption[] {
  return source.stationNotices
    .filter(({ stationId }) => stationId === ride.fromId || stationId === ride.toId)
    .filter((notice) => isPeriodInForce(notice, ride.departAt, ride.arriveAt))
    .map((notice) => ({
      kind: 'station',
      title: notice.stationName,
      text: notice.text,
      isBlocking:
        isNoticeBlocking(notice, access) ||
        isCallSkipped(notice, {
          lineName: ride.lineName,
          platform: notice.stationId === ride.fromId ? ride.fromPlatform : ride.toPlatform,
        }),
      severity: null,
      stationId: notice.stationId,
    }));
}

function listLiftDisruptions(
  ride: RouteRide,
  access: readonly AccessOption[],
  source: DisruptionSource,
): LegDisruption[] {
  const paths = listStationPaths(ride);
  const pathLiftIds = paths.flatMap(listPathLiftIds);
  const unsurveyedPaths = paths.filter(({ notes }) => notes.includes(UNLISTED_LIFTS_NOTE));
  const canTakeLift = pathLiftIds.length > 0 || unsurveyedPaths.length > 0;
  // A stored journey can lack `possibleLiftIds`.
  const canTakeAnyLift = unsurveyedPaths.some(({ possibleLiftIds }) => !possibleLiftIds);
  const isOnPath = ({ liftIds }: LiftOutage) => liftIds.some((id) => pathLiftIds.includes(id));
  // An outage that names no lift can concern any lift of its station.
  const canBeOnPath = ({ stationId, liftIds }: LiftOutage) =>
    [ride.fromId, ride.toId].includes(stationId) &&
    (canTakeAnyLift || (canTakeLift && liftIds.length === 0));

  return source.liftOutages
    .filter((outage) => isOnPath(outage) || canBeOnPath(outage))
    .map((outage) => ({
      kind: 'lift',
      title: `Lift out at ${outage.stationName}`,
      text: outage.text,
      isBlocking: access.length > 0 && isOnPath(outage),
      severity: null,
      stationId: outage.stationId,
    }));
}

/** Lists what affects the ride at its own times, for a traveller with the `access` options. */
export function listLegDisruptions(
  ride: RouteRide,
  access: readonly AccessOption[],
  source: DisruptionSource,
): LegDisruption[] {
  const line = source.lines.find(({ id, severity }) => id === ride.lineId && severity !== null);
  return [
    ...listLiftDisruptions(ride, access, source),
    // An unreported line is not known to have recovered, so it keeps the status it was planned with.
    ...(line
      ? listLineDisruptions(ride, line)
      : ride.disruptions.filter(({ kind }) => kind === 'line')),
    ...listNoticeDisruptions(ride, access, source),
  ];
}
