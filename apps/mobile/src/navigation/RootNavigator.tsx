import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { useReduceMotion, useTheme } from '../theme';
import { accountScreens } from './accountScreens';
import { linking } from './linking';
import { mapScreens } from './mapScreens';
import { navigationRef } from './navigationRef';
import { planScreens } from './planScreens';
import { Stack } from './Stack';
import { stationScreens } from './stationScreens';
import { statusScreens } from './statusScreens';
import { Tabs } from './Tabs';

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const barStyle = isDark ? 'light' : 'dark';
  const animation = useReduceMotion() ? 'none' : 'default';
  const navigationTheme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.outline,
      notification: colors.error,
    },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      <StatusBar style={barStyle} />
      {/* Its `enforceContrast` option must stay true: see docs/architecture.md. */}
      <NavigationBar style={barStyle} />
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {mapScreens}
        {planScreens}
        {stationScreens}
        {statusScreens}
        {accountScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
