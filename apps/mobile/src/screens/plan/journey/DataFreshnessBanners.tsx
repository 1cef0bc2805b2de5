import { isRideLeg } from '@alight/core';

import { LiftStatusUnavailableBanner } from '../../../components/LiftStatusUnavailableBanner';
import { Banner, StaleBanner } from '../../../ui';
import { needsLiftStatus } from './disruptions';
import type { LiveJourney } from './useLiveJourney';

/** States what is not known about a journey, so that the absence of a warning is not good news. */
export function DataFreshnessBanners({ live }: { live: LiveJourney }) {
  const { journey, updatedAtMs, isOffline, isStale, isLiftStatusAvailable } = live;
  if (!journey.legs.some(isRideLeg)) return null;
  return (
    <>
      {isStale && <StaleBanner updatedAt={updatedAtMs} isOffline={isOffline} />}
      {needsLiftStatus(journey) && !isLiftStatusAvailable && <LiftStatusUnavailableBanner />}
      {live.isServiceStatusMissing && (
        <Banner
          icon="help-circle"
          title="Status unavailable."
          message="There may be delays or closures that we cannot show."
        />
      )}
    </>
  );
}
