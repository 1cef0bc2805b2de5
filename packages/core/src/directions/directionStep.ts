import { z } from 'zod';

import { latLonSchema } from '../geo';

const maneuverSchema = z.enum([
  'depart',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

const wayKindSchema = z.enum([
  'mainRoad',
  'street',
  'cycleTrack',
  'path',
  'steps',
  'footTunnel',
  /** A straight line between a location and the street network. */
  'unmapped',
]);
export type WayKind = z.infer<typeof wayKindSchema>;

/** One turn-by-turn step of a walking or cycling leg. */
export const directionStepSchema = z.object({
  /** In the user's words: "Turn left onto Strand". */
  instruction: z.string(),
  maneuver: maneuverSchema,
  streetName: z.string().nullable(),
  wayKind: wayKindSchema,
  /** The cycle must be pushed for this step. Always `false` on a walk. */
  isDismounted: z.boolean(),
  distanceMeters: z.number(),
  start: latLonSchema,
});
export type DirectionStep = z.infer<typeof directionStepSchema>;
