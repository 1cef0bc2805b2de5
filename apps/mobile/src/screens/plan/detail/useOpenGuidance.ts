import { useNavigation } from '@react-navigation/native';

import { useIsJourneyGuided } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { useGuidanceActions } from '../guidance/useGuidanceActions';

/** Returns a function that starts or resumes the guidance of `planned`. */
export function useOpenGuidance(planned: PlannedJourney): () => void {
  const navigation = useNavigation();
  const { startGuidance } = useGuidanceActions();
  const isGuided = useIsJourneyGuided(planned);

  return () => {
    if (!isGuided) startGuidance(planned);
    navigation.navigate('Guidance', undefined, { pop: true });
  };
}
