import { z } from 'zod';

export const accessOptionSchema = z.enum([
  'stepFreePlatform',
  'stepFreeVehicle',
  'noStairs',
  'noEscalators',
]);
export type AccessOption = z.infer<typeof accessOptionSchema>;

export const MAX_PERSONAL_LIMIT_MM = 500;
const personalLimitSchema = z.int().min(0).max(MAX_PERSONAL_LIMIT_MM);

export const accessNeedsSchema = z.object({
  access: z.array(accessOptionSchema).max(accessOptionSchema.options.length).default([]),
  maxGapMm: personalLimitSchema.optional(),
  maxStepMm: personalLimitSchema.optional(),
  avoidStaffRamp: z.boolean().default(false),
});
export type AccessNeeds = z.infer<typeof accessNeedsSchema>;

/** The ways of changing level that a path through a station may use. */
export type PathProfile = 'unrestricted' | 'noStairs' | 'noEscalators' | 'stepFree';

export function isStepFreeRequired(access: readonly AccessOption[]): boolean {
  return access.includes('stepFreePlatform') || access.includes('stepFreeVehicle');
}

export function getPathProfile(access: readonly AccessOption[]): PathProfile {
  const avoidsStairs = access.includes('noStairs');
  const avoidsEscalators = access.includes('noEscalators');
  if (isStepFreeRequired(access) || (avoidsStairs && avoidsEscalators)) return 'stepFree';
  if (avoidsStairs) return 'noStairs';
  return avoidsEscalators ? 'noEscalators' : 'unrestricted';
}
