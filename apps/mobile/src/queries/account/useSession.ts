import { useCallback, useSyncExternalStore } from 'react';

import type { Session } from '../../services/AuthService';
import { useServices } from '../../services/Services';

/** Returns `undefined` until the stored session has been read, and `null` when signed out. */
export function useSession(): Session | null | undefined {
  const { auth } = useServices();
  const addListener = useCallback(
    (listener: () => void) => auth.addSessionListener(listener),
    [auth],
  );

  return useSyncExternalStore(addListener, () => auth.getSession());
}
