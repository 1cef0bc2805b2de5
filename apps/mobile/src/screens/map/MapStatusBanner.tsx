import { useStatusView } from '../../components/useStatusView';
import { shadows } from '../../theme';
import { Banner, StaleBanner } from '../../ui';

/** Says how old the status on the map is, when it cannot be refreshed. */
export function MapStatusBanner() {
  const { status, isStale, isOffline } = useStatusView();

  if (status && isStale) {
    return (
      <StaleBanner updatedAt={status.updatedAt} isOffline={isOffline} style={shadows.floating} />
    );
  }
  if (!isOffline) return null;
  return (
    <Banner
      icon="wifi-off"
      title="You're offline."
      message="The map has no live status."
      style={shadows.floating}
    />
  );
}
