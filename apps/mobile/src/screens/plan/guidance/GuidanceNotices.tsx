import { AppState, Linking } from 'react-native';

import { ExactAlarmBanner } from '../../../components/ExactAlarmBanner';
import { useGuidanceStore } from '../../../stores/guidanceStore';
import { Banner, Text } from '../../../ui';
import { useGuidanceActions } from './useGuidanceActions';

export function GuidanceNotices() {
  const alertState = useGuidanceStore((state) => state.alertState);
  const { rescheduleAlerts } = useGuidanceActions();

  function openSettings() {
    // One retry only: on Android the permission request itself changes AppState.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      rescheduleAlerts();
    });
    return Linking.openSettings();
  }

  return (
    <>
      {alertState === 'denied' && (
        <Banner
          tone="warning"
          icon="bell-off"
          title="Notifications are off,"
          message="so we can't tell you when to get off."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
      {alertState === 'failed' && (
        <Banner
          tone="warning"
          icon="bell-off"
          title="We couldn't set your alerts."
          message="Keep an eye on the stops."
        />
      )}
      {alertState === 'scheduled' && <ExactAlarmBanner />}
      <Text variant="caption">
        Steps follow the clock, so they work with no signal. If you are ahead or behind, use the
        buttons below.
        {alertState === 'scheduled' && " We'll alert you before each stop where you get off."}
      </Text>
    </>
  );
}
