import { JourneyDetailScreen } from '../screens/plan/detail/JourneyDetailScreen';
import { LiftFallbackScreen } from '../screens/plan/detail/LiftFallbackScreen';
import { GuidanceScreen } from '../screens/plan/guidance/GuidanceScreen';
import { PlanLinkScreen } from '../screens/plan/link/PlanLinkScreen';
import { DefaultTravelOptionsScreen } from '../screens/plan/options/DefaultTravelOptionsScreen';
import { TravelOptionsScreen } from '../screens/plan/options/TravelOptionsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { Stack } from './Stack';

export const planScreens = (
  <Stack.Group>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="TravelOptions" component={TravelOptionsScreen} />
    <Stack.Screen name="DefaultTravelOptions" component={DefaultTravelOptionsScreen} />
    <Stack.Screen
      name="JourneyDetail"
      component={JourneyDetailScreen}
      // The full-screen back swipe of iOS 26 would take a rightward pan from the map.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="LiftFallback" component={LiftFallbackScreen} />
    <Stack.Screen name="Guidance" component={GuidanceScreen} />
    <Stack.Screen name="PlanLink" component={PlanLinkScreen} options={{ animation: 'none' }} />
  </Stack.Group>
);
