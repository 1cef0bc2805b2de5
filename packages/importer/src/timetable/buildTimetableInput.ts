import {
  getLineInfo,
  normalizeStopName,
  type PatternInput,
  type Stop,
  type TimetableInput,
} from '@alight/routing';

import { DataError } from '../tables';
import { listStartSeconds, type Pattern } from './patternTables';
import type { Stops } from './stopTables';

export function buildTimetableInput(
  stops: Stops,
  patterns: Pattern[],
  isApproximate: boolean,
): TimetableInput {
  const lines = [...new Set(patterns.map(({ lineId }) => lineId))].map((lineId) => {
    const { id, name, mode } = getLineInfo(lineId);
    return { id, name, mode };
  });
  return {
    isApproximate,
    lines,
    stops: listStops(stops),
    patterns: patterns.map(buildPatternInput),
  };
}

function listStops({ stations, platforms, busStops }: Stops): Stop[] {
  const stationsById = new Map(stations.map((station) => [station.id, station]));
  const platformStops = platforms.map(({ id, stationId, code, description, lat, lon }) => {
    const station = stationsById.get(stationId);
    if (!station)
      throw new DataError(`platforms.csv: stationId "${stationId}" is not in stations.csv`);
    return {
      id,
      name: station.name,
      stationId,
      platformCode: code,
      smsCode: '',
      description,
      lat,
      lon,
    };
  });
  const roadStops = busStops.map(({ id, name, letter, towards, smsCode, lat, lon }) => {
    const description =
      towards && `Towards ${normalizeStopName(towards).replaceAll(' Or ', ' or ')}`;
    return {
      id,
      name: normalizeStopName(name),
      stationId: null,
      platformCode: letter,
      smsCode,
      description,
      lat,
      lon,
    };
  });
  return [...platformStops, ...roadStops];
}

function buildPatternInput(pattern: Pattern): PatternInput {
  const { lineId, profiles, continuesOnward } = pattern;
  const headsign = normalizeStopName(pattern.headsign);
  const calls = pattern.stopIds.map((stopId, position) => ({
    stopId,
    canBoard: !pattern.noBoardingPositions.includes(position),
    canAlight: !pattern.noAlightingPositions.includes(position),
  }));
  const trips = [...pattern.bandsByWeekdays].flatMap(([weekdays, bands]) => {
    const weekdayMask = [...weekdays].reduce(
      (mask, weekday) => mask | (1 << (Number(weekday) - 1)),
      0,
    );
    return bands.flatMap((band) =>
      listStartSeconds(band).map((startSeconds) => ({
        startSeconds,
        profileIndex: band.profileIndex,
        weekdayMask,
      })),
    );
  });
  return { lineId, headsign, calls, profiles, trips, continuesOnward };
}
