import { useOpenPlan } from '../../../components/useOpenPlan';
import { CURRENT_LOCATION, type Endpoint } from '../../../stores/journeyEndpoint';
import type { JourneyQuery } from '../../../stores/plannedJourney';
import { updatePlannerForm } from '../../../stores/plannerFormStore';

/** Stored coordinates that are named "Current location" may no longer be the phone's position. */
function refreshEndpoint(endpoint: Endpoint): Endpoint {
  return endpoint.name === CURRENT_LOCATION.name ? CURRENT_LOCATION : endpoint;
}

/** Returns a function that shows the Plan tab with the form filled from a stored query. */
export function usePlanAgain(): (query: JourneyQuery) => void {
  const openPlan = useOpenPlan();
  return ({ from, to, when, options }) => {
    openPlan({ from: refreshEndpoint(from), to: refreshEndpoint(to) });
    updatePlannerForm({ when, customOptions: options });
  };
}
