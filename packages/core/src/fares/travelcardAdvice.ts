import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getServiceDate,
  getWeekStartDate,
  type Instant,
} from '../time';
import { sumPence } from './money';
import { priceTaps } from './priceTaps';
import type { TapDetails } from './schemas';
import {
  getTravelcardEndDate,
  getTravelcardPrice,
  type TravelcardSelection,
  type TravelcardValidity,
} from './travelcards';

const MIN_WEEK_COUNT = 2;
const MIN_TAP_COUNT = 10;

/** Estimates for the whole duration of the Travelcard. */
interface TravelcardAdvice {
  payAsYouGoPence: number;
  /** The Travelcard's price plus the fares that it would not cover. */
  travelcardPence: number;
  /** Negative if pay as you go costs less. */
  savingPence: number;
  /** The number of complete weeks of history behind the estimate. */
  weekCount: number;
}

/**
 * Re-prices the complete Monday-to-Sunday weeks in taps with and without the Travelcard, and scales
 * both costs to its duration. Returns undefined if the history is too short.
 */
export function findTravelcardAdvice(
  taps: TapDetails[],
  selection: TravelcardSelection,
  now: Instant,
): TravelcardAdvice | undefined {
  const [firstDate] = taps.map((tap) => getServiceDate(tap.at)).sort();
  if (firstDate === undefined) {
    return undefined;
  }
  const startDate = getWeekStartDate(addDays(firstDate, DAYS_PER_WEEK - 1));
  const endDate = addDays(getWeekStartDate(getServiceDate(now)), -1);
  const sampleDayCount = countDaysBetween(startDate, endDate) + 1;
  const weekCount = sampleDayCount / DAYS_PER_WEEK;
  const sampleTaps = taps.filter(
    ({ at }) => getServiceDate(at) >= startDate && getServiceDate(at) <= endDate,
  );
  if (weekCount < MIN_WEEK_COUNT || sampleTaps.length < MIN_TAP_COUNT) {
    return undefined;
  }

  const travelcardEndDate = getTravelcardEndDate(selection.startDate, selection.duration);
  const travelcardDayCount = countDaysBetween(selection.startDate, travelcardEndDate) + 1;
  const estimateFares = (travelcards: TravelcardValidity[]) => {
    const samplePence = sumPence(priceTaps(sampleTaps, travelcards).map((tap) => tap.farePence));
    return Math.round((samplePence * travelcardDayCount) / sampleDayCount);
  };

  const validity = { zones: selection.zones, startDate, endDate, paidAtMs: 0, refundedAtMs: null };
  const payAsYouGoPence = estimateFares([]);
  const travelcardPence = getTravelcardPrice(selection) + estimateFares([validity]);
  return {
    payAsYouGoPence,
    travelcardPence,
    savingPence: payAsYouGoPence - travelcardPence,
    weekCount,
  };
}
