import { DAYS_PER_WEEK } from '@alight/core';

import { buildHopData } from './buildHopData';
import { partitionTrips } from './partitionTrips';
import { buildRangeOffsets, groupIndexesByKey } from './rangeOffsets';
import { sortStops } from './sortStops';
import { CAN_ALIGHT, CAN_BOARD, type TimetableData } from './timetableData';
import {
  getLastArrivalSeconds,
  type PatternInput,
  type RunTimeProfile,
  type TimetableInput,
} from './timetableInput';

const MAX_PROFILE_SECONDS = 0xffff;
/** Stop and pattern indexes have 16 bits, so that more of a search's arrays fit in the CPU's cache. */
const MAX_ITEM_COUNT = 0xffff;
const NO_TRIP_SECONDS = 2 ** 29;

function createIndexLookup(items: { id: string }[], idName: string): (id: string) => number {
  const indexById = new Map(items.map(({ id }, index) => [id, index]));
  return (id) => {
    const index = indexById.get(id);
    if (index === undefined) throw new Error(`pattern refers to unknown ${idName} "${id}"`);
    return index;
  };
}

function assertValidProfile({ lineId, calls }: PatternInput, profile: RunTimeProfile): void {
  let previousSeconds = 0;
  calls.forEach(({ stopId }, position) => {
    for (const seconds of [
      profile.arrivalSeconds[position]!,
      profile.departureSeconds[position]!,
    ]) {
      if (!(seconds >= previousSeconds && seconds <= MAX_PROFILE_SECONDS)) {
        throw new Error(
          `run time of lineId "${lineId}" at stopId "${stopId}" must be from ${previousSeconds} to ${MAX_PROFILE_SECONDS} seconds, received ${seconds}`,
        );
      }
      previousSeconds = seconds;
    }
  });
}

/** Appends the pattern's profiles to `profileSeconds`. Returns each one's arrival and departure offset. */
function appendProfiles(pattern: PatternInput, profileSeconds: number[]): [number, number][] {
  return pattern.profiles.map((profile) => {
    assertValidProfile(pattern, profile);
    const { arrivalSeconds, departureSeconds } = profile;
    const arrivalOffset = profileSeconds.length;
    profileSeconds.push(...arrivalSeconds);
    const hasDwell = arrivalSeconds.some(
      (seconds, position) => seconds !== departureSeconds[position],
    );
    if (hasDwell) profileSeconds.push(...departureSeconds);
    return [arrivalOffset, profileSeconds.length - departureSeconds.length];
  });
}

function assertIndexable(items: unknown[], countName: string): void {
  if (items.length > MAX_ITEM_COUNT)
    throw new Error(`${countName} must be at most ${MAX_ITEM_COUNT}, received ${items.length}`);
}

export function buildTimetableData(input: TimetableInput): TimetableData {
  const { isApproximate, lines } = input;
  const stops = sortStops(input.stops);
  const getLineIndex = createIndexLookup(lines, 'lineId');
  const getStopIndex = createIndexLookup(stops, 'stopId');
  const profileSeconds: number[] = [];

  const inputPatterns = [...input.patterns];
  const patterns = inputPatterns.flatMap((pattern) => {
    const lineIndex = getLineIndex(pattern.lineId);
    const profileOffsets = appendProfiles(pattern, profileSeconds);
    const departureCount = pattern.calls.length - (pattern.continuesOnward ? 0 : 1);
    const calls = pattern.calls.map(({ stopId, canBoard, canAlight }, position) => ({
      stopIndex: getStopIndex(stopId),
      flags:
        (canBoard && position < departureCount ? CAN_BOARD : 0) |
        (canAlight && position > 0 ? CAN_ALIGHT : 0),
    }));
    return partitionTrips(pattern).map((weeklyTrips) => {
      return {
        lineIndex,
        headsign: pattern.headsign,
        profiles: pattern.profiles,
        calls,
        weeklyTrips,
        profileOffsets,
      };
    });
  });

  assertIndexable(stops, 'stopCount');
  assertIndexable(patterns, 'patternCount');

  const calls = patterns.flatMap((pattern) => pattern.calls);
  const callsByStop = groupIndexesByKey(
    calls.map(({ stopIndex }) => stopIndex),
    stops.length,
  );
  const patternDays = Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    patterns.map((pattern) => ({ ...pattern, trips: pattern.weeklyTrips[weekdayIndex]! })),
  ).flat();

  return {
    isApproximate,
    lines,
    stops,
    patternLineIndexes: Uint16Array.from(patterns, ({ lineIndex }) => lineIndex),
    patternHeadsigns: patterns.map(({ headsign }) => headsign),
    firstCallByPattern: buildRangeOffsets(patterns.map((pattern) => pattern.calls.length)),
    firstTripByPatternDay: buildRangeOffsets(patternDays.map(({ trips }) => trips.length)),
    firstSecondsByPatternDay: Int32Array.from(
      patternDays,
      ({ trips }) => trips[0]?.startSeconds ?? NO_TRIP_SECONDS,
    ),
    lastSecondsByPatternDay: Int32Array.from(patternDays, ({ trips, profiles }) =>
      trips.length > 0 ? getLastArrivalSeconds(trips.at(-1)!, profiles) : -NO_TRIP_SECONDS,
    ),
    callStopIndexes: Uint16Array.from(calls, ({ stopIndex }) => stopIndex),
    callPatternIndexes: Uint16Array.from(
      patterns.flatMap((pattern, patternIndex) => pattern.calls.map(() => patternIndex)),
    ),
    callFlags: Uint8Array.from(calls, ({ flags }) => flags),
    firstCallByStop: callsByStop.offsets,
    stopCallIndexes: callsByStop.indexes,
    tripRecords: Int32Array.from(
      patternDays.flatMap(({ trips, profileOffsets }) =>
        trips.flatMap(({ startSeconds, profileIndex }) => [
          startSeconds,
          ...profileOffsets[profileIndex]!,
        ]),
      ),
    ),
    profileSeconds: Uint16Array.from(profileSeconds),
    hops: buildHopData(inputPatterns, stops, getStopIndex),
  };
}
