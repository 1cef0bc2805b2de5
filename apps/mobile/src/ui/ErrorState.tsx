import type { Tone } from '../theme';
import { useAnnouncement } from './announcements';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

export interface ErrorStateProps {
  icon?: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  onRetry?: () => void;
  isCompact?: boolean;
}

export function ErrorState({
  icon = 'alert-circle',
  tone = 'error',
  title = 'Something went wrong',
  message = 'Please try again in a moment.',
  onRetry,
  isCompact,
}: ErrorStateProps) {
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
