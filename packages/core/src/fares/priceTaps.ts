import { getEpochMs, getServiceDate } from '../time';
import { createFareCapper } from './caps';
import {
  createBusChargeFactory,
  createCableCarCharge,
  createCharge,
  createRailCharge,
  NO_COVERAGE,
  type Charge,
} from './charges';
import { getRailFares } from './fareTables';
import { hasZonalFare, isBusOrTram, type TapDetails, type TapFare } from './schemas';
import { getOuterZone, isTravelcardValidAt, type TravelcardValidity } from './travelcards';

/** True for a rail journey with a missing touch-in or touch-out. */
export function isIncompleteTap({ mode, entry, exit }: TapDetails): boolean {
  return hasZonalFare(mode) && (entry === null || exit === null);
}

/** No cap reduces the maximum fare, but a Travelcard for the known station's zone waives it. */
function createIncompleteCharge({ at, zones }: TapDetails, travelcardCoverage: number): Charge {
  const isWaived = Math.max(...zones) <= travelcardCoverage;
  const farePence = isWaived ? 0 : getRailFares(getServiceDate(at)).maximumFarePence;
  return createCharge(at, () => farePence, 'incomplete');
}

function applyTravelcard(charge: Charge, travelcardCoverage: number): Charge {
  const farePence = charge.getFare(travelcardCoverage);
  const isCovered = travelcardCoverage !== NO_COVERAGE && farePence === 0;
  if (!isCovered && farePence === charge.getFare(NO_COVERAGE)) {
    return charge;
  }
  return {
    ...charge,
    note: isCovered ? 'travelcard' : 'travelcardExtension',
    getFare: (coverage) => charge.getFare(Math.max(coverage, travelcardCoverage)),
  };
}

/** Returns a function that charges successive taps of one card. Call it in time order. */
export function createTapChargeFactory(
  travelcards: TravelcardValidity[],
): (tap: TapDetails) => Charge {
  const createBusCharge = createBusChargeFactory();
  return (tap) => {
    const { at, mode, entry, exit, zones } = tap;
    const validTravelcards = travelcards.filter((travelcard) =>
      isTravelcardValidAt(travelcard, at),
    );
    const coverage = Math.max(
      NO_COVERAGE,
      ...validTravelcards.map((travelcard) => getOuterZone(travelcard.zones)),
    );
    if (mode === 'cable-car') {
      return createCableCarCharge(at);
    }
    if (isBusOrTram(mode)) {
      return applyTravelcard(createBusCharge(at), coverage);
    }
    if (entry === null || exit === null) {
      return createIncompleteCharge(tap, coverage);
    }
    const exitMode = tap.exitMode ?? mode;
    const charge = createRailCharge({
      at,
      entry: { name: entry, mode },
      exit: { name: exit, mode: exitMode },
      modes: [mode, exitMode],
      stopZones: zones.map((zone) => [zone]),
    });
    return applyTravelcard(charge, coverage);
  };
}

/**
 * Prices one card's taps and returns them in time order. A fare depends on the earlier taps of its
 * week, so taps must include those.
 */
export function priceTaps<T extends TapDetails>(
  taps: T[],
  travelcards: TravelcardValidity[],
): (T & TapFare)[] {
  const createTapCharge = createTapChargeFactory(travelcards);
  const capFare = createFareCapper();
  return [...taps]
    .sort((first, second) => getEpochMs(first.at) - getEpochMs(second.at))
    .map((tap) => ({ ...tap, ...capFare(createTapCharge(tap)) }));
}
