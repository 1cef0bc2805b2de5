import { getEpochMs, MS_PER_MINUTE } from '@alight/core';

import { useJourneys } from '../../../queries/useJourneys';
import { useNow } from '../../../queries/useNow';
import { useIsJourneyGuided } from '../../../stores/guidanceStore';
import {
  buildJourneyRequest,
  listPlannedJourneys,
  type PlannedJourney,
} from '../../../stores/plannedJourney';
import { Banner, Section } from '../../../ui';
import { JourneyCard } from '../journey/JourneyCard';
import { getNamedEndpoints } from '../journey/journeyText';
import { useOpenJourney } from '../journey/useOpenJourney';
import { usePlanAgain } from '../journey/usePlanAgain';
import { JourneySkeletons } from '../results/JourneySkeletons';

/** Plans a blocked journey again and offers the best result. */
export function ReplacementJourney({ planned }: { planned: PlannedJourney }) {
  const openJourney = useOpenJourney();
  const planAgain = usePlanAgain();
  // The replacement starts at the origin, which a guided traveller may have left.
  const isGuided = useIsJourneyGuided(planned);
  const hasDeparted = getEpochMs(planned.journey.departAt) < useNow(MS_PER_MINUTE);
  const query = { ...planned, when: hasDeparted ? null : planned.when };
  const { data, dataUpdatedAt, isFetchedAfterMount, isPaused, isError, refetch } = useJourneys(
    buildJourneyRequest(query),
  );

  if (isPaused) return <Banner message="We'll find another route as soon as you're back online." />;
  if (isError)
    return (
      <Banner
        message="We couldn't look for another route."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );

  // A cached response can predate the disruption.
  const replacements =
    isFetchedAfterMount && data ? listPlannedJourneys(query, data, dataUpdatedAt) : undefined;
  if (replacements?.length === 0) {
    return (
      <Banner
        message="There is no other route with your travel options."
        action={{ label: 'See what would work', onPress: () => planAgain(query) }}
      />
    );
  }

  const replacement = replacements?.[0];
  return (
    <Section
      title={
        isGuided
          ? `If you are still at ${getNamedEndpoints(planned).from.name}`
          : 'Take this journey instead'
      }
    >
      {replacement ? (
        <JourneyCard planned={replacement} onPress={() => openJourney(replacement)} />
      ) : (
        <JourneySkeletons cardCount={1} />
      )}
    </Section>
  );
}
