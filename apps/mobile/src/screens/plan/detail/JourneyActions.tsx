import { useIsJourneyGuided } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import {
  MAX_SAVED_JOURNEY_COUNT,
  removeSavedJourney,
  saveJourney,
  useIsJourneySaved,
} from '../../../stores/savedJourneysStore';
import { useToast } from '../../../ui';
import { listBlockingDisruptions } from '../journey/disruptions';
import { FooterActions, type SecondaryAction } from '../journey/FooterActions';
import { useLiveJourney } from '../journey/useLiveJourney';
import { useOpenJourney } from '../journey/useOpenJourney';
import { useOpenGuidance } from './useOpenGuidance';
import { useReplacements } from './useReplacements';

function useSaveAction(planned: PlannedJourney): SecondaryAction {
  const { showToast } = useToast();

  function addToSaved() {
    const message = saveJourney(planned)
      ? 'Saved. You can open it with no signal.'
      : `You can save ${MAX_SAVED_JOURNEY_COUNT} journeys. Remove one to save this.`;
    showToast({ message });
  }

  function removeFromSaved() {
    removeSavedJourney(planned);
    showToast({ message: 'Removed from saved journeys' });
  }

  return useIsJourneySaved(planned)
    ? {
        icon: 'check',
        label: 'Saved',
        accessibilityHint: 'Removes it from saved journeys',
        onPress: removeFromSaved,
      }
    : { icon: 'bookmark', label: 'Save', onPress: addToSaved };
}

export function JourneyActions({ planned }: { planned: PlannedJourney }) {
  const saveAction = useSaveAction(planned);
  const openGuidance = useOpenGuidance(planned);
  const isGuided = useIsJourneyGuided(planned);
  const blockingCount = listBlockingDisruptions(useLiveJourney(planned).journey.legs).length;

  // The key discards a replacement that was planned before a further disruption.
  if (blockingCount > 0 && !isGuided)
    return <BlockedJourneyActions key={blockingCount} planned={planned} />;
  return (
    <FooterActions
      primary={{ icon: 'navigation', label: isGuided ? 'Resume' : 'Start', onPress: openGuidance }}
      secondary={saveAction}
    />
  );
}

function BlockedJourneyActions({ planned }: { planned: PlannedJourney }) {
  const saveAction = useSaveAction(planned);
  const openJourney = useOpenJourney();
  const { replacements, openPlanner } = useReplacements(planned);
  const replacement = replacements?.[0];

  return (
    <FooterActions
      primary={
        replacement
          ? { label: 'Switch route', onPress: () => openJourney(replacement) }
          : { label: 'Plan again', onPress: openPlanner }
      }
      secondary={saveAction}
    />
  );
}
