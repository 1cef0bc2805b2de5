import { formatLondonTime, getEpochMs, MS_PER_MINUTE } from '@alight/core';

import { planLinks } from '../../../navigation/routes/plan';
import type { PushAlert } from '../../../services/PushService';
import type { Guidance } from '../../../stores/guidanceStore';
import { listGuidanceSteps } from './guidanceSteps';

const ALERT_LEAD_TIME_MS = 2 * MS_PER_MINUTE;

/**
 * One alert for each ride from the selected step onwards. While guidance is paused, the times of
 * the later rides are unknown, so they have none.
 */
export function listGuidanceAlerts({
  planned,
  delayMs,
  selectedStepIndex,
  isPaused,
}: Guidance): PushAlert[] {
  return listGuidanceSteps(planned.journey).flatMap(({ kind, leg, startMs }, stepIndex) => {
    const isTimeKnown = isPaused ? stepIndex === selectedStepIndex : stepIndex >= selectedStepIndex;
    if (kind !== 'ride' || !isTimeKnown) return [];
    const arriveMs = getEpochMs(leg.arriveAt);
    const leadTimeMs = Math.min(ALERT_LEAD_TIME_MS, (arriveMs - startMs) / 2);
    return {
      id: `guidance-${stepIndex}`,
      title: 'Get off soon',
      body: `${leg.toName} is your stop, at about ${formatLondonTime(arriveMs + delayMs)}.`,
      fireAtMs: arriveMs + delayMs - leadTimeMs,
      path: planLinks.Guidance,
    };
  });
}
