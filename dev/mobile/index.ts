import './browserPolyfills';

import { createApiClient } from '@alight/core';
import { createQueryClient } from '@alight/mobile/src/queries/queryClient';
import { registerApp } from '@alight/mobile/src/registerApp';
import { BrowserCheckoutService } from '@alight/mobile/src/services/BrowserCheckoutService';
import { createConnectivityService } from '@alight/mobile/src/services/ConnectivityService';
import { ExpoFileExportService } from '@alight/mobile/src/services/ExpoFileExportService';
import { ExpoLocationService } from '@alight/mobile/src/services/ExpoLocationService';
import { FirebaseAuthService } from '@alight/mobile/src/services/FirebaseAuthService';
import { nativeDateTimePicker } from '@alight/mobile/src/services/nativeDateTimePicker';
import type { Services } from '@alight/mobile/src/services/Services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { getFunctionsUrl } from '../addresses';
import { browserDateTimePicker } from './browserDateTimePicker';
import { createEmulatorAuth } from './createEmulatorAuth';
import { DownloadFileExportService } from './DownloadFileExportService';
import { FakePushService } from './FakePushService';
import { exposePreviewControls } from './previewControls';

const isBrowser = Platform.OS === 'web';

// The emulators run on the computer that serves this bundle.
const hostname = isBrowser
  ? window.location.hostname
  : Constants.expoConfig?.hostUri?.split(':')[0];
const functionsUrl = getFunctionsUrl(hostname);
const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);

const services: Services = {
  api: createApiClient({ baseUrl: functionsUrl }),
  auth: new FirebaseAuthService(createEmulatorAuth(persistence, hostname)),
  checkout: new BrowserCheckoutService(),
  connectivity: createConnectivityService(functionsUrl),
  dateTimePicker: isBrowser ? browserDateTimePicker : nativeDateTimePicker,
  fileExport: isBrowser ? new DownloadFileExportService() : new ExpoFileExportService(),
  location: new ExpoLocationService(),
  push: new FakePushService(),
  queryClient: createQueryClient(),
  supportEmail: 'support@example.com',
};

exposePreviewControls(services);
registerApp(services);
