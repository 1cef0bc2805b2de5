import { STEP_FREE_ICON } from '../../../components/accessIcons';
import { Banner } from '../../../ui';

export function StepFreeModeBanner() {
  return (
    <Banner
      tone="primary"
      icon={STEP_FREE_ICON}
      title="Step-free mode is on."
      message="Journeys are step-free to the platform."
    />
  );
}
