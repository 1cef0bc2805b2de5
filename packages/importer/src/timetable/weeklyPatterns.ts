import { DAYS_PER_WEEK, type RunTimeProfile } from '@alight/routing';

import { listStartSeconds, type Pattern } from './patternTables';
import type { PatternRow, PlatformRow } from './tables';

export interface Trip {
  startSeconds: number;
  profile: RunTimeProfile;
}

export interface WeeklyPattern {
  fields: Omit<PatternRow, 'id'>;
  /** The station or bus stop of each call. */
  siteIds: string[];
  /** Monday first. Each day is sorted by start time. */
  tripsByDay: Trip[][];
}

function countTrips({ tripsByDay }: WeeklyPattern): number {
  return tripsByDay.reduce((count, trips) => count + trips.length, 0);
}

/** Merges patterns that differ only in their platforms into the most frequent of them. */
export function mergePlatformVariants(
  patterns: Pattern[],
  platforms: PlatformRow[],
): WeeklyPattern[] {
  const stationIds = new Map(platforms.map(({ id, stationId }) => [id, stationId]));
  const variants = patterns
    .map((pattern) => expandPattern(pattern, stationIds))
    .sort((first, second) => countTrips(second) - countTrips(first));

  const mergedByKey = new Map<string, WeeklyPattern>();
  for (const variant of variants) {
    const key = JSON.stringify({ ...variant.fields, stopIds: variant.siteIds });
    const merged = mergedByKey.get(key);
    if (merged)
      merged.tripsByDay.forEach((trips, dayIndex) => trips.push(...variant.tripsByDay[dayIndex]!));
    else mergedByKey.set(key, variant);
  }

  const mergedPatterns = [...mergedByKey.values()];
  for (const trips of mergedPatterns.flatMap(({ tripsByDay }) => tripsByDay)) {
    trips.sort((first, second) => first.startSeconds - second.startSeconds);
  }
  return mergedPatterns;
}

function expandPattern(
  { profiles, bandsByWeekdays, ...fields }: Pattern,
  stationIds: Map<string, string>,
): WeeklyPattern {
  const tripsByDay = Array.from({ length: DAYS_PER_WEEK }, (): Trip[] => []);
  for (const [weekdays, bands] of bandsByWeekdays) {
    const trips = bands.flatMap((band) =>
      listStartSeconds(band).map((startSeconds) => ({
        startSeconds,
        profile: profiles[band.profileIndex]!,
      })),
    );
    for (const weekday of weekdays) tripsByDay[Number(weekday) - 1]!.push(...trips);
  }
  const siteIds = fields.stopIds.map((stopId) => stationIds.get(stopId) ?? stopId);
  return { fields, siteIds, tripsByDay };
}
