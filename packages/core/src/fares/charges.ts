import { getEpochMs, getServiceDate, MS_PER_HOUR, type Instant } from '../time';
import { getBusFares, getRailFares } from './fareTables';
import { isInOffPeakCapPeriod } from './peak';
import { getRailFare, type RailJourney } from './railFare';
import type { FareNote } from './schemas';

const HOPPER_WINDOW_MS = MS_PER_HOUR;

/**
 * Coverage is the travel that a cap or Travelcard pays for. 1 to 9 is the outermost rail zone, and
 * each value includes the lower ones.
 */
export const NO_COVERAGE = -1;
export const BUS_AND_TRAM_COVERAGE = 0;

/** The price of one ride before capping. */
export interface Charge {
  serviceDate: string;
  isInOffPeakCapPeriod: boolean;
  note: FareNote | null;
  /** Returns the pence still due under coverage. It never rises with coverage. */
  getFare(coverage: number): number;
}

export function createCharge(
  at: Instant,
  getFare: Charge['getFare'],
  note: FareNote | null = null,
): Charge {
  return {
    serviceDate: getServiceDate(at),
    isInOffPeakCapPeriod: isInOffPeakCapPeriod(at),
    note,
    getFare,
  };
}

export function createRailCharge(journey: RailJourney): Charge {
  // Capping requests each coverage many times.
  const farePenceByZone: number[] = [];
  return createCharge(journey.at, (coverage) => {
    const coveredZone = Math.max(coverage, 0);
    return (farePenceByZone[coveredZone] ??= getRailFare(journey, coveredZone));
  });
}

export function createCableCarCharge(at: Instant): Charge {
  const { cableCarPence } = getRailFares(getServiceDate(at));
  return createCharge(at, () => cableCarPence);
}

/** Returns a function that charges successive bus and tram rides. Call it in time order. */
export function createBusChargeFactory(): (at: Instant) => Charge {
  let hopperEndMs = -Infinity;
  return (at) => {
    if (getEpochMs(at) <= hopperEndMs) {
      return createCharge(at, () => 0, 'hopper');
    }
    hopperEndMs = getEpochMs(at) + HOPPER_WINDOW_MS;
    const { singlePence } = getBusFares(getServiceDate(at));
    return createCharge(at, (coverage) => (coverage === NO_COVERAGE ? singlePence : 0));
  };
}
