import {
  DAYS_PER_WEEK,
  formatLondonIso,
  isRailLine,
  isStationClosed,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type Arrival,
} from '@alight/core';
import type { Timetable } from '@alight/routing';

import type { Disruptions } from '../../live-feed';
import { listRunningDepartures, type RunningDeparture } from './listRunningDepartures';

/** Measured from the stop's next departure, so that a closed station shows its first trains. */
const WINDOW_MS = MS_PER_HOUR;
const MAX_ARRIVALS_PER_SERVICE = 5;
const MAX_HEADWAY_MS = 75 * MS_PER_MINUTE;

/** Timetable times for a station or bus stop, in no order. */
export function listScheduledArrivals(
  timetable: Timetable,
  disruptions: Disruptions,
  siteId: string,
  now: Date,
): Omit<Arrival, 'secondsAway'>[] {
  const departures = listNextDayOfService(timetable, disruptions, siteId, now);
  const windowEndMs = (departures[0]?.departAtMs ?? 0) + WINDOW_MS;
  // A bus stop lists all of its routes, including a night route by day.
  const firstBuses = groupDepartures(departures, ({ lineId }) => lineId).flatMap(([first]) =>
    isRailLine(first!.lineId) ? [] : first!,
  );

  return groupDepartures(departures, ({ lineId, platform, destination }) =>
    [lineId, platform, destination].join(),
  ).flatMap((service) => {
    const nextDepartures = service.slice(0, MAX_ARRIVALS_PER_SERVICE);
    const headwayMin = timetable.isApproximate ? findHeadwayMin(nextDepartures) : undefined;
    return nextDepartures
      .filter((departure) => departure.departAtMs <= windowEndMs || firstBuses.includes(departure))
      .map(({ departAtMs, ...departure }) => ({
        ...departure,
        stopId: siteId,
        expectedAt: formatLondonIso(departAtMs),
        isLive: false,
        headwayMin,
      }));
  });
}

/** The first 24 hours that have any departure, looking up to a week ahead. */
function listNextDayOfService(
  timetable: Timetable,
  { statusesByLineId, stationNotices }: Disruptions,
  siteId: string,
  now: Date,
): RunningDeparture[] {
  const siteNotices = stationNotices.filter(({ stationId }) => stationId === siteId);
  for (let dayOffset = 0; dayOffset < DAYS_PER_WEEK; dayOffset++) {
    const fromMs = now.getTime() + dayOffset * MS_PER_DAY;
    const departures = listRunningDepartures(timetable, statusesByLineId, {
      siteId,
      fromMs,
      toMs: fromMs + MS_PER_DAY,
    }).filter(({ departAtMs }) => !isStationClosed(siteNotices, siteId, departAtMs));
    if (departures.length > 0) return departures;
  }
  return [];
}

function groupDepartures(
  departures: RunningDeparture[],
  getKey: (departure: RunningDeparture) => string,
): RunningDeparture[][] {
  const groups = new Map<string, RunningDeparture[]>();
  for (const departure of departures) {
    const key = getKey(departure);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(departure);
  }
  return [...groups.values()];
}

export function findHeadwayMin(departures: { departAtMs: number }[]): number | undefined {
  const intervalsMs = departures
    .slice(1)
    .map(({ departAtMs }, index) => departAtMs - departures[index]!.departAtMs)
    .filter((intervalMs) => intervalMs <= MAX_HEADWAY_MS);
  if (intervalsMs.length === 0) return undefined;
  const meanIntervalMs =
    intervalsMs.reduce((sum, intervalMs) => sum + intervalMs) / intervalsMs.length;
  return Math.max(1, Math.round(meanIntervalMs / MS_PER_MINUTE));
}
