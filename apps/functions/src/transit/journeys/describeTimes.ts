import { MS_PER_MINUTE, type Journey } from '@alight/core';

import { formatPlanTime, getPlanEpochMs, type PlanContext } from './PlanContext';

/** `durationMin` is the difference of the two clock times, so that the three figures agree. */
export function describeTimes(
  context: PlanContext,
  departSeconds: number,
  arriveSeconds: number,
): Pick<Journey, 'departAt' | 'arriveAt' | 'durationMin'> {
  const getEpochMin = (seconds: number) =>
    Math.floor(getPlanEpochMs(context, seconds) / MS_PER_MINUTE);
  return {
    departAt: formatPlanTime(context, departSeconds),
    arriveAt: formatPlanTime(context, arriveSeconds),
    durationMin: Math.max(1, getEpochMin(arriveSeconds) - getEpochMin(departSeconds)),
  };
}
