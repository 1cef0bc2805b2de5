import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenTappedAlerts } from '../components/arrivals/useOpenTappedAlerts';
import { AccountScreen } from '../screens/account/AccountScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { StatusScreen } from '../screens/status/StatusScreen';
import { spacing, useTheme } from '../theme';
import { Icon, useToastOffset, type IconName } from '../ui';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Map: 'map',
  Plan: 'navigation',
  Status: 'activity',
  Account: 'user',
};

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  const { colors } = useTheme();
  const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  useToastOffset(tabBarHeight);
  useOpenTappedAlerts();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: {
          height: tabBarHeight,
          paddingTop: spacing.xxs,
          elevation: 0,
        },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        // As in the system's own tab bars; on iOS a long press shows the large content viewer.
        tabBarAllowFontScaling: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={23}
            color={focused ? 'primary' : 'textSecondary'}
            isScaledWithText={false}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Status" component={StatusScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
