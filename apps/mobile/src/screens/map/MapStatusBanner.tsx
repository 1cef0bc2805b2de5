import { LIFT_ICON } from '../../components/accessIcons';
import { useStatusView } from '../../components/useStatusView';
import { shadows } from '../../theme';
import { Banner, StaleBanner } from '../../ui';

/** Says when the status on the map is old or incomplete. */
export function MapStatusBanner({ isStepFreeMode }: { isStepFreeMode: boolean }) {
  const { status, isStale, isOffline } = useStatusView();

  if (status && isStale) {
    return (
      <StaleBanner updatedAt={status.updatedAt} isOffline={isOffline} style={shadows.floating} />
    );
  }
  if (isOffline) {
    return (
      <Banner
        icon="wifi-off"
        title="You're offline."
        message="The map has no live status."
        style={shadows.floating}
      />
    );
  }
  const isLiftStatusUnknown = isStale || status?.isLiftStatusAvailable === false;
  if (!isStepFreeMode || !isLiftStatusUnknown) return null;
  return (
    <Banner
      tone="warning"
      icon={LIFT_ICON}
      title="Lift status not available"
      style={shadows.floating}
    />
  );
}
