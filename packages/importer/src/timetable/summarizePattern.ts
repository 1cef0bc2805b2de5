import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE, type RunTimeProfile } from '@alight/routing';

import type { Band, Pattern } from './patternTables';
import type { Trip, WeeklyPattern } from './weeklyPatterns';

/** The morning peak, the day, the evening peak, the evening and the night. */
const BAND_START_HOURS = [7, 10, 16, 20, 25];
/** A longer interval between two trips is a break in service, not a headway. */
const MAX_HEADWAY_SECONDS = 75 * SECONDS_PER_MINUTE;
const HEADWAY_RESOLUTION_SECONDS = 6;
/** Bands share a profile if their end-to-end run times are within this fraction. */
const RUN_TIME_TOLERANCE = 0.15;
const TRIP_COUNT_TOLERANCE = 0.08;
const SERVICE_HOURS_TOLERANCE_SECONDS = 5 * SECONDS_PER_MINUTE;

/** Replaces a pattern's trips by headways and typical run times, by day and time band. */
export function summarizePattern({ fields, tripsByDay }: WeeklyPattern): Pattern {
  const profiles: RunTimeProfile[] = [];

  function internProfile(profile: RunTimeProfile): number {
    const runSeconds = getRunSeconds(profile);
    const index = profiles.findIndex(
      (other) => Math.abs(getRunSeconds(other) - runSeconds) <= runSeconds * RUN_TIME_TOLERANCE,
    );
    return index === -1 ? profiles.push(profile) - 1 : index;
  }

  const bandsByWeekdays = new Map<string, Band[]>();
  for (const { weekdays, trips } of groupSimilarDays(tripsByDay)) {
    // The busiest band goes first, so that its run times are the ones that the others share.
    const bands = splitIntoBands(trips)
      .sort((first, second) => second.length - first.length)
      .map((bandTrips) => buildBand(bandTrips, internProfile(getMedianProfile(bandTrips))))
      .sort((first, second) => first.startSeconds - second.startSeconds);
    bandsByWeekdays.set(weekdays, bands);
  }
  return { ...fields, profiles, bandsByWeekdays };
}

function getRunSeconds({ arrivalSeconds }: RunTimeProfile): number {
  return arrivalSeconds.at(-1)!;
}

function getMedianProfile(trips: Trip[]): RunTimeProfile {
  const profiles = trips
    .map(({ profile }) => profile)
    .sort((first, second) => getRunSeconds(first) - getRunSeconds(second));
  return profiles[Math.floor(profiles.length / 2)]!;
}

/** The first day of each group represents it. */
function groupSimilarDays(tripsByDay: Trip[][]): { weekdays: string; trips: Trip[] }[] {
  const groups: { weekdays: string; trips: Trip[] }[] = [];
  tripsByDay.forEach((trips, dayIndex) => {
    if (trips.length === 0) return;
    const weekday = String(dayIndex + 1);
    const group = groups.find((candidate) => isSimilarService(candidate.trips, trips));
    if (group) group.weekdays += weekday;
    else groups.push({ weekdays: weekday, trips });
  });
  return groups;
}

function isSimilarService(first: Trip[], second: Trip[]): boolean {
  const hasSimilarStart = (index: number) =>
    Math.abs(first.at(index)!.startSeconds - second.at(index)!.startSeconds) <=
    SERVICE_HOURS_TOLERANCE_SECONDS;
  const hasSimilarCount =
    Math.abs(first.length - second.length) <= first.length * TRIP_COUNT_TOLERANCE;
  return hasSimilarCount && hasSimilarStart(0) && hasSimilarStart(-1);
}

function splitIntoBands(trips: Trip[]): Trip[][] {
  const getBandIndex = ({ startSeconds }: Trip) =>
    BAND_START_HOURS.findLastIndex((hour) => startSeconds >= hour * SECONDS_PER_HOUR);

  const bands: Trip[][] = [];
  trips.forEach((trip, index) => {
    const previousTrip = trips[index - 1];
    const continuesBand =
      previousTrip &&
      getBandIndex(previousTrip) === getBandIndex(trip) &&
      trip.startSeconds - previousTrip.startSeconds <= MAX_HEADWAY_SECONDS;
    if (continuesBand) bands.at(-1)!.push(trip);
    else bands.push([trip]);
  });
  return bands;
}

/** The headway is rounded down, so that no trip is later than the band's true last one. */
function buildBand(trips: Trip[], profileIndex: number): Band {
  const { startSeconds } = trips[0]!;
  const meanHeadwaySeconds =
    (trips.at(-1)!.startSeconds - startSeconds) / Math.max(1, trips.length - 1);
  const headwaySeconds =
    Math.floor(meanHeadwaySeconds / HEADWAY_RESOLUTION_SECONDS) * HEADWAY_RESOLUTION_SECONDS;
  return { startSeconds, headwaySeconds, tripCount: trips.length, profileIndex };
}
