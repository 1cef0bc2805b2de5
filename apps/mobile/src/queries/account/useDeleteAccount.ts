import { deleteAccount } from '@alight/core';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../services/Services';
import { useAccountApi } from './useAccountApi';

/** `onDeleted` runs even though signing out unmounts the calling screen. */
export function useDeleteAccount(onDeleted: () => void) {
  const api = useAccountApi();
  const { auth } = useServices();

  return useMutation({
    mutationFn: async ({ password }: { password: string }) => {
      // If an attempt whose response was lost deleted the user, this refresh signs them out.
      await auth.findIdToken({ isRefreshForced: true });
      await auth.verifyPassword(password);
      await deleteAccount(api);
      await auth.signOut();
    },
    onSuccess: onDeleted,
  });
}
