import { useLinkTo } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/Services';

function subscribeToReadiness(listener: () => void): () => void {
  return navigationRef.addListener('ready', listener);
}

/** Call it once, from a screen that is always mounted. */
export function useOpenTappedAlerts(): void {
  const { push } = useServices();
  const openPath = useLinkTo();
  // A screen mounts before its navigator is ready, and the tap that started the app would be lost.
  const isReady = useSyncExternalStore(subscribeToReadiness, navigationRef.isReady);

  useEffect(() => {
    if (isReady) return push.subscribeToTaps((path) => openPath(`/${path}`));
  }, [isReady, push, openPath]);
}
