import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { NavigationBar } from 'expo-navigation-bar';
import { AccessibilityInfo, Linking } from 'react-native';

import { renderApp } from '../../../../test/support/renderApp';
import { setAppearance, useAppearanceStore } from '../../src/stores/appearanceStore';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['alight://station/940GZZLUGPK', 'Green Park'],
  ['alight://lines', 'Status'],
])('a cold start from %s opens %s', async (url, heading) => {
  getLinkingURL.mockReturnValue(url);

  await renderApp();

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('the launch link does not open again when the app remounts', async () => {
  getLinkingURL.mockReturnValue('alight://lines');
  const app = await renderApp();

  await app.restartApp();

  expect(screen.getByTestId('tab-Map')).toBeSelected();
});

test('a link opens its screen while the app is running', async () => {
  await renderApp();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  await act(async () => handleUrl({ url: 'alight://settings' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test("the dark theme has light buttons in Android's navigation bar", async () => {
  setAppearance('dark');

  await renderApp();

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});

test('a screen opens without an animation once Reduce Motion is switched on', async () => {
  // Reanimated warns that its launch setting is overridden.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = await renderApp();
  const [, notifyChange] = AccessibilityInfo.addEventListener.mock.lastCall;
  await act(async () => notifyChange(true));

  await app.openScreen('Privacy');

  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation).toBe('none');
});

test('starts when the stored query cache is corrupt', async () => {
  await AsyncStorage.setItem(
    'alight.queries',
    JSON.stringify({
      timestamp: Date.now(),
      buster: '1',
      clientState: {
        queries: [{ queryKey: ['status'], state: { data: { lines: 7 }, dataUpdatedAt: 0 } }],
      },
    }),
  );
  const app = await renderApp({ isOnline: false });

  await app.openTab('Status');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('offers a restart after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  await app.openScreen('Station', undefined);

  fireEvent.press(await screen.findByRole('button', { name: 'Restart Alight' }));

  await waitFor(() => expect(screen.getByTestId('tab-Map')).toBeSelected());
});

test('a restart discards the cached response that caused the render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp({ isOnline: false });
  await act(async () =>
    services.queryClient.setQueriesData(
      { queryKey: ['status'] },
      { lines: 7, updatedAt: new Date().toISOString() },
    ),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Restart Alight' }));

  await waitFor(() => expect(screen.getByTestId('tab-Map')).toBeSelected());
});

test('reports a failed write to storage', async () => {
  await renderApp({ launchUrl: 'alight://lines' });
  const writeError = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(writeError);

  await expect(useAppearanceStore.setState({ appearance: 'system' })).rejects.toBe(writeError);

  expect(await screen.findByText(/couldn't save to this phone/)).toBeOnTheScreen();
});
