import { getEpochMs, MS_PER_HOUR, type LegDisruption, type RideLeg } from '@alight/core';

import type { Guidance } from '../../../stores/guidanceStore';
import { hasAlightingLiftOutage, listBlockingDisruptions } from '../journey/disruptions';
import { listGuidanceSteps, type GuidanceStep } from './guidanceSteps';

const EXPIRY_AFTER_ARRIVAL_MS = 2 * MS_PER_HOUR;

export function getStepIndex(
  { planned, delayMs, selectedStepIndex, isPaused }: Guidance,
  nowMs: number,
): number {
  if (isPaused) return selectedStepIndex;
  const startedSteps = listGuidanceSteps(planned.journey).filter(
    (step) => step.startMs + delayMs <= nowMs,
  );
  return Math.max(selectedStepIndex, startedSteps.length - 1);
}

/**
 * Moving on to a ride means that the vehicle is leaving now, early or late. Reaching any other
 * step early does not make the next vehicle leave early.
 */
export function selectNextStep(guidance: Guidance, stepIndex: number, nowMs: number): Guidance {
  const nextStep = listGuidanceSteps(guidance.planned.journey)[stepIndex + 1];
  if (!nextStep) return guidance;
  const measuredDelayMs = nowMs - nextStep.startMs;
  const delayMs =
    nextStep.kind === 'ride' ? measuredDelayMs : Math.max(guidance.delayMs, measuredDelayMs);
  return { ...guidance, delayMs, selectedStepIndex: stepIndex + 1, isPaused: false };
}

/** Pauses, because the clock would otherwise return to the later step at once. */
export function selectPreviousStep(guidance: Guidance, stepIndex: number): Guidance {
  return { ...guidance, selectedStepIndex: Math.max(0, stepIndex - 1), isPaused: true };
}

export function getArrivalMs({ planned, delayMs }: Guidance): number {
  return getEpochMs(planned.journey.arriveAt) + delayMs;
}

/** True for guidance that the user never ended and can no longer need. */
export function isGuidanceExpired(guidance: Guidance, nowMs: number): boolean {
  return nowMs > getArrivalMs(guidance) + EXPIRY_AFTER_ARRIVAL_MS;
}

/** Once the traveller is on board, a fault at the boarding station no longer matters. */
export function listBlockingDisruptionsAhead(remainingSteps: GuidanceStep[]): LegDisruption[] {
  const disruptions = remainingSteps
    .filter(({ kind }) => kind !== 'arrival')
    .flatMap(({ kind, leg }) =>
      listBlockingDisruptions([leg]).filter(
        ({ stationId }) => kind === 'board' || stationId !== leg.fromId,
      ),
    );
  return [...new Set(disruptions)];
}

/**
 * The first remaining ride that ends at a broken lift and has a fallback for it. `undefined` until
 * the traveller has boarded, because a new plan from the origin is better until then.
 */
export function findRideWithBrokenLift(
  steps: GuidanceStep[],
  stepIndex: number,
): RideLeg | undefined {
  const hasBoarded = steps.slice(0, stepIndex + 1).some(({ kind }) => kind === 'ride');
  if (!hasBoarded) return undefined;
  return steps
    .slice(stepIndex)
    .flatMap(({ kind, leg }) => (kind === 'stationPath' && leg.liftFallbacks.length > 0 ? leg : []))
    .find(hasAlightingLiftOutage);
}

/** How far the traveller is behind the plan. It keeps growing while guidance is paused. */
export function getOverrunMs(
  { planned, delayMs, selectedStepIndex, isPaused }: Guidance,
  nowMs: number,
): number {
  const pausedStep = isPaused ? listGuidanceSteps(planned.journey)[selectedStepIndex] : undefined;
  return Math.max(0, delayMs, pausedStep ? nowMs - pausedStep.startMs : 0);
}
