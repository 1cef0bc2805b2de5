import * as Notifications from 'expo-notifications';

import { ExpoPushService } from '../../src/services/ExpoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const push = new ExpoPushService();

async function scheduleAlert(fireAtMs) {
  await push.schedule({ id: 'a', title: 'Bus 73', body: 'Due', path: 'stop/1', fireAtMs });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('reports a refused permission', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await push.register()).toBe('denied');
});

test('schedules a future alert by date, under its own id', async () => {
  const fireAtMs = Date.now() + 60_000;

  expect(await scheduleAlert(fireAtMs)).toMatchObject({
    identifier: 'a',
    trigger: { type: 'date', date: fireAtMs },
  });
});

test('delivers an alert whose time has passed without a date trigger', async () => {
  expect((await scheduleAlert(Date.now() - 1)).trigger).toEqual({ channelId: 'travel-alerts' });
});

test('passes on the path of the alert that started the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path: 'stop/1' } } } },
  });

  push.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('stop/1');
});
