import type { TransitMode } from '../lines';
import type { Instant } from '../time';
import { createFareCapper } from './caps';
import { createBusChargeFactory, createCableCarCharge, createRailCharge } from './charges';
import { sumPence } from './money';
import { hasPublishedFare, type RailJourney } from './railFare';
import { hasZonalFare, isBusOrTram } from './schemas';

/** These lines charge premium fares, which the tables do not hold. */
const PREMIUM_LINE_IDS = ['heathrow-express', 'gatwick-express'];

interface FareRide {
  lineId: string;
  mode: TransitMode;
  departAt: Instant;
  fromName: string;
  toName: string;
  /** The zones of each station called at, ends included: [2, 3] on a boundary, [] if unknown. */
  stopZones: (readonly number[])[];
  /** The walk from the previous rail ride is not an out-of-station interchange. */
  startsNewFare?: boolean;
}

/** Consecutive rail rides merge into one RailJourney. */
function mergeRailRides(rides: FareRide[]): (FareRide | RailJourney)[] {
  const segments: (FareRide | RailJourney)[] = [];
  for (const ride of rides) {
    const { mode, departAt, fromName, toName, stopZones } = ride;
    const previous = segments[segments.length - 1];
    const exit = { name: toName, mode };
    if (!hasZonalFare(mode)) {
      segments.push(ride);
    } else if (previous && 'exit' in previous && !ride.startsNewFare) {
      previous.exit = exit;
      previous.modes.push(mode);
      previous.stopZones.push(...stopZones);
    } else {
      const entry = { name: fromName, mode };
      segments.push({ at: departAt, entry, exit, modes: [mode], stopZones: [...stopZones] });
    }
  }
  return segments;
}

/** Returns the adult pay as you go fare of a planned journey in pence, or null if it is unknown. */
export function findJourneyFare(rides: FareRide[]): number | null {
  const segments = mergeRailRides(rides);
  if (
    rides.some(({ lineId }) => PREMIUM_LINE_IDS.includes(lineId)) ||
    segments.some((segment) => 'exit' in segment && !hasPublishedFare(segment))
  ) {
    return null;
  }
  const createBusCharge = createBusChargeFactory();
  const charges = segments.map((segment) => {
    if ('exit' in segment) {
      return createRailCharge(segment);
    }
    const { mode, departAt } = segment;
    return isBusOrTram(mode) ? createBusCharge(departAt) : createCableCarCharge(departAt);
  });
  return sumPence(charges.map(createFareCapper()).map(({ farePence }) => farePence));
}
