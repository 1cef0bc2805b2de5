import type { IconName } from '../ui';

export const LIFT_ICON: IconName = 'elevator-passenger-outline';
export const STEP_FREE_ICON: IconName = 'wheelchair-accessibility';
