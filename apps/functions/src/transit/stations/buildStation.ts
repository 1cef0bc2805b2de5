import {
  classifyBusyness,
  formatLondonIso,
  getLondonClockSeconds,
  getLondonDate,
  getServiceWeekdayIndex,
  SECONDS_PER_HOUR,
  type Station,
  type StationSummary,
} from '@alight/core';
import type { StationRecord } from '@alight/routing';

import type { BusynessReading } from '../../live-feed';

/** An instant, as the indexes of `StationRecord.typicalBusyness`. */
interface ProfileTime {
  weekdayIndex: number;
  hour: number;
  instant: string;
}

export function getProfileTime(now: Date): ProfileTime {
  const date = getLondonDate(now);
  return {
    weekdayIndex: getServiceWeekdayIndex(date),
    hour: Math.floor(getLondonClockSeconds(now) / SECONDS_PER_HOUR),
    instant: formatLondonIso(now),
  };
}

export function buildStationSummary(station: StationRecord): StationSummary {
  const { id, name, lat, lon, zones, lineIds, stepFreeLevel, toilets, wifi } = station;
  return { id, name, lat, lon, zones, lineIds, stepFreeLevel, toilets, wifi };
}

/** Without a `reading`, busyness is what is typical for `time`. */
export function buildStation(
  station: StationRecord,
  time: ProfileTime,
  reading?: BusynessReading,
): Station {
  const percent =
    reading?.percentOfBaseline ?? station.typicalBusyness[time.weekdayIndex]?.[time.hour];
  // An object spread would take a third of the time of `GET /stations`.
  return Object.assign(buildStationSummary(station), {
    busyness: percent === undefined ? 'unknown' : classifyBusyness(percent),
    busynessUpdatedAt: reading?.measuredAt ?? time.instant,
    isBusynessLive: reading !== undefined,
  });
}
