import {
  DAYS_PER_WEEK,
  formatLondonIso,
  groupItems,
  isRailLine,
  MS_PER_DAY,
  MS_PER_HOUR,
  type Arrival,
} from '@alight/core';
import type { Timetable } from '@alight/routing';

import type { Disruptions } from '../../live-feed';
import { createNoticeFilter } from './createNoticeFilter';
import { findHeadwayMin, MAX_HEADWAY_MS } from './findHeadwayMin';
import { listRunningDepartures, type RunningDeparture } from './listRunningDepartures';

/** Measured from the stop's next departure, so that the first trains are listed overnight. */
const WINDOW_MS = MS_PER_HOUR;
const MAX_ARRIVALS_PER_SERVICE = 5;
/** Long enough to fill the window and to measure a headway. */
const STATION_LOOKAHEAD_MS = WINDOW_MS + MAX_HEADWAY_MS;

/** Timetable times for a station or bus stop, in no order. */
export function listScheduledArrivals(
  timetable: Timetable,
  disruptions: Disruptions,
  siteId: string,
  now: Date,
): Omit<Arrival, 'secondsAway'>[] {
  const departures = listNextDepartures(timetable, disruptions, siteId, now.getTime());
  const windowEndMs = (departures[0]?.departAtMs ?? 0) + WINDOW_MS;
  // A line that starts after the window, such as a night bus by day, still shows its first time.
  const firstDepartures = Array.from(
    groupItems(departures, ({ lineId }) => lineId).values(),
    ([first]) => first,
  );
  const services = groupItems(departures, ({ lineId, platform, destination }) =>
    [lineId, platform, destination].join(),
  );

  return [...services.values()].flatMap((service) => {
    const nextDepartures = service.slice(0, MAX_ARRIVALS_PER_SERVICE);
    const headwayMin = timetable.isApproximate ? findHeadwayMin(nextDepartures) : undefined;
    return nextDepartures
      .filter(
        (departure) => departure.departAtMs <= windowEndMs || firstDepartures.includes(departure),
      )
      .map(({ lineId, platform, destination, departAtMs }) => ({
        stopId: siteId,
        lineId,
        platform,
        destination,
        expectedAt: formatLondonIso(departAtMs),
        isLive: false,
        isApproximate: timetable.isApproximate,
        headwayMin,
      }));
  });
}

/** The first 24 hours that have any departure, looking up to a week ahead. */
function listNextDepartures(
  timetable: Timetable,
  { statusesByLineId, stationNotices }: Disruptions,
  siteId: string,
  nowMs: number,
): RunningDeparture[] {
  const isCalling = createNoticeFilter(stationNotices, siteId);
  const listInterval = (fromMs: number, durationMs: number) =>
    listRunningDepartures(timetable, statusesByLineId, {
      siteId,
      fromMs,
      toMs: fromMs + durationMs,
    }).filter((departure) => isCalling(departure, departure.departAtMs));

  // An interchange has thousands of departures a day, so a station in service reads fewer hours.
  if (timetable.listSiteLines(siteId).some(({ id }) => isRailLine(id))) {
    const departures = listInterval(nowMs, STATION_LOOKAHEAD_MS);
    if (departures.some(({ departAtMs }) => departAtMs <= nowMs + WINDOW_MS)) return departures;
  }
  for (let dayOffset = 0; dayOffset < DAYS_PER_WEEK; dayOffset++) {
    const departures = listInterval(nowMs + dayOffset * MS_PER_DAY, MS_PER_DAY);
    if (departures.length > 0) return departures;
  }
  return [];
}
