import type { AccessNeeds, RideLeg } from '@alight/core';

/** What a chosen search result is used for. */
export type SearchPurpose = 'map' | 'from' | 'to' | 'home' | 'work';

export type PlanRoutes = {
  Search: { purpose: SearchPurpose };
  TravelOptions: undefined;
  DefaultTravelOptions: undefined;
  /** Shows `lastOpenedJourney` of the saved journeys store. */
  JourneyDetail: undefined;
  LiftFallback: { ride: RideLeg; needs: AccessNeeds };
  Guidance: undefined;
  /** The parameters come from a URL, so the screen validates them. */
  PlanLink: Record<string, unknown> | undefined;
};

export const planLinks = { PlanLink: 'plan', Guidance: 'guidance' };
