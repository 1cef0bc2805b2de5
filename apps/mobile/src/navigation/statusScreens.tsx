import { LineStatusScreen } from '../screens/status/LineStatusScreen';
import { Stack } from './Stack';

export const statusScreens = (
  <Stack.Group>
    <Stack.Screen name="LineStatus" component={LineStatusScreen} />
  </Stack.Group>
);
