import { setTimeout } from 'node:timers/promises';

import { act } from '@testing-library/react-native';

/** Polls now, and resolves once the screens have rendered the result. */
export function refetchQuery(app, queryName) {
  return act(async () => {
    await app.services.queryClient.refetchQueries({ queryKey: [queryName] });
    // React Query notifies its observers in a later task.
    await setTimeout(0);
  });
}
