import { partitionTrips } from './partitionTrips';
import { CAN_ALIGHT, CAN_BOARD, type TimetableData } from './timetableData';
import type { PatternInput, TimetableInput } from './timetableInput';

const MAX_PROFILE_SECONDS = 0xffff;

/** Returns the start of each range and a final sentinel: `[2, 3]` gives `[0, 2, 5]`. */
export function buildRangeOffsets(rangeLengths: number[]): Uint32Array {
  const offsets = new Uint32Array(rangeLengths.length + 1);
  rangeLengths.forEach((length, index) => {
    offsets[index + 1] = offsets[index]! + length;
  });
  return offsets;
}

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

function getLastArrivalSeconds({ trips, profiles }: PatternInput): number {
  return trips.reduce(
    (lastSeconds, { startSeconds, profileIndex }) =>
      Math.max(lastSeconds, startSeconds + profiles[profileIndex]!.arrivalSeconds.at(-1)!),
    0,
  );
}

export function buildTimetableData(input: TimetableInput): TimetableData {
  const { isApproximate, lines, stops } = input;
  const getLineIndex = createIndexLookup(lines, 'lineId');
  const getStopIndex = createIndexLookup(stops, 'stopId');
  const profileSeconds: number[] = [];
  let lastArrivalSeconds = 0;

  const patterns = Array.from(input.patterns).flatMap((pattern) => {
    const lineIndex = getLineIndex(pattern.lineId);
    lastArrivalSeconds = Math.max(lastArrivalSeconds, getLastArrivalSeconds(pattern));
    const profileOffsets = appendProfiles(pattern, profileSeconds);
    const calls = pattern.calls.map(({ stopId, canBoard, canAlight }, position) => ({
      stopIndex: getStopIndex(stopId),
      flags:
        (canBoard && position < pattern.calls.length - 1 ? CAN_BOARD : 0) |
        (canAlight && position > 0 ? CAN_ALIGHT : 0),
    }));
    return partitionTrips(pattern).map((weeklyTrips) => {
      return { lineIndex, headsign: pattern.headsign, calls, weeklyTrips, profileOffsets };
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
    lastArrivalSeconds,
    patternLineIndexes: Uint16Array.from(patterns, ({ lineIndex }) => lineIndex),
    patternHeadsigns: patterns.map(({ headsign }) => headsign),
    firstCallByPattern: buildRangeOffsets(patterns.map((pattern) => pattern.calls.length)),
    firstTripByPatternDay: buildRangeOffsets(dailyTrips.map(({ length }) => length)),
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
  };
}
