import { createApiClient, TransportError } from '@alight/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from '../../apps/mobile/src/App';
import { navigationRef } from '../../apps/mobile/src/navigation/navigationRef';
import { createQueryClient } from '../../apps/mobile/src/queries/queryClient';
import { FirebaseAuthService } from '../../apps/mobile/src/services/FirebaseAuthService';
import { nativeDateTimePicker } from '../../apps/mobile/src/services/nativeDateTimePicker';
import { usePlannerFormStore } from '../../apps/mobile/src/stores/plannerFormStore';
import { getFunctionsUrl } from '../../dev/addresses';
import { createEmulatorAuth } from '../../dev/mobile/createEmulatorAuth';
import { FakePushService } from '../../dev/mobile/FakePushService';
import { FakeConnectivityService } from '../fakes/FakeConnectivityService';
import { FakeLocationService } from '../fakes/FakeLocationService';
import { lockEmulatorFeed, setEmulatorScenario } from './emulatorFeed';
import { startTransitServer } from './transitServer';

/** Allows for the cold start of a function in the emulator. */
const REQUEST_TIMEOUT_MS = 45_000;

configure({ asyncUtilTimeout: Number(process.env.FIND_TIMEOUT_MS ?? REQUEST_TIMEOUT_MS) });

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

const cleanupCallbacks = [];

// Responses from real servers and timers update the app at any moment, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const runCleanup of cleanupCallbacks.splice(0)) await runCleanup();
  await clearProcessState();
  await AsyncStorage.clear();
});

/** Discards what a phone loses when the app's process ends. */
async function clearProcessState() {
  usePlannerFormStore.setState(usePlannerFormStore.getInitialState(), true);
  await Promise.all(getApps().map(deleteApp));
}

/** Records each request's path, and fails while `connectivity` is offline. */
function createTestApi({ transitUrl, headers, connectivity, requestPaths }) {
  const createSender =
    (methodName) =>
    async (path, ...otherArguments) => {
      requestPaths.push(path);
      if (!connectivity.isOnline)
        throw new TransportError('unreachable', 'connectivity.isOnline is false');
      const baseUrl = path.startsWith('/serveTransit') ? transitUrl : getFunctionsUrl();
      // See `sendJson` for why no connection is reused.
      const api = createApiClient({
        baseUrl,
        headers: { Connection: 'close', ...headers },
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
      return api[methodName](path, ...otherArguments);
    };
  return { getJson: createSender('getJson'), postJson: createSender('postJson') };
}

async function launchApp(deviceServices, launchUrl) {
  if (launchUrl) getLinkingURL.mockReturnValue(launchUrl);
  const services = {
    // A finite gcTime leaves a timer that keeps Jest running.
    queryClient: createQueryClient({
      queries: { gcTime: Infinity, retryDelay: 0 },
      mutations: { gcTime: Infinity },
    }),
    auth: new FirebaseAuthService(createEmulatorAuth(getReactNativePersistence(AsyncStorage))),
    ...deviceServices,
  };
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

async function startApp(
  transit,
  { isOnline = true, launchUrl, headers, services, wrapApi = (api) => api },
) {
  const connectivity = new FakeConnectivityService(isOnline);
  const requestPaths = [];
  const deviceServices = {
    api: wrapApi(
      createTestApi({ transitUrl: transit.baseUrl, headers, connectivity, requestPaths }),
    ),
    checkout: {
      createReturnUrl: (path) => `alight://${path}`,
      openCheckout: jest.fn(async () => {}),
    },
    connectivity,
    dateTimePicker: nativeDateTimePicker,
    fileExport: { shareCsvFile: jest.fn(async () => {}), deleteExportedFiles: jest.fn() },
    location: new FakeLocationService(),
    push: new FakePushService(),
    supportEmail: 'support@example.com',
    ...services,
  };

  const app = {
    services: await launchApp(deviceServices, launchUrl),
    requestPaths,
    setScenario: transit.setScenario,
    setOnline: (nextIsOnline) => act(async () => connectivity.setOnline(nextIsOnline)),
    openTab: (tabName) => act(async () => fireEvent.press(screen.getByTestId(`tab-${tabName}`))),
    openScreen: (routeName, params) => act(async () => navigationRef.navigate(routeName, params)),
    /** A cold start: only AsyncStorage and the device's services remain. */
    async restartApp() {
      screen.unmount();
      await clearProcessState();
      app.services = await launchApp(deviceServices, launchUrl);
    },
  };
  return app;
}

/** Renders the real app. `serveTransit` runs in this process; other functions on the emulators. */
export async function renderApp({ scenario, now, ...options } = {}) {
  const transit = await startTransitServer({ scenario, now });
  cleanupCallbacks.push(transit.stopServer);
  return startApp(transit, options);
}

/** `renderApp`, with one screen open above the Plan tab: the Map tab is slow to render. */
export async function renderScreen(routeName, params, options = {}) {
  const app = await renderApp({ launchUrl: 'alight://journeys', ...options });
  await app.openScreen(routeName, params);
  return app;
}

/** Renders the real app on the emulators. A test that depends on the feed passes `scenario`. */
export async function renderAppOnEmulators({ scenario, ...options } = {}) {
  if (scenario) {
    cleanupCallbacks.push(await lockEmulatorFeed());
    await setEmulatorScenario(scenario);
  }
  return startApp({ baseUrl: getFunctionsUrl(), setScenario: setEmulatorScenario }, options);
}
