import { z } from 'zod';

export const TRANSIT_MODES = [
  'tube',
  'overground',
  'elizabeth-line',
  'dlr',
  'tram',
  'national-rail',
  'cable-car',
  'bus',
] as const;
export const transitModeSchema = z.enum(TRANSIT_MODES);
export type TransitMode = z.infer<typeof transitModeSchema>;

export const MODES = [...TRANSIT_MODES, 'cycle', 'walking'] as const;
export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

export const MODE_NAMES: Record<Mode, string> = {
  tube: 'Tube',
  overground: 'Overground',
  'elizabeth-line': 'Elizabeth line',
  dlr: 'DLR',
  tram: 'Tram',
  'national-rail': 'National Rail',
  'cable-car': 'Cable car',
  bus: 'Bus',
  cycle: 'Cycle',
  walking: 'Walk',
};
