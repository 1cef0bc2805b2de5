import { useEffect } from 'react';

import { isDefiniteRefusal } from '../../queries/account/isDefiniteRefusal';
import { ErrorBanner } from './ErrorBanner';
import { useErrorToast } from './useErrorToast';

/** Shows a refusal inline, and a failure that a retry can fix in a toast that starts with `summary`. */
export function WriteError({ summary, error }: { summary: string; error: Error | null }) {
  const showErrorToast = useErrorToast(summary);
  const isRefusal = isDefiniteRefusal(error);

  useEffect(() => {
    if (error && !isRefusal) {
      showErrorToast(error);
    }
  }, [error, isRefusal, showErrorToast]);

  return isRefusal && <ErrorBanner error={error} />;
}
