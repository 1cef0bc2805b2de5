import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { accountLinks } from './routes/account';
import { planLinks } from './routes/plan';
import { stationLinks } from './routes/station';
import { statusLinks } from './routes/status';
import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  // The app's scheme in a build. In Expo Go, only a non-empty path adds the `/--/` of its links.
  prefixes: [Linking.createURL('/')],
  // The default times out after 150 ms, and misses a link that restores a killed Android task.
  // Each link is cleared once read, or it would open again whenever the navigator remounts.
  getInitialURL() {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return url;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
  config: {
    // After a cold start from a link, Back leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      // Metro's dev server reserves the path `status`.
      Tabs: { screens: { Map: '', Plan: 'journeys', Status: 'lines', Account: 'account' } },
      ...planLinks,
      ...stationLinks,
      ...statusLinks,
      ...accountLinks,
    },
  },
};
