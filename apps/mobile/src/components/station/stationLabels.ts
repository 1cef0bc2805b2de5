import type { BoardingMethod, Busyness, Platform, StepFreeLevel } from '@alight/core';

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

export const BOARDING_LABELS: Record<BoardingMethod, string> = {
  level: 'Level',
  manualRamp: 'Ramp',
  staffAssist: 'Staff help',
};

/** At a station on the map, `stepFreeLevel` leaves out the National Rail platforms. */
export function getStepFreeLabel(stepFreeLevel: StepFreeLevel, platforms: Platform[]): string {
  const stepFreeCount = platforms.filter(({ isStepFree }) => isStepFree).length;
  if (stepFreeLevel === 'full' && stepFreeCount < platforms.length)
    return 'Step-free except National Rail';
  if (stepFreeLevel === 'none' && stepFreeCount > 0) return 'Step-free to National Rail only';
  return STEP_FREE_LABELS[stepFreeLevel];
}
