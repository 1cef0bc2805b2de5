import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACCOUNT_QUERY_NAMES } from '../queries/account/queryKeys';
import { useSession } from '../queries/account/useSession';
import { useServices } from '../services/Services';
import { resetCheckoutStore } from '../stores/checkoutStore';

/** Erases account data whenever there is no session: after sign-out, deletion or revocation. */
export function AccountCleanup() {
  const { fileExport } = useServices();
  const queryClient = useQueryClient();
  const isSignedOut = useSession() === null;
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (!isSignedOut || isRestoring) {
      return;
    }
    for (const queryName of Object.values(ACCOUNT_QUERY_NAMES)) {
      queryClient.removeQueries({ queryKey: [queryName] });
    }
    // A finished mutation keeps its variables, which include passwords and card numbers.
    queryClient.getMutationCache().clear();
    resetCheckoutStore();
    fileExport.deleteExportedFiles();
  }, [isSignedOut, isRestoring, queryClient, fileExport]);

  return null;
}
