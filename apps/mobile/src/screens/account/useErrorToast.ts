import { useCallback } from 'react';

import { useToast } from '../../ui';
import { describeAccountError } from './describeAccountError';

/** Returns a function that shows `summary`, followed by the error's cause, in a toast. */
export function useErrorToast(summary: string): (error: unknown) => void {
  const { showToast } = useToast();

  return useCallback(
    (error) =>
      showToast({ icon: 'alert-circle', message: `${summary} ${describeAccountError(error)}` }),
    [showToast, summary],
  );
}
