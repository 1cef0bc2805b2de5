import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const appearanceStateSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** Multiplies the system's font scale. */
  textScale: z.number().min(1).max(2),
});

type AppearanceState = z.infer<typeof appearanceStateSchema>;

export const useAppearanceStore = createPersistedStore<AppearanceState>({
  name: 'appearance',
  version: 1,
  schema: appearanceStateSchema,
  initialState: { appearance: 'system', textScale: 1 },
});

export function setAppearance(appearance: AppearanceState['appearance']): void {
  useAppearanceStore.setState({ appearance });
}

export function setTextScale(textScale: number): void {
  useAppearanceStore.setState({ textScale });
}
