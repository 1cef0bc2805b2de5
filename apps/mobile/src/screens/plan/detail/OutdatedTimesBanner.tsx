import { formatLondonTime, getEpochMs, MS_PER_MINUTE } from '@alight/core';

import { useIsOnline } from '../../../queries/useIsOnline';
import { useNow } from '../../../queries/useNow';
import { useIsJourneyGuided } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { Banner } from '../../../ui';
import { usePlanAgain } from '../journey/usePlanAgain';

/** Allows time to read a journey that leaves now. */
const DEPARTURE_TOLERANCE_MS = 3 * MS_PER_MINUTE;

/** Renders nothing while the journey's times still hold, or while guidance follows it. */
export function OutdatedTimesBanner({ planned }: { planned: PlannedJourney }) {
  const planAgain = usePlanAgain();
  const isOnline = useIsOnline();
  const isGuided = useIsJourneyGuided(planned);
  const { departAt } = planned.journey;
  const hasDeparted = useNow(MS_PER_MINUTE) - getEpochMs(departAt) > DEPARTURE_TOLERANCE_MS;
  if (!planned.isRetimed && (isGuided || !hasDeparted)) return null;

  const action = {
    label: 'Get current times',
    onPress: () => planAgain({ ...planned, when: null }),
  };
  return (
    <Banner
      icon="clock"
      message={
        planned.isRetimed
          ? "Times are estimates. We haven't checked that these services run now."
          : `This journey was due to start at ${formatLondonTime(departAt)}.`
      }
      action={isOnline ? action : undefined}
    />
  );
}
