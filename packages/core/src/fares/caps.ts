// Capping is best value: a period costs the least of paying singly, or paying one cap plus the
// fares that the cap does not cover.
import { getWeekStartDate } from '../time';
import { BUS_AND_TRAM_COVERAGE, NO_COVERAGE, type Charge } from './charges';
import { getBusFares, getZonalFares } from './fareTables';
import { MAX_ZONE, type TapFare } from './schemas';

export interface Cap {
  coverage: number;
  pricePence: number;
  isOffPeakOnly?: boolean;
}

const NO_CAP: Cap = { coverage: NO_COVERAGE, pricePence: 0 };

export function listDailyCaps(serviceDate: string): Cap[] {
  const { zoneRanges, offPeakDailyCapPence } = getZonalFares(serviceDate);
  return [
    { coverage: BUS_AND_TRAM_COVERAGE, pricePence: getBusFares(serviceDate).dailyCapPence },
    ...zoneRanges.map((range) => ({ coverage: range.outerZone, pricePence: range.dailyCapPence })),
    { coverage: MAX_ZONE, pricePence: offPeakDailyCapPence, isOffPeakOnly: true },
  ];
}

export function listWeeklyCaps(weekStartDate: string): Cap[] {
  return [
    { coverage: BUS_AND_TRAM_COVERAGE, pricePence: getBusFares(weekStartDate).weeklyCapPence },
    ...getZonalFares(weekStartDate).zoneRanges.map((range) => ({
      coverage: range.outerZone,
      pricePence: range.travelcardPence.d7,
    })),
  ];
}

export function getCapCoverage(cap: Cap, charge: Charge): number {
  return cap.isOffPeakOnly && !charge.isInOffPeakCapPeriod ? NO_COVERAGE : cap.coverage;
}

/** isCapped is true once some cap costs less than paying singly. */
type PeriodCapper = (charge: Charge) => { farePence: number; isCapped: boolean };

/**
 * Keeps a running cost for each cap of one period. A charge's fare is what it adds to the least of
 * those costs. createPricer(cap) returns the function that prices what cap leaves to pay.
 */
function createPeriodCapper(
  caps: Cap[],
  createPricer: (cap: Cap) => (charge: Charge) => number,
): PeriodCapper {
  const createOption = (cap: Cap) => ({ costPence: cap.pricePence, getFare: createPricer(cap) });
  const uncappedOption = createOption(NO_CAP);
  const options = [uncappedOption, ...caps.map(createOption)];
  let chargedPence = 0;

  return (charge) => {
    for (const option of options) {
      option.costPence += option.getFare(charge);
    }
    const farePence = Math.min(...options.map(({ costPence }) => costPence)) - chargedPence;
    chargedPence += farePence;
    return { farePence, isCapped: chargedPence < uncappedOption.costPence };
  };
}

/** Sends each charge to the capper of its period, which is created on first use. */
function splitByPeriod(
  getStartDate: (charge: Charge) => string,
  createCapper: (startDate: string) => PeriodCapper,
): PeriodCapper {
  const cappersByStartDate: Record<string, PeriodCapper> = {};
  return (charge) => {
    const startDate = getStartDate(charge);
    const capCharge = (cappersByStartDate[startDate] ??= createCapper(startDate));
    return capCharge(charge);
  };
}

/** Applies the daily caps to what weeklyCap leaves to pay. */
function createDailyPricer(weeklyCap: Cap): (charge: Charge) => number {
  const createPricer = (dailyCap: Cap) => (charge: Charge) =>
    charge.getFare(Math.max(weeklyCap.coverage, getCapCoverage(dailyCap, charge)));
  const capCharge = splitByPeriod(
    (charge) => charge.serviceDate,
    (serviceDate) => createPeriodCapper(listDailyCaps(serviceDate), createPricer),
  );
  return (charge) => capCharge(charge).farePence;
}

/** Returns a function that caps successive charges of one card. Call it in time order. */
export function createFareCapper(): (charge: Charge) => TapFare {
  const capCharge = splitByPeriod(
    (charge) => getWeekStartDate(charge.serviceDate),
    (weekStartDate) => createPeriodCapper(listWeeklyCaps(weekStartDate), createDailyPricer),
  );
  return (charge) => {
    const { farePence, isCapped } = capCharge(charge);
    if (farePence === charge.getFare(NO_COVERAGE)) {
      return { farePence, note: charge.note };
    }
    return { farePence, note: isCapped ? 'weeklyCap' : 'dailyCap' };
  };
}
