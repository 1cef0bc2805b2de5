import type { JourneysResponse } from '@alight/core';

import { LiftStatusUnavailableBanner } from '../../../components/LiftStatusUnavailableBanner';
import { Banner } from '../../../ui';
import { AdjustmentBanners } from '../journey/AdjustmentBanners';
import { needsLiftStatus } from '../journey/disruptions';

export function ResultNotices({ response }: { response: JourneysResponse }) {
  const { journeys, adjustments, isBankHoliday, liftStatusUpdatedAt } = response;
  const hasJourneys = journeys.length > 0;
  return (
    <>
      {journeys.some(needsLiftStatus) && liftStatusUpdatedAt === null && (
        <LiftStatusUnavailableBanner />
      )}
      <AdjustmentBanners
        adjustments={adjustments}
        message={hasJourneys ? 'These journeys use other stations.' : undefined}
      />
      {hasJourneys && isBankHoliday && (
        <Banner
          icon="calendar"
          title="Bank holiday."
          message="This is the Sunday timetable, so times may differ."
        />
      )}
    </>
  );
}
