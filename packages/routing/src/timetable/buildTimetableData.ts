import { buildHopData } from './buildHopData';
import { partitionTrips } from './partitionTrips';
import { buildRangeOffsets } from './rangeOffsets';
import { sortStopsSpatially } from './sortStops';
import { CAN_ALIGHT, CAN_BOARD, type TimetableData } from './timetableData';
import { getLastArrivalSeconds, type PatternInput, type TimetableInput } from './timetableInput';

const MAX_PROFILE_SECONDS = 0xffff;
const NO_TRIP_SECONDS = 2 ** 29;

function createIndexLookup(items: { id: string }[], idName: string): (id: string) => number {
  const indexById = new Map(items.map(({ id }, index) => [id, index]));
  return (id) => {
    const index = indexById.get(id);
    if (index === undefined) throw new Error(`pattern refers to unknown ${idName} "${id}"`);
    return index;
  };
}

/** Appends the pattern's profiles to `profileSeconds` and returns the offset of each. */
function appendProfiles({ lineId, calls, profiles }: PatternInput, profileSeconds: number[]) {
  return profiles.map(({ arrivalSeconds, departureSeconds }) => {
    const offset = profileSeconds.length;
    let previousSeconds = 0;
    calls.forEach(({ stopId }, position) => {
      for (const seconds of [arrivalSeconds[position]!, departureSeconds[position]!]) {
        if (!(seconds >= previousSeconds && seconds <= MAX_PROFILE_SECONDS)) {
          throw new Error(
            `run time of lineId "${lineId}" at stopId "${stopId}" must be from ${previousSeconds} to ${MAX_PROFILE_SECONDS} seconds, received ${seconds}`,
          );
        }
        profileSeconds.push(seconds);
        previousSeconds = seconds;
      }
    });
    return offset;
  });
}

export function buildTimetableData(input: TimetableInput): TimetableData {
  const { isApproximate, lines } = input;
  const stops = sortStopsSpatially(input.stops);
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

  const calls = patterns.flatMap((pattern) => pattern.calls);
  const callIndexesByStop = stops.map((): number[] => []);
  calls.forEach(({ stopIndex }, callIndex) => callIndexesByStop[stopIndex]!.push(callIndex));
  const dailyTrips = patterns.flatMap(({ weeklyTrips }) => weeklyTrips);

  return {
    isApproximate,
    lines,
    stops,
    patternLineIndexes: Uint16Array.from(patterns, ({ lineIndex }) => lineIndex),
    patternHeadsigns: patterns.map(({ headsign }) => headsign),
    firstCallByPattern: buildRangeOffsets(patterns.map((pattern) => pattern.calls.length)),
    firstTripByPatternDay: buildRangeOffsets(dailyTrips.map(({ length }) => length)),
    firstSecondsByPatternDay: Int32Array.from(
      dailyTrips,
      ([trip]) => trip?.startSeconds ?? NO_TRIP_SECONDS,
    ),
    lastSecondsByPatternDay: Int32Array.from(
      patterns.flatMap(({ weeklyTrips, profiles }) =>
        weeklyTrips.map((trips) =>
          trips.length > 0 ? getLastArrivalSeconds(trips.at(-1)!, profiles) : -NO_TRIP_SECONDS,
        ),
      ),
    ),
    callStopIndexes: Uint32Array.from(calls, ({ stopIndex }) => stopIndex),
    callPatternIndexes: Uint32Array.from(
      patterns.flatMap((pattern, patternIndex) => pattern.calls.map(() => patternIndex)),
    ),
    callFlags: Uint8Array.from(calls, ({ flags }) => flags),
    firstCallByStop: buildRangeOffsets(callIndexesByStop.map(({ length }) => length)),
    stopCallIndexes: Uint32Array.from(callIndexesByStop.flat()),
    tripStartSeconds: Int32Array.from(dailyTrips.flat(), ({ startSeconds }) => startSeconds),
    tripProfileOffsets: Uint32Array.from(
      patterns.flatMap(({ weeklyTrips, profileOffsets }) =>
        weeklyTrips.flat().map(({ profileIndex }) => profileOffsets[profileIndex]!),
      ),
    ),
    profileSeconds: Uint16Array.from(profileSeconds),
    hops: buildHopData(inputPatterns, stops, getStopIndex),
  };
}
