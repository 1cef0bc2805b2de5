import { useIsOnline } from '../../queries/useIsOnline';
import { Banner } from '../../ui';

export function OfflineBanner({ message }: { message: string }) {
  return (
    !useIsOnline() && (
      <Banner isAnnounced icon="wifi-off" title="You're offline." message={message} />
    )
  );
}
