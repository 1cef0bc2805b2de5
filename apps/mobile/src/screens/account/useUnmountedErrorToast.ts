import { useEffect, useRef } from 'react';

import { useErrorToast } from './useErrorToast';

/** Returns a mutation's `onError`, which shows a toast only if the calling form has closed. */
export function useUnmountedErrorToast(summary: string): (error: Error) => void {
  const showErrorToast = useErrorToast(summary);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (error) => {
    if (!isMounted.current) showErrorToast(error);
  };
}
