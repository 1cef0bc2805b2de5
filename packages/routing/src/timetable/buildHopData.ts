import { DAYS_PER_WEEK } from '@alight/core';

import {
  BAND_STEP_SECONDS,
  getBandKey,
  NO_SERVICE_SECONDS,
  STREET_MARGIN_SECONDS,
  type HopData,
} from './hops';
import type { Stop } from './timetableData';
import {
  getLastArrivalSeconds,
  type PatternInput,
  type RunTimeProfile,
  type TripInput,
} from './timetableInput';

/** One run-time profile of one pattern. */
interface Run {
  hopIndexes: number[];
  hopsSeconds: number[];
  toleranceSeconds: number;
}

function listBandKeys(trip: TripInput, profiles: RunTimeProfile[]): number[] {
  const firstBand = Math.max(0, Math.floor(trip.startSeconds / BAND_STEP_SECONDS) - 1);
  const lastBand = Math.floor(getLastArrivalSeconds(trip, profiles) / BAND_STEP_SECONDS);
  const bandKeys: number[] = [];
  for (let weekdayIndex = 0; weekdayIndex < DAYS_PER_WEEK; weekdayIndex++) {
    if (!(trip.weekdayMask & (1 << weekdayIndex))) continue;
    for (let bandIndex = firstBand; bandIndex <= lastBand; bandIndex++) {
      bandKeys.push(getBandKey(bandIndex, weekdayIndex));
    }
  }
  return bandKeys;
}

function computeMeanSeconds(hopCount: number, runs: Iterable<Run>): Uint16Array {
  const sums = new Uint32Array(hopCount);
  const counts = new Uint32Array(hopCount);
  for (const { hopIndexes, hopsSeconds } of runs) {
    hopIndexes.forEach((hopIndex, position) => {
      sums[hopIndex]! += hopsSeconds[position]!;
      counts[hopIndex]!++;
    });
  }
  return new Uint16Array(
    counts.map((count, hopIndex) => (count > 0 ? sums[hopIndex]! / count : NO_SERVICE_SECONDS)),
  );
}

/** Starts from the mean times, and lowers a hop wherever a ride that ends with it would beat them. */
function computeBandSeconds(hopCount: number, runs: Set<Run>): Uint16Array {
  const seconds = computeMeanSeconds(hopCount, runs);
  for (const { hopIndexes, hopsSeconds, toleranceSeconds } of runs) {
    // The most by which the hop times exceed any ride that ends at the current stop.
    let excessSeconds = 0;
    hopIndexes.forEach((hopIndex, position) => {
      const runSeconds = hopsSeconds[position]!;
      seconds[hopIndex] = Math.min(
        seconds[hopIndex]!,
        runSeconds + toleranceSeconds - excessSeconds,
      );
      excessSeconds = Math.max(0, excessSeconds + seconds[hopIndex] - runSeconds);
    });
  }
  return seconds;
}

export function buildHopData(
  patterns: PatternInput[],
  stops: Stop[],
  getStopIndex: (stopId: string) => number,
): HopData {
  const hopIndexByKey = new Map<number, number>();
  const fromStops: number[] = [];
  const toStops: number[] = [];
  function getHopIndex(fromStopIndex: number, toStopIndex: number): number {
    const key = fromStopIndex * stops.length + toStopIndex;
    if (!hopIndexByKey.has(key)) {
      hopIndexByKey.set(key, fromStops.length);
      fromStops.push(fromStopIndex);
      toStops.push(toStopIndex);
    }
    return hopIndexByKey.get(key)!;
  }

  const runsByBand = new Map<number, Set<Run>>();
  for (const { calls, profiles, trips } of patterns) {
    const stopIndexes = calls.map(({ stopId }) => getStopIndex(stopId));
    const hopIndexes = stopIndexes
      .slice(1)
      .map((stopIndex, position) => getHopIndex(stopIndexes[position]!, stopIndex));
    const isOnStreet = stopIndexes.every((stopIndex) => stops[stopIndex]!.stationId === null);
    const runs = profiles.map(({ arrivalSeconds, departureSeconds }) => ({
      hopIndexes,
      hopsSeconds: hopIndexes.map(
        (_, position) => arrivalSeconds[position + 1]! - departureSeconds[position]!,
      ),
      toleranceSeconds: isOnStreet ? STREET_MARGIN_SECONDS : 0,
    }));
    for (const trip of trips) {
      for (const bandKey of listBandKeys(trip, profiles)) {
        runsByBand.set(
          bandKey,
          (runsByBand.get(bandKey) ?? new Set<Run>()).add(runs[trip.profileIndex]!),
        );
      }
    }
  }

  return {
    fromStopIndexes: Uint16Array.from(fromStops),
    toStopIndexes: Uint16Array.from(toStops),
    secondsByBand: new Map(
      Array.from(runsByBand, ([bandKey, runs]) => [
        bandKey,
        computeBandSeconds(fromStops.length, runs),
      ]),
    ),
  };
}
