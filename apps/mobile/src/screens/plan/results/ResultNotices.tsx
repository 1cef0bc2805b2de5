import type { AccessAdjustment, JourneysResponse } from '@alight/core';

import { Banner } from '../../../ui';
import { LIFT_ICON } from '../journey/accessIcons';
import { needsLiftStatus } from '../journey/disruptions';
import { LiftStatusUnavailableBanner } from '../journey/LiftStatusUnavailableBanner';

function formatAdjustment({ stationName, lifts }: AccessAdjustment): string {
  if (lifts.length === 0) return `No step-free access at ${stationName}.`;
  const liftNames = lifts.map((lift) => lift.name).join(', ');
  return `${lifts.length === 1 ? 'Lift' : 'Lifts'} out at ${stationName} (${liftNames}).`;
}

export function ResultNotices({ response }: { response: JourneysResponse }) {
  const { journeys, adjustments, isBankHoliday, liftStatusUpdatedAt } = response;
  const hasJourneys = journeys.length > 0;
  const avoidanceMessage =
    journeys.length === 1 ? 'This route avoids that station.' : 'These routes avoid that station.';
  return (
    <>
      {journeys.some(needsLiftStatus) && liftStatusUpdatedAt === null && (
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
