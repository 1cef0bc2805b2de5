import { useIsOnline } from '../../queries/useIsOnline';
import { useStatus } from '../../queries/useStatus';

/** True until this run of the app has fetched the status, and again once a refresh fails. */
export function useIsStatusStale(): boolean {
  const isOnline = useIsOnline();
  const { isError, isFetchedAfterMount } = useStatus();
  return !isOnline || isError || !isFetchedAfterMount;
}
