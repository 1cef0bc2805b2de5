import { CycleFeedbackScreen } from '../screens/cycle/CycleFeedbackScreen';
import { CycleRouteScreen } from '../screens/cycle/CycleRouteScreen';
import { StationListScreen } from '../screens/map/StationListScreen';
import { Stack } from './Stack';

export const mapScreens = (
  <Stack.Group>
    <Stack.Screen name="StationList" component={StationListScreen} />
    {/* From iOS 26, the default takes a rightward drag anywhere on the map as a back swipe. */}
    <Stack.Screen
      name="CycleRoute"
      component={CycleRouteScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="CycleFeedback" component={CycleFeedbackScreen} />
  </Stack.Group>
);
