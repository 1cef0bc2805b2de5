import { z } from 'zod';

import { transitModeSchema, type TransitMode } from '../lines';
import { dateTimeSchema } from '../time';

export const MAX_ZONE = 9;

export function isBusOrTram(mode: TransitMode): boolean {
  return mode === 'bus' || mode === 'tram';
}

export function hasZonalFare(mode: TransitMode): boolean {
  return !isBusOrTram(mode) && mode !== 'cable-car';
}

export const travelcardZonesSchema = z.enum([
  '1-1',
  '1-2',
  '1-3',
  '1-4',
  '1-5',
  '1-6',
  '1-7',
  '1-8',
  '1-9',
]);
export type TravelcardZones = z.infer<typeof travelcardZonesSchema>;

export const travelcardDurationSchema = z.enum(['d7', 'monthly', 'annual']);
export type TravelcardDuration = z.infer<typeof travelcardDurationSchema>;

const tapLocationSchema = z.string().trim().min(1).max(100);

/** What the operator reports about one ride: everything that its fare depends on. */
export const tapDetailsSchema = z.object({
  mode: transitModeSchema,
  /** The last mode of a rail journey that changed mode. */
  exitMode: transitModeSchema.exclude(['bus', 'tram', 'cable-car']).nullable().default(null),
  /** The touch-in time, or the touch-out time if the touch-in is missing. */
  at: dateTimeSchema,
  exitAt: dateTimeSchema.nullable().default(null),
  /** A station or tram stop, or a route such as "Bus 38". Null if the touch-in is missing. */
  entry: tapLocationSchema.nullable(),
  /** Null on buses and trams, and if the touch-out is missing. */
  exit: tapLocationSchema.nullable().default(null),
  /** The zones travelled, in order: [2, 1] from Brixton to Green Park. Empty off the railway. */
  zones: z
    .array(z.int().min(1).max(MAX_ZONE))
    .max(2 * MAX_ZONE)
    .default([]),
});
export type TapDetails = z.infer<typeof tapDetailsSchema>;

/** Why a fare differs from the single fare. */
const fareNoteSchema = z.enum([
  'hopper',
  'dailyCap',
  'weeklyCap',
  'travelcard',
  'travelcardExtension',
  'incomplete',
]);
export type FareNote = z.infer<typeof fareNoteSchema>;

export const tapFareSchema = z.object({ farePence: z.int(), note: fareNoteSchema.nullable() });
export type TapFare = z.infer<typeof tapFareSchema>;
