import type { AccessAdjustment, JourneysResponse, TravelOptions } from '@alight/core';

import { Banner } from '../../../ui';
import { LIFT_ICON } from '../journey/accessIcons';
import { LiftStatusUnavailableBanner } from '../journey/LiftStatusUnavailableBanner';

function formatAdjustment({ stationName, lifts }: AccessAdjustment): string {
  if (lifts.length === 0) return `No step-free access at ${stationName}.`;
  const liftNames = lifts.map((lift) => lift.name).join(', ');
  return `${lifts.length === 1 ? 'Lift' : 'Lifts'} out at ${stationName} (${liftNames}).`;
}

interface ResultNoticesProps {
  response: JourneysResponse;
  options: TravelOptions;
}

export function ResultNotices({ response, options }: ResultNoticesProps) {
  const { journeys, adjustments, isBankHoliday, liftStatusUpdatedAt } = response;
  const hasJourneys = journeys.length > 0;
  const avoidanceMessage =
    journeys.length === 1 ? 'This route avoids it.' : 'These routes avoid it.';
  return (
    <>
      {hasJourneys && options.access.length > 0 && liftStatusUpdatedAt === null && (
        <LiftStatusUnavailableBanner />
      )}
      {adjustments.map((adjustment) => (
        <Banner
          key={adjustment.stationId}
          tone="warning"
          icon={LIFT_ICON}
          title={formatAdjustment(adjustment)}
          message={hasJourneys ? avoidanceMessage : undefined}
        />
      ))}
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
