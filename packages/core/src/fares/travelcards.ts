import dayjs from 'dayjs';

import { addDays, getEpochMs, getLondonDate, getServiceDate, type Instant } from '../time';
import { getZonalFares } from './fareTables';
import type { TravelcardDuration, TravelcardZones } from './schemas';

const DURATION_UNITS = { d7: 'week', monthly: 'month', annual: 'year' } as const;

export interface TravelcardSelection {
  zones: TravelcardZones;
  duration: TravelcardDuration;
  startDate: string;
}

/** When and where a Travelcard pays for rides. */
export interface TravelcardValidity {
  zones: TravelcardZones;
  startDate: string;
  endDate: string;
  paidAtMs: number;
  refundedAtMs: number | null;
}

export function getOuterZone(zones: TravelcardZones): number {
  return Number(zones.slice('1-'.length));
}

export function getTravelcardEndDate(startDate: string, duration: TravelcardDuration): string {
  return addDays(dayjs(startDate).add(1, DURATION_UNITS[duration]).format('YYYY-MM-DD'), -1);
}

/** Returns the price in pence on startDate. Zone 1 alone costs the same as zones 1-2. */
export function getTravelcardPrice({ zones, duration, startDate }: TravelcardSelection): number {
  const pricesPence = getZonalFares(startDate)
    .zoneRanges.filter(({ outerZone }) => outerZone >= getOuterZone(zones))
    .map(({ travelcardPence }) => travelcardPence[duration]);
  return Math.min(...pricesPence);
}

/** A Travelcard runs from 00:00 on startDate to 04:29 after endDate, while it is paid for. */
export function isTravelcardValidAt(travelcard: TravelcardValidity, instant: Instant): boolean {
  const epochMs = getEpochMs(instant);
  return (
    epochMs >= travelcard.paidAtMs &&
    epochMs < (travelcard.refundedAtMs ?? Infinity) &&
    getLondonDate(epochMs) >= travelcard.startDate &&
    getServiceDate(epochMs) <= travelcard.endDate
  );
}
