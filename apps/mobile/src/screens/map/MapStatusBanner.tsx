import { useIsOnline } from '../../queries/useIsOnline';
import { useStatus } from '../../queries/useStatus';
import { shadows } from '../../theme';
import { Banner, StaleBanner } from '../../ui';

/** Says how old the status on the map is, when it cannot be refreshed. */
export function MapStatusBanner() {
  const isOnline = useIsOnline();
  const { data: status, isError } = useStatus();

  if (status && (!isOnline || isError)) {
    return (
      <StaleBanner updatedAt={status.updatedAt} isOffline={!isOnline} style={shadows.floating} />
    );
  }
  if (isOnline) return null;
  return (
    <Banner
      icon="wifi-off"
      title="You're offline."
      message="The map has no live status."
      style={shadows.floating}
    />
  );
}
