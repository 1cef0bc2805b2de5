import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { accountLinks } from './routes/account';
import { planLinks } from './routes/plan';
import { stationLinks } from './routes/station';
import { statusLinks } from './routes/status';
import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  // `alight://` in a build, and Expo Go's own prefix there.
  prefixes: [Linking.createURL('')],
  config: {
    // After a cold start from a link, Back leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: '', Plan: 'journeys', Status: 'status', Account: 'account' } },
      ...planLinks,
      ...stationLinks,
      ...statusLinks,
      ...accountLinks,
    },
  },
};
