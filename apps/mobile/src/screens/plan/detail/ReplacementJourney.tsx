import { useIsJourneyGuided } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { Banner, Section } from '../../../ui';
import { JourneyCard } from '../journey/JourneyCard';
import { getNamedEndpoints } from '../journey/journeyText';
import { useOpenJourney } from '../journey/useOpenJourney';
import { JourneySkeletons } from '../results/JourneySkeletons';
import { useReplacements } from './useReplacements';

/** Labels such as `fastest` compare a journey with the other results, not with the original. */
function omitLabels(planned: PlannedJourney): PlannedJourney {
  return { ...planned, journey: { ...planned.journey, labels: [] } };
}

/** Offers the best replacement for a blocked journey. */
export function ReplacementJourney({ planned }: { planned: PlannedJourney }) {
  const openJourney = useOpenJourney();
  // The replacement starts at the origin, which a guided traveller may have left.
  const isGuided = useIsJourneyGuided(planned);
  const { replacements, isPaused, isError, refetch, openPlanner } = useReplacements(planned);

  if (isPaused) return <Banner message="We'll find another route as soon as you're back online." />;
  if (isError)
    return (
      <Banner
        message="We couldn't look for another route."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );

  if (replacements?.length === 0) {
    return (
      <Banner
        message="There is no other route with your travel options."
        action={{ label: 'See what would work', onPress: openPlanner }}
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
        <JourneyCard planned={omitLabels(replacement)} onPress={() => openJourney(replacement)} />
      ) : (
        <JourneySkeletons cardCount={1} />
      )}
    </Section>
  );
}
