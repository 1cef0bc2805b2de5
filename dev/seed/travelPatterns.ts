import { randomUUID } from 'node:crypto';

import {
  formatLondonIso,
  getLondonEpochMs,
  getWeekdayIndex,
  isBankHoliday,
  isWeekend,
  MS_PER_MINUTE,
  SECONDS_PER_HOUR,
  type TapDetails,
} from '@alight/core';

import type { ReportedTap } from '../../apps/functions/src/taps/recordTapsRequest';

interface Ride extends Pick<TapDetails, 'mode' | 'entry' | 'exit' | 'zones'> {
  hour: number;
  durationMin: number;
}

const THURSDAY_INDEX = 3;
const SATURDAY_INDEX = 5;

function createBusRide(hour: number, route: string): Ride {
  return { hour, mode: 'bus', entry: `Bus ${route}`, exit: null, zones: [], durationMin: 0 };
}

function createTubeRide(
  hour: number,
  entry: string,
  exit: string | null,
  zones: number[],
  durationMin: number,
): Ride {
  return { hour, mode: 'tube', entry, exit, zones, durationMin };
}

/** Delays the rides by a few minutes that depend on date, so that no two days are identical. */
function createTaps(date: string, rides: Ride[]): ReportedTap[] {
  const delayMs = ((new Date(date).getUTCDate() * 7) % 19) * MS_PER_MINUTE;
  return rides.map(({ hour, durationMin, ...ride }) => {
    const atMs = getLondonEpochMs(date, hour * SECONDS_PER_HOUR) + delayMs;
    const exitAt = ride.exit && formatLondonIso(atMs + durationMin * MS_PER_MINUTE);
    return { ...ride, id: randomUUID(), exitMode: null, at: formatLondonIso(atMs), exitAt };
  });
}

/** A commute, with an evening out on Thursdays that reaches the daily cap. */
export function listCommuteTaps(date: string): ReportedTap[] {
  if (isWeekend(date) || isBankHoliday(date)) {
    return createTaps(date, [
      createBusRide(10, '37'),
      createBusRide(10.5, '345'),
      createTubeRide(13, 'Clapham Common', 'London Bridge', [2, 1], 14),
    ]);
  }
  const eveningRides = [
    createTubeRide(19.5, 'Brixton', 'Victoria', [2, 1], 9),
    createBusRide(22.5, '2'),
  ];
  return createTaps(date, [
    createTubeRide(8, 'Brixton', 'Green Park', [2, 1], 14),
    createTubeRide(17.5, 'Green Park', 'Brixton', [1, 2], 15),
    ...(getWeekdayIndex(date) === THURSDAY_INDEX ? eveningRides : []),
  ]);
}

/** A daily bus and a Saturday trip, which has no touch-out early in the month. */
export function listLeisureTaps(date: string): ReportedTap[] {
  if (getWeekdayIndex(date) !== SATURDAY_INDEX) {
    return createTaps(date, [createBusRide(7, '35')]);
  }
  const hasTouchOut = new Date(date).getUTCDate() > 7;
  return createTaps(date, [
    createBusRide(7, '35'),
    createTubeRide(14, 'London Bridge', 'Stratford', [1, 2], 16),
    hasTouchOut
      ? createTubeRide(18, 'Stratford', 'Brixton', [2, 1, 2], 34)
      : createTubeRide(18, 'Stratford', null, [2], 0),
  ]);
}

export function listVisitorTaps(date: string): ReportedTap[] {
  return createTaps(date, [
    createTubeRide(11, 'Brixton', 'Richmond', [2, 1, 2, 3, 4], 48),
    createTubeRide(14, 'Richmond', 'Upminster', [4, 3, 2, 1, 2, 3, 4, 5, 6], 88),
  ]);
}
