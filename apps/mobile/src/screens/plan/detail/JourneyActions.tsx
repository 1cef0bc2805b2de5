import { useNavigation } from '@react-navigation/native';

import { useGuidanceStore } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import {
  MAX_SAVED_JOURNEY_COUNT,
  removeSavedJourney,
  saveJourney,
  useIsJourneySaved,
} from '../../../stores/savedJourneysStore';
import { useToast } from '../../../ui';
import { useGuidanceActions } from '../guidance/useGuidanceActions';
import { FooterActions } from '../journey/FooterActions';

export function JourneyActions({ planned }: { planned: PlannedJourney }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { startGuidance } = useGuidanceActions();
  const isSaved = useIsJourneySaved(planned);
  const guidedJourney = useGuidanceStore((state) => state.guidance?.planned.journey);
  const isGuided =
    guidedJourney?.id === planned.journey.id && guidedJourney.departAt === planned.journey.departAt;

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
      primary={{ icon: 'navigation', label: isGuided ? 'Resume' : 'Start', onPress: openGuidance }}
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
