import { Banner } from '../ui';
import { LIFT_ICON } from './accessIcons';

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
