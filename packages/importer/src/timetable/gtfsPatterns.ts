import { getLineInfo } from '@alight/routing';
import { z } from 'zod';

import { ColumnError, DataError, idColumn, integerColumn } from '../tables';
import { readGtfsTrips, type GtfsTrip } from './gtfsTrips';
import type { GtfsArchive } from './openGtfs';
import type { Pattern } from './patternTables';
import { formatServiceTime, parseServiceTime, serviceTimeColumn } from './serviceTime';

const NOT_AVAILABLE = '1';

const timeColumn = serviceTimeColumn.transform(parseServiceTime);
const availabilityColumn = z.enum(['', '0', '1', '2', '3']).optional();

const callRowSchema = z.object({
  trip_id: idColumn,
  stop_id: idColumn,
  stop_sequence: integerColumn,
  arrival_time: timeColumn,
  departure_time: timeColumn,
  pickup_type: availabilityColumn,
  drop_off_type: availabilityColumn,
});
type CallRow = z.infer<typeof callRowSchema>;

/** Groups trips by line, headsign and calls. Trips with equal run times share one profile. */
export async function readGtfsPatterns(
  gtfs: GtfsArchive,
  stopIds: Set<string>,
): Promise<Pattern[]> {
  const entries = new Map<string, { pattern: Pattern; profileIndexes: Map<string, number> }>();

  await forEachTrip(gtfs, stopIds, ({ weekdays, ...trip }, calls) => {
    const patternFields = { ...trip, ...describeCalls(trip.lineId, calls) };
    const patternKey = Object.values(patternFields).join('\n');
    if (!entries.has(patternKey)) {
      entries.set(patternKey, {
        pattern: { ...patternFields, profiles: [], bandsByWeekdays: new Map() },
        profileIndexes: new Map(),
      });
    }
    const { pattern, profileIndexes } = entries.get(patternKey)!;

    const startSeconds = calls[0]!.departure_time;
    const profile = {
      arrivalSeconds: calls.map((call) => Math.max(0, call.arrival_time - startSeconds)),
      departureSeconds: calls.map((call) => call.departure_time - startSeconds),
    };
    const profileKey = Object.values(profile).join('\n');
    const profileIndex = profileIndexes.get(profileKey) ?? pattern.profiles.push(profile) - 1;
    profileIndexes.set(profileKey, profileIndex);

    const bands = pattern.bandsByWeekdays.get(weekdays) ?? [];
    bands.push({ startSeconds, headwaySeconds: 0, tripCount: 1, profileIndex });
    pattern.bandsByWeekdays.set(weekdays, bands);
  });

  if (entries.size === 0)
    throw new DataError('stop_times.txt: expected at least one trip with two calls');
  return Array.from(entries.values(), ({ pattern }) => pattern);
}

function describeCalls(lineId: string, calls: CallRow[]) {
  // The lists omit boarding at the last call and alighting at the first.
  const positions = [...calls.keys()];
  return {
    stopIds: calls.map((call) => call.stop_id),
    noBoardingPositions: positions
      .slice(0, -1)
      .filter((position) => calls[position]!.pickup_type === NOT_AVAILABLE),
    noAlightingPositions: positions
      .slice(1)
      .filter((position) => calls[position]!.drop_off_type === NOT_AVAILABLE),
    continuesOnward:
      getLineInfo(lineId).mode === 'national-rail' && calls.at(-1)!.pickup_type !== NOT_AVAILABLE,
  };
}

/** Holds one trip in memory at a time, so stop_times.txt must be grouped by trip. */
async function forEachTrip(
  gtfs: GtfsArchive,
  stopIds: Set<string>,
  handleTrip: (trip: GtfsTrip, calls: CallRow[]) => void,
): Promise<void> {
  const unreadTrips = await readGtfsTrips(gtfs);
  let trip: GtfsTrip | undefined;
  let calls: CallRow[] = [];

  function finishTrip() {
    if (trip && trip.weekdays !== '' && calls.length > 1) handleTrip(trip, calls);
    calls = [];
  }

  await gtfs.forEachRow('stop_times.txt', callRowSchema, (call) => {
    if (call.trip_id !== calls[0]?.trip_id) {
      finishTrip();
      trip = unreadTrips.get(call.trip_id);
      if (!unreadTrips.delete(call.trip_id)) {
        throw new ColumnError(
          'trip_id',
          `"${call.trip_id}" is not in trips.txt, or its rows are not consecutive`,
        );
      }
    }
    if (!stopIds.has(call.stop_id)) {
      throw new ColumnError(
        'stop_id',
        `"${call.stop_id}" is not a platform or a bus stop in stops.txt`,
      );
    }
    assertCallOrder(calls.at(-1), call);
    calls.push(call);
  });
  finishTrip();
}

function assertCallOrder(previousCall: CallRow | undefined, call: CallRow): void {
  if (previousCall && call.stop_sequence <= previousCall.stop_sequence) {
    throw new ColumnError(
      'stop_sequence',
      `expected more than ${previousCall.stop_sequence}, received ${call.stop_sequence}`,
    );
  }
  if (previousCall && call.arrival_time < previousCall.departure_time) {
    throw new ColumnError(
      'arrival_time',
      `${formatServiceTime(call.arrival_time)} precedes the previous departure_time`,
    );
  }
  if (call.departure_time < call.arrival_time) {
    throw new ColumnError(
      'departure_time',
      `${formatServiceTime(call.departure_time)} precedes arrival_time`,
    );
  }
}
