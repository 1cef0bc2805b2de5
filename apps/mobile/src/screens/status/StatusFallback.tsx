import type { ReactNode } from 'react';

import { RequestErrorState } from '../../components/RequestErrorState';
import type { StatusView } from '../../components/useStatusView';
import { OfflineState } from '../../ui';

const OFFLINE_MESSAGE = "Status will appear when you're back online.";

interface StatusFallbackProps {
  view: StatusView;
  skeleton: ReactNode;
}

/** What a status screen shows until it has any data. */
export function StatusFallback({
  view: { error, isOffline, refreshStatus },
  skeleton,
}: StatusFallbackProps) {
  const retryRequest = () => void refreshStatus();
  if (isOffline) return <OfflineState message={OFFLINE_MESSAGE} onRetry={retryRequest} />;
  if (!error) return skeleton;
  return <RequestErrorState error={error} title="Couldn't load status" onRetry={retryRequest} />;
}
