import { createApiClient } from '@alight/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { getBuildSettings } from './src/buildSettings';
import { createQueryClient } from './src/queries/queryClient';
import { registerApp } from './src/registerApp';
import { BrowserCheckoutService } from './src/services/BrowserCheckoutService';
import { createConnectivityService } from './src/services/ConnectivityService';
import { ExpoFileExportService } from './src/services/ExpoFileExportService';
import { ExpoLocationService } from './src/services/ExpoLocationService';
import { ExpoPushService } from './src/services/ExpoPushService';
import { FirebaseAuthService } from './src/services/FirebaseAuthService';
import { nativeDateTimePicker } from './src/services/nativeDateTimePicker';

const settings = getBuildSettings();
const firebaseApp = initializeApp({
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
});
const auth = initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) });

registerApp({
  api: createApiClient({ baseUrl: settings.EXPO_PUBLIC_FUNCTIONS_URL }),
  auth: new FirebaseAuthService(auth),
  checkout: new BrowserCheckoutService(),
  connectivity: createConnectivityService(settings.EXPO_PUBLIC_FUNCTIONS_URL),
  dateTimePicker: nativeDateTimePicker,
  fileExport: new ExpoFileExportService(),
  location: new ExpoLocationService(),
  push: new ExpoPushService(),
  queryClient: createQueryClient(),
  supportEmail: settings.EXPO_PUBLIC_SUPPORT_EMAIL,
});
