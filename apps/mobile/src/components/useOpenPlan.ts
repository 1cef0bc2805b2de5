import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { startPlan } from '../stores/plannerFormStore';

/** Returns a function that starts a plan with the given endpoints and shows the Plan tab. */
export function useOpenPlan(): typeof startPlan {
  const navigation = useNavigation();
  return useCallback(
    (endpoints) => {
      startPlan(endpoints);
      navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
    },
    [navigation],
  );
}
