import { DAYS_PER_WEEK, SECONDS_PER_HOUR } from '@alight/core';

import type { ServiceDay } from './serviceDays';

/**
 * Added to every transfer by the street, and so to every transfer to or from a bus. Bus times are
 * rounded to minutes, so the shortest time of most bus hops is zero; this margin is what allows
 * their lower bounds to be higher.
 */
export const STREET_MARGIN_SECONDS = 60;

export const NO_SERVICE_SECONDS = 0xffff;

/** Band `b` starts at `b` times this and lasts twice as long, so one band covers any such interval. */
export const BAND_STEP_SECONDS = 3 * SECONDS_PER_HOUR;

/** A hop is a pair of stops at which some pattern calls in succession. */
export interface HopData {
  fromStopIndexes: Uint16Array;
  toStopIndexes: Uint16Array;
  /**
   * A time for each hop, keyed by `getBandKey`. Over any ride on a trip that runs in the band, they
   * add up to at most its duration, plus `STREET_MARGIN_SECONDS` for a bus.
   */
  secondsByBand: Map<number, Uint16Array>;
}

export function getBandKey(bandIndex: number, weekdayIndex: number): number {
  return bandIndex * DAYS_PER_WEEK + weekdayIndex;
}

/** Lists the hop times of the bands that cover the interval, given in seconds from the reference instant. */
export function listHopBands(
  hops: HopData,
  serviceDays: readonly ServiceDay[],
  fromSeconds: number,
  toSeconds: number,
): Uint16Array[] {
  const bands: Uint16Array[] = [];
  for (const { weekdayIndex, startSeconds } of serviceDays) {
    const firstBand = Math.max(0, Math.floor((fromSeconds - startSeconds) / BAND_STEP_SECONDS));
    const lastBand = Math.floor((toSeconds - startSeconds) / BAND_STEP_SECONDS);
    for (let bandIndex = firstBand; bandIndex <= lastBand; bandIndex += 2) {
      const bandSeconds = hops.secondsByBand.get(getBandKey(bandIndex, weekdayIndex));
      if (bandSeconds) bands.push(bandSeconds);
    }
  }
  return bands;
}
