import { getPlannerEffect, isLineStatusInForce, isWithinAffectedSection } from '@alight/core';
import {
  getSiteId,
  listDepartures,
  listOnwardCalls,
  type ScheduledDeparture,
  type Stop,
  type Timetable,
} from '@alight/routing';

import { formatPlatformName, type StatusesByLineId } from '../../live-feed';
import { getCallHeadsign } from './getCallHeadsign';

export interface RunningDeparture {
  lineId: string;
  platform: string;
  destination: string;
  departAtMs: number;
}

interface DepartureQuery {
  siteId: string;
  fromMs: number;
  toMs: number;
}

/** The timetable's departures, without those that a line closure cancels. */
export function listRunningDepartures(
  timetable: Timetable,
  statusesByLineId: StatusesByLineId,
  { siteId, fromMs, toMs }: DepartureQuery,
): RunningDeparture[] {
  return listDepartures(timetable, siteId, fromMs, toMs).flatMap((departure) => {
    const { line, stop, departAtMs } = departure;
    const destination = findDestination(timetable, statusesByLineId, departure);
    return destination === undefined
      ? []
      : { lineId: line.id, platform: getPlatformName(stop), destination, departAtMs };
  });
}

function getPlatformName({ stationId, description, platformCode }: Stop): string {
  return stationId === null ? platformCode : formatPlatformName(description || platformCode);
}

/** A trip ends where it meets a closed section. Returns `undefined` if it cannot leave at all. */
function findDestination(
  timetable: Timetable,
  statusesByLineId: StatusesByLineId,
  departure: ScheduledDeparture,
): string | undefined {
  const { line, callIndex, departAtMs } = departure;
  const headsign = getCallHeadsign(timetable, callIndex);
  const statuses = (statusesByLineId.get(line.id) ?? []).filter((status) =>
    isLineStatusInForce(status, departAtMs),
  );
  if (statuses.some((status) => getPlannerEffect(status, line.mode) === 'excludeLine'))
    return undefined;

  const closures = statuses.filter(
    (status) => getPlannerEffect(status, line.mode) === 'excludeSections',
  );
  if (closures.length === 0) return headsign;

  const stops = [departure.stop, ...listOnwardCalls(timetable, departure).map(({ stop }) => stop)];
  const lastOpenIndex = stops
    .slice(1)
    .findIndex((nextStop, index) =>
      closures.some((status) =>
        isWithinAffectedSection(status, getSiteId(stops[index]!), getSiteId(nextStop)),
      ),
    );
  if (lastOpenIndex === -1) return headsign;
  return lastOpenIndex === 0 ? undefined : stops[lastOpenIndex]!.name;
}
