import { LIFT_ICON } from './accessIcons';
import { Banner } from '../ui';

export function LiftStatusUnavailableBanner() {
  return (
    <Banner
      tone="warning"
      icon={LIFT_ICON}
      title="Lift status is unavailable."
      message="Check with station staff before you rely on a lift."
    />
  );
}
