import { ArrivalAlertsScreen } from '../screens/station/ArrivalAlertsScreen';
import { BusStopScreen } from '../screens/station/BusStopScreen';
import { StationScreen } from '../screens/station/StationScreen';
import { Stack } from './Stack';

export const stationScreens = (
  <Stack.Group>
    <Stack.Screen name="Station" component={StationScreen} />
    <Stack.Screen name="BusStop" component={BusStopScreen} />
    <Stack.Screen name="ArrivalAlerts" component={ArrivalAlertsScreen} />
  </Stack.Group>
);
