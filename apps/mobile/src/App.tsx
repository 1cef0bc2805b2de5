import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountCleanup } from './components/AccountCleanup';
import { ArrivalAlertTracker } from './components/arrivals/ArrivalAlertTracker';
import { StorageErrorNotifier } from './components/StorageErrorNotifier';
import { RootNavigator } from './navigation/RootNavigator';
import { QueryProvider } from './queries/QueryProvider';
import { clearQueryCache } from './queries/queryPersistence';
import { CrashScreen } from './screens/CrashScreen';
import { ServicesContext, type Services } from './services/Services';
import { useAppearanceStore } from './stores/appearanceStore';
import { hydrateStores } from './stores/createPersistedStore';
import { clearPlannerForm } from './stores/plannerFormStore';
import { ThemeProvider } from './theme';
import { ToastProvider } from './ui';

export function App({ services }: { services: Services }) {
  const [isHydrated, setIsHydrated] = useState(false);
  const { appearance, textScale } = useAppearanceStore();

  useEffect(() => {
    void hydrateStores().then(() => setIsHydrated(true));
  }, []);

  // Both outlive the component tree, so either could cause the same render error again.
  function clearTransientState() {
    clearPlannerForm();
    void clearQueryCache(services.queryClient);
  }

  if (!isHydrated) return null;

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance} textScale={textScale}>
          <ErrorBoundary FallbackComponent={CrashScreen} onReset={clearTransientState}>
            <ServicesContext value={services}>
              <QueryProvider>
                <ToastProvider>
                  <RootNavigator />
                  <AccountCleanup />
                  <ArrivalAlertTracker />
                  <StorageErrorNotifier />
                </ToastProvider>
              </QueryProvider>
            </ServicesContext>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
