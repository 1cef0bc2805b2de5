import { useNavigation } from '@react-navigation/native';

import type { PlannedJourney } from '../../../stores/plannedJourney';
import { setLastOpenedJourney } from '../../../stores/savedJourneysStore';

/** Returns a function that opens a cycle journey in Cycle route, and any other in Journey detail. */
export function useOpenJourney(): (planned: PlannedJourney) => void {
  const navigation = useNavigation();
  return (planned) => {
    const { from, to, journey } = planned;
    if (journey.legs.some((leg) => leg.mode === 'cycle')) {
      navigation.navigate('CycleRoute', {
        from: from.id,
        to: to.id,
        time: journey.departAt,
        profile: 'balanced',
      });
      return;
    }
    setLastOpenedJourney(planned);
    navigation.navigate('JourneyDetail', undefined, { pop: true });
  };
}
