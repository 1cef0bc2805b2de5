import * as Notifications from 'expo-notifications';

import type { PushAlert, PushPermission, PushService } from './PushService';

const CHANNEL_ID = 'travel-alerts';
/** The system rejects or drops a date trigger that has passed by the time it is registered. */
const MIN_TRIGGER_DELAY_MS = 2000;

export class ExpoPushService implements PushService {
  constructor() {
    // Without a handler, a notification that fires while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }

  async register(): Promise<PushPermission> {
    // Android 13 shows no permission prompt until a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Travel alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  }

  async schedule({ id, title, body, fireAtMs, path }: PushAlert): Promise<void> {
    const isImmediate = fireAtMs - Date.now() < MIN_TRIGGER_DELAY_MS;
    // An immediate notification does not replace a scheduled one with the same identifier.
    await this.cancelAlert(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: isImmediate
        ? { channelId: CHANNEL_ID }
        : {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAtMs,
            channelId: CHANNEL_ID,
          },
    });
  }

  cancelAlert(alertId: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(alertId);
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      // A later subscription would otherwise receive the same tap.
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }
}
