import { formatLondonTime, type JourneysResponse } from '@alight/core';
import { useState } from 'react';

import { formatCount } from '../../../components/formatCount';
import { listPlannedJourneys, type JourneyQuery } from '../../../stores/plannedJourney';
import { updatePlannerForm } from '../../../stores/plannerFormStore';
import { Chip, EqualWidthRow, Text, useAnnouncement } from '../../../ui';
import { JourneyCard } from '../journey/JourneyCard';
import { useOpenJourney } from '../journey/useOpenJourney';

function formatFootnote({
  journeys,
  isApproximate,
  liftStatusUpdatedAt,
}: JourneysResponse): string {
  const hasAccessOptions = journeys.some((journey) => journey.access.length > 0);
  return [
    hasAccessOptions &&
      liftStatusUpdatedAt &&
      `Lift faults checked at ${formatLondonTime(liftStatusUpdatedAt)}.`,
    isApproximate && 'Times marked ~ are estimates.',
    journeys.some((journey) => journey.farePence) && 'Fares are adult pay as you go.',
  ]
    .filter(Boolean)
    .join('\n');
}

interface JourneyListProps {
  query: JourneyQuery;
  response: JourneysResponse;
  plannedAtMs: number;
}

export function JourneyList({ query, response, plannedAtMs }: JourneyListProps) {
  const openJourney = useOpenJourney();
  const { journeys, earlier, later } = response;
  // Only the first count is announced, so a background refresh stays silent.
  const [firstJourneyCount] = useState(journeys.length);
  useAnnouncement(`${formatCount(firstJourneyCount, 'journey')} found`);

  return (
    <>
      {/* An index key keeps screen-reader focus when a refresh replaces the journey ids. */}
      {listPlannedJourneys(query, response, plannedAtMs).map((planned, journeyIndex) => (
        <JourneyCard key={journeyIndex} planned={planned} onPress={() => openJourney(planned)} />
      ))}
      {earlier && later && (
        <EqualWidthRow>
          <Chip
            icon="chevron-up"
            label="Earlier"
            onPress={() => updatePlannerForm({ when: earlier })}
          />
          <Chip
            icon="chevron-down"
            label="Later"
            onPress={() => updatePlannerForm({ when: later })}
          />
        </EqualWidthRow>
      )}
      <Text variant="caption" align="center">
        {formatFootnote(response)}
      </Text>
    </>
  );
}
