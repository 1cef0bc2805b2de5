import { z } from 'zod';

import { MODES, modeSchema, TRANSIT_MODES } from '../lines';
import { accessNeedsSchema } from '../stations';

const walkingPaceSchema = z.enum(['slow', 'average', 'fast']);
export type WalkingPace = z.infer<typeof walkingPaceSchema>;

export const WALKING_METERS_PER_SECOND: Record<WalkingPace, number> = {
  slow: 0.9,
  average: 1.25,
  fast: 1.6,
};

export const travelOptionsSchema = accessNeedsSchema.extend({
  /** `cycle` and `walking` offer whole journeys. Walks to and between stops are always allowed. */
  modes: z
    .array(modeSchema)
    .max(MODES.length)
    .default([...TRANSIT_MODES, 'walking']),
  walkingPace: walkingPaceSchema.default('average'),
});
export type TravelOptions = z.infer<typeof travelOptionsSchema>;

export const DEFAULT_TRAVEL_OPTIONS: TravelOptions = travelOptionsSchema.parse({});

function hasSameMembers(first: readonly string[], second: readonly string[]): boolean {
  return (
    first.every((item) => second.includes(item)) && second.every((item) => first.includes(item))
  );
}

/** The request's `isCustom`. The order of modes and access options is ignored. */
export function isCustomOptions(options: TravelOptions, defaults: TravelOptions): boolean {
  return (
    !hasSameMembers(options.modes, defaults.modes) ||
    !hasSameMembers(options.access, defaults.access) ||
    options.maxGapMm !== defaults.maxGapMm ||
    options.maxStepMm !== defaults.maxStepMm ||
    options.avoidStaffRamp !== defaults.avoidStaffRamp ||
    options.walkingPace !== defaults.walkingPace
  );
}
