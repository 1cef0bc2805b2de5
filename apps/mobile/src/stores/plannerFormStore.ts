import type { RequestTime, TravelOptions } from '@alight/core';
import { create } from 'zustand';

import type { Endpoint } from './journeyEndpoint';

interface PlannerForm {
  /** `null` stands for the current location once the phone provides it. */
  from: Endpoint | null;
  to: Endpoint | null;
  /** `null` is "Leave now". */
  when: RequestTime | null;
  /** `null` follows the user's default options. */
  customOptions: TravelOptions | null;
}

/** Not persisted: a cold start opens on an empty form with the default options. */
export const usePlannerFormStore = create<PlannerForm>(() => ({
  from: null,
  to: null,
  when: null,
  customOptions: null,
}));

export function updatePlannerForm(changes: Partial<PlannerForm>): void {
  usePlannerFormStore.setState(changes);
}

/**
 * Sets the given endpoints for a journey that leaves now. An omitted endpoint keeps its value,
 * unless that equals the given one.
 */
export function startPlan(endpoints: Partial<Pick<PlannerForm, 'from' | 'to'>>): void {
  const { from, to } = usePlannerFormStore.getState();
  updatePlannerForm({
    from: from?.id === endpoints.to?.id ? null : from,
    to: to?.id === endpoints.from?.id ? null : to,
    ...endpoints,
    when: null,
  });
}

/** Keeps the travel options, which describe the traveller and not the journey. */
export function clearPlannerForm(): void {
  updatePlannerForm({ from: null, to: null, when: null });
}

export function resetTravelOptions(): void {
  updatePlannerForm({ customOptions: null });
}
