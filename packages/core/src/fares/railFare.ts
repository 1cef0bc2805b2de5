import type { TransitMode } from '../lines';
import { getServiceDate, type Instant } from '../time';
import { getRailFares, type FareScale } from './fareTables';
import { isEveningPeak, isMorningPeak } from './peak';

interface RailJourneyEnd {
  name: string;
  mode: TransitMode;
}

/** Everything between one touch-in and its touch-out. */
export interface RailJourney {
  at: Instant;
  entry: RailJourneyEnd;
  exit: RailJourneyEnd;
  modes: TransitMode[];
  /** The zones of each station on the route, in order. A boundary station has two. */
  stopZones: (readonly number[])[];
}

interface ZoneRange {
  innerZone: number;
  outerZone: number;
}

/** Returns the narrowest range that includes every station, so a boundary counts as cheaper. */
function getZoneRange({ stopZones }: RailJourney): ZoneRange {
  const innerZone = Math.min(...stopZones.map((zones) => Math.max(...zones)));
  const outerZone = Math.max(innerZone, ...stopZones.map((zones) => Math.min(...zones)));
  return { innerZone, outerZone };
}

function getFareScale({ modes }: RailJourney): FareScale {
  if (!modes.includes('national-rail')) {
    return 'tube';
  }
  return modes.every((mode) => mode === 'national-rail') ? 'nationalRail' : 'nationalRailAndTube';
}

function findJourneyEnd({ entry, exit }: RailJourney, name: string): RailJourneyEnd | undefined {
  return [entry, exit].find((end) => end.name.includes(name));
}

function usesElizabethLineAt(journey: RailJourney, name: string): boolean {
  return findJourneyEnd(journey, name)?.mode === 'elizabeth-line';
}

function isPeakJourney(journey: RailJourney): boolean {
  const isViaZone1 = getZoneRange(journey).innerZone === 1;
  if (isViaZone1 && findJourneyEnd(journey, 'Heathrow')) {
    return true;
  }
  const entryZone = Math.max(...journey.stopZones.slice(0, 1).flat());
  const exitZone = Math.min(...journey.stopZones.slice(-1).flat());
  const isIntoZone1 = isViaZone1 && entryZone > 1 && exitZone === 1;
  return isMorningPeak(journey.at) || (isEveningPeak(journey.at) && !isIntoZone1);
}

function findScaleFare(
  journey: RailJourney,
  scale: FareScale,
  { innerZone, outerZone }: ZoneRange,
): number | undefined {
  const { peakPence, offPeakPence } = getRailFares(getServiceDate(journey.at)).scales[scale];
  const rows = isPeakJourney(journey) ? peakPence : offPeakPence;
  return rows[innerZone - 1]?.[outerZone - innerZone];
}

/** The National Rail scales end at zone 6; a range beyond them takes the Tube scale. */
function getZoneRangeFare(journey: RailJourney, range: ZoneRange): number {
  const farePence =
    findScaleFare(journey, getFareScale(journey), range) ?? findScaleFare(journey, 'tube', range);
  if (farePence === undefined) {
    throw new RangeError(`no fare exists for zones ${range.innerZone}-${range.outerZone}`);
  }
  return farePence;
}

function getHeathrowSurcharge(journey: RailJourney, range: ZoneRange): number {
  if (range.innerZone > 1 || !usesElizabethLineAt(journey, 'Heathrow')) {
    return 0;
  }
  const { paddington, zone1 } = getRailFares(getServiceDate(journey.at)).heathrowElizabethLinePence;
  const farePence = usesElizabethLineAt(journey, 'Paddington') ? paddington : zone1;
  return farePence - getZoneRangeFare(journey, range);
}

/** False if a station has no zone, or if the tables only approximate the journey's fare. */
export function hasPublishedFare(journey: RailJourney): boolean {
  const range = getZoneRange(journey);
  const hasUnknownSurcharge = range.innerZone > 1 && usesElizabethLineAt(journey, 'Heathrow');
  return !hasUnknownSurcharge && findScaleFare(journey, getFareScale(journey), range) !== undefined;
}

/** Returns the fare for the part of journey beyond coveredZone; 0 gives the single fare. */
export function getRailFare(journey: RailJourney, coveredZone: number): number {
  const range = getZoneRange(journey);
  if (range.outerZone <= coveredZone) {
    return 0;
  }
  const innerZone = Math.max(range.innerZone, coveredZone + 1);
  return getZoneRangeFare(journey, { ...range, innerZone }) + getHeathrowSurcharge(journey, range);
}
