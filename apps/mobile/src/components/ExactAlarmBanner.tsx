import { Linking, Platform } from 'react-native';

import { Banner } from '../ui';

/** Android 14 denies exact alarms by default, and expo-notifications then uses inexact ones. */
const FIRST_RESTRICTED_API_LEVEL = 34;

export function ExactAlarmBanner() {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_RESTRICTED_API_LEVEL) return null;
  return (
    <Banner
      icon="clock"
      message="Android can deliver an alert late unless you allow Alarms & reminders for Alight."
      action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
    />
  );
}
