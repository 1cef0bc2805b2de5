import { ErrorState, type ErrorStateProps } from './ErrorState';

export function OfflineState({
  message = 'Check your connection and try again.',
  ...stateProps
}: Pick<ErrorStateProps, 'message' | 'onRetry' | 'isCompact'>) {
  return (
    <ErrorState
      icon="wifi-off"
      tone="neutral"
      title="You're offline"
      message={message}
      {...stateProps}
    />
  );
}
