import {
  defaultScheduler,
  focusManager,
  notifyManager,
  onlineManager,
} from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/Services';
import { persistOptions } from './queryPersistence';
import { scheduleUpdate } from './updateQueue';

notifyManager.setScheduler((notifyObservers) =>
  defaultScheduler(() => scheduleUpdate(notifyObservers)),
);

/** Restores the offline cache, and pauses polling while the app is offline or in the background. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { connectivity, queryClient } = useServices();

  useEffect(
    () => connectivity.addListener((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
