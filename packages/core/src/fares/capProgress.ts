import { getServiceDate, getWeekStartDate, type Instant } from '../time';
import { getCapCoverage, listDailyCaps, listWeeklyCaps, type Cap } from './caps';
import { BUS_AND_TRAM_COVERAGE } from './charges';
import { sumPence } from './money';
import { createTapChargeFactory, isIncompleteTap } from './priceTaps';
import type { TapDetails, TapFare } from './schemas';

export interface CapProgress {
  /** The cap covers zones 1 to outerZone, or only buses and trams if it is null. */
  outerZone: number | null;
  capPence: number;
  spentPence: number;
  /** The most that further travel within the cap can cost in this period. */
  remainingPence: number;
}

/** Measures against the cheapest cap that covers taps; with no taps, the cheapest rail cap. */
function getPeriodProgress(taps: (TapDetails & TapFare)[], caps: Cap[]): CapProgress {
  const charges = taps.map((tap) => createTapChargeFactory([])(tap));
  const { coverage, pricePence } = caps
    .filter((cap) => taps.length > 0 || cap.coverage !== BUS_AND_TRAM_COVERAGE)
    .filter((cap) => charges.every((charge) => charge.getFare(getCapCoverage(cap, charge)) === 0))
    .reduce((cheapest, cap) => (cap.pricePence < cheapest.pricePence ? cap : cheapest));
  const spentPence = sumPence(taps.map(({ farePence }) => farePence));
  return {
    outerZone: coverage === BUS_AND_TRAM_COVERAGE ? null : coverage,
    capPence: pricePence,
    spentPence,
    remainingPence: Math.max(pricePence - spentPence, 0),
  };
}

/** Returns progress to today's and this week's cap. taps must include the week so far. */
export function getCapProgress(
  taps: (TapDetails & TapFare)[],
  now: Instant,
): { daily: CapProgress; weekly: CapProgress } {
  const serviceDate = getServiceDate(now);
  const weekStartDate = getWeekStartDate(serviceDate);
  const weekTaps = taps
    .filter((tap) => tap.mode !== 'cable-car' && !isIncompleteTap(tap))
    .filter((tap) => getWeekStartDate(getServiceDate(tap.at)) === weekStartDate);
  const dayTaps = weekTaps.filter((tap) => getServiceDate(tap.at) === serviceDate);

  const weekly = getPeriodProgress(weekTaps, listWeeklyCaps(weekStartDate));
  const daily = getPeriodProgress(dayTaps, listDailyCaps(serviceDate));
  const isWithinWeeklyCap =
    (daily.outerZone ?? BUS_AND_TRAM_COVERAGE) <= (weekly.outerZone ?? BUS_AND_TRAM_COVERAGE);
  const remainingPence = isWithinWeeklyCap
    ? Math.min(daily.remainingPence, weekly.remainingPence)
    : daily.remainingPence;
  return { daily: { ...daily, remainingPence }, weekly };
}
