import type { ApiClient } from '@alight/core';
import { useMemo } from 'react';

import { createAuthenticatedApi } from '../../services/createAuthenticatedApi';
import { useServices } from '../../services/Services';

/** Returns a client that sends the user's ID token while they are signed in. */
export function useAccountApi(): ApiClient {
  const { api, auth } = useServices();

  return useMemo(() => createAuthenticatedApi(api, auth), [api, auth]);
}
