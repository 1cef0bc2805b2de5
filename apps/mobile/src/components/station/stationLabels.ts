import type { Busyness, StepFreeLevel } from '@alight/core';

export const BUSYNESS_LABELS: Record<Busyness, string> = {
  quiet: 'Quiet',
  busy: 'Busy',
  veryBusy: 'Very busy',
  unknown: 'Not known',
};

export const STEP_FREE_LABELS: Record<StepFreeLevel, string> = {
  full: 'Step-free',
  partial: 'Partly step-free',
  none: 'Not step-free',
};
