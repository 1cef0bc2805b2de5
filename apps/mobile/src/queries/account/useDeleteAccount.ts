import { deleteAccount } from '@alight/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { AuthError } from '../../services/AuthService';
import { useServices } from '../../services/Services';
import type { MutationCallbacks } from './MutationCallbacks';
import { useAccountApi } from './useAccountApi';

export function useDeleteAccount(callbacks: MutationCallbacks) {
  const api = useAccountApi();
  const { auth } = useServices();

  const wasRequestSent = useRef(false);

  /** Refreshing the token of a deleted user fails, and signs them out. */
  async function isUserDeleted(): Promise<boolean> {
    try {
      await auth.findIdToken({ isRefreshForced: true });
      return false;
    } catch (error) {
      if (error instanceof AuthError && error.reason === 'sessionExpired') return true;
      throw error;
    }
  }

  return useMutation({
    mutationFn: async ({ password }: { password: string }) => {
      // An earlier request can have succeeded and lost its response.
      if (wasRequestSent.current && (await isUserDeleted())) return;
      await auth.verifyPassword(password);
      wasRequestSent.current = true;
      await deleteAccount(api);
      await auth.signOut();
    },
    ...callbacks,
  });
}
