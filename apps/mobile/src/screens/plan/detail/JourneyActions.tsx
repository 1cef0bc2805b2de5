import { useNavigation } from '@react-navigation/native';

import { useIsJourneyGuided } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import {
  MAX_SAVED_JOURNEY_COUNT,
  removeSavedJourney,
  saveJourney,
  useIsJourneySaved,
} from '../../../stores/savedJourneysStore';
import { useToast } from '../../../ui';
import { useGuidanceActions } from '../guidance/useGuidanceActions';
import { listBlockingDisruptions } from '../journey/disruptions';
import { FooterActions } from '../journey/FooterActions';
import { useLiveJourney } from '../journey/useLiveJourney';

export function JourneyActions({ planned }: { planned: PlannedJourney }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { startGuidance } = useGuidanceActions();
  const isSaved = useIsJourneySaved(planned);
  const isGuided = useIsJourneyGuided(planned);
  const isBlocked = listBlockingDisruptions(useLiveJourney(planned).journey.legs).length > 0;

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

  function openGuidance() {
    if (!isGuided) startGuidance(planned);
    navigation.navigate('Guidance', undefined, { pop: true });
  }

  return (
    <FooterActions
      primary={
        isBlocked && !isGuided
          ? { variant: 'secondary', label: 'Start anyway', onPress: openGuidance }
          : { icon: 'navigation', label: isGuided ? 'Resume' : 'Start', onPress: openGuidance }
      }
      secondary={
        isSaved
          ? {
              icon: 'check',
              label: 'Saved',
              accessibilityHint: 'Removes it from saved journeys',
              onPress: removeFromSaved,
            }
          : { icon: 'bookmark', label: 'Save', onPress: addToSaved }
      }
    />
  );
}
