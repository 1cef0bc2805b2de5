import { z } from 'zod';

import type { AccessNeeds } from './accessNeeds';

export const LEVEL_GAP_MM = 85;
export const LEVEL_STEP_MM = 50;

const boardingMethodSchema = z.enum(['level', 'manualRamp', 'staffAssist']);
export type BoardingMethod = z.infer<typeof boardingMethodSchema>;

/** How to cross between one platform and one line's trains. */
export const boardingAccessSchema = z.object({
  /** The largest along the platform, or at its level access point. `null` is not measured. */
  gapMm: z.int().nullable(),
  stepMm: z.int().nullable(),
  boarding: z.array(boardingMethodSchema),
  /** The doors that stop at the level access point. */
  levelAccessLocation: z.string().nullable(),
  notes: z.array(z.string()),
});
export type BoardingAccess = z.infer<typeof boardingAccessSchema>;

interface BoardingFacts {
  gapMm: number | null;
  stepMm: number | null;
  hasLevelAccessPoint: boolean;
  hasManualRamp: boolean;
  hasStaffHelp: boolean;
}

export function listBoardingMethods(facts: BoardingFacts): BoardingMethod[] {
  const { gapMm, stepMm } = facts;
  const isMeasuredLevel =
    gapMm !== null && gapMm <= LEVEL_GAP_MM && stepMm !== null && stepMm <= LEVEL_STEP_MM;
  const methods: BoardingMethod[] = [];
  if (facts.hasLevelAccessPoint || isMeasuredLevel) methods.push('level');
  if (facts.hasManualRamp) methods.push('manualRamp');
  if (facts.hasStaffHelp) methods.push('staffAssist');
  return methods;
}

/**
 * Applies to alighting too. Buses and trams always qualify, so callers do not ask about them.
 * A personal limit narrows `stepFreeVehicle`; it never relaxes it.
 */
export function canBoard({ gapMm, stepMm, boarding }: BoardingAccess, needs: AccessNeeds): boolean {
  const hasUsableRamp = boarding.includes('manualRamp') && !needs.avoidStaffRamp;
  const isStepFree = boarding.includes('level') || hasUsableRamp;
  if (needs.access.includes('stepFreeVehicle') && !isStepFree) return false;

  const isWithinLimit = (measuredMm: number | null, limitMm: number | undefined) =>
    limitMm === undefined || (measuredMm === null ? isStepFree : measuredMm <= limitMm);
  return isWithinLimit(gapMm, needs.maxGapMm) && isWithinLimit(stepMm, needs.maxStepMm);
}

export function canBoardWithoutRamp(platform: BoardingAccess, needs: AccessNeeds): boolean {
  return canBoard(platform, { ...needs, avoidStaffRamp: true });
}
