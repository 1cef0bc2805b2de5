import { travelcardZonesSchema } from '../fares';
import { addDays, getLondonDate, getServiceDate, type Instant } from '../time';
import type { Travelcard, TravelcardTerms } from './models';

export const MAX_TRAVELCARD_ADVANCE_DAYS = 30;

/** Zone 1 alone is not offered, since zones 1-2 cost the same. */
export const OFFERED_TRAVELCARD_ZONES = travelcardZonesSchema.exclude(['1-1']).options;

type DateRange = Pick<TravelcardTerms, 'startDate' | 'endDate'>;

/** Lists the permitted start dates: today to MAX_TRAVELCARD_ADVANCE_DAYS ahead. */
export function listTravelcardStartDates(now: Instant): string[] {
  const todayDate = getLondonDate(now);
  return Array.from({ length: MAX_TRAVELCARD_ADVANCE_DAYS + 1 }, (_, dayCount) =>
    addDays(todayDate, dayCount),
  );
}

export function hasDateOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function getTravelcardState(
  { endDate, isCollected }: { endDate: string; isCollected: boolean },
  now: Instant,
): Travelcard['state'] {
  if (getServiceDate(now) > endDate) {
    return 'expired';
  }
  return isCollected ? 'active' : 'pendingCollection';
}
