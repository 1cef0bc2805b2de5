import { ErrorState, OfflineState } from '../ui';
import { describeError, isOfflineError } from './describeError';

interface RequestErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
  offlineMessage?: string;
  isCompact?: boolean;
}

export function RequestErrorState({
  error,
  title,
  offlineMessage,
  ...stateProps
}: RequestErrorStateProps) {
  return isOfflineError(error) ? (
    <OfflineState message={offlineMessage} {...stateProps} />
  ) : (
    <ErrorState title={title} message={describeError(error)} {...stateProps} />
  );
}
