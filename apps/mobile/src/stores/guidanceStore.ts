import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { plannedJourneySchema, type PlannedJourney } from './plannedJourney';

const guidanceSchema = z.object({
  planned: plannedJourneySchema,
  /** Added to every planned time. Positive when the traveller is behind the plan. */
  delayMs: z.number(),
  /** The step that the user last chose. The clock can advance past it, but never moves back. */
  selectedStepIndex: z.int().min(0),
  /** The clock does not advance the step. */
  isPaused: z.boolean(),
});
export type Guidance = z.infer<typeof guidanceSchema>;

export const useGuidanceStore = createPersistedStore({
  name: 'guidance',
  version: 1,
  schema: z.object({
    guidance: guidanceSchema.nullable(),
    /** Whether the "get off soon" alerts could be scheduled. */
    alertState: z.enum(['none', 'scheduled', 'denied', 'failed']),
  }),
  initialState: { guidance: null, alertState: 'none' },
});

export function useIsJourneyGuided({ journey }: PlannedJourney): boolean {
  const guidedJourney = useGuidanceStore((state) => state.guidance?.planned.journey);
  return guidedJourney?.id === journey.id && guidedJourney.departAt === journey.departAt;
}
