import { formatDay, getLondonDate, isRideLeg, MODE_NAMES, type Leg } from '@alight/core';

import { joinDetails } from '../../../components/joinParts';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import {
  formatFare,
  formatJourneyTitle,
  formatRideInstruction,
  formatRideLength,
  formatTimeRange,
  getNamedEndpoints,
} from '../journey/journeyText';
import { createPlanUrl } from '../link/planLink';

function formatLeg(leg: Leg): string {
  return isRideLeg(leg)
    ? `${formatRideInstruction(leg)}, from ${leg.fromName} to ${leg.toName} (${formatRideLength(leg)})`
    : `${MODE_NAMES[leg.mode]} to ${leg.toName} (${leg.durationMin} min)`;
}

/** Omits the sender's access options, which are personal. */
export function formatShareText(planned: PlannedJourney): string {
  const { journey } = planned;
  return [
    formatJourneyTitle(planned),
    joinDetails([
      formatDay(getLondonDate(journey.departAt)),
      formatTimeRange(journey),
      `${journey.durationMin} min`,
      formatFare(journey),
    ]),
    '',
    ...journey.legs.map((leg, legIndex) => `${legIndex + 1}. ${formatLeg(leg)}`),
    '',
    `Open in Alight: ${createPlanUrl(getNamedEndpoints(planned))}`,
  ].join('\n');
}
