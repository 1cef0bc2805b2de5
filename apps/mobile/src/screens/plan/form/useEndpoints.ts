import { useCurrentLocation } from '../../../queries/useCurrentLocation';
import {
  CURRENT_LOCATION,
  isCurrentLocation,
  type Endpoint,
} from '../../../stores/journeyEndpoint';
import { updatePlannerForm, usePlannerFormStore } from '../../../stores/plannerFormStore';

/** The form's endpoints, with the current location resolved to coordinates, or `null` if unknown. */
export function useEndpoints() {
  const chosenFrom = usePlannerFormStore((state) => state.from);
  const to = usePlannerFormStore((state) => state.to);
  const { location } = useCurrentLocation();
  const from = chosenFrom ?? (location && !isCurrentLocation(to) ? CURRENT_LOCATION : null);

  function resolveEndpoint(endpoint: Endpoint | null): Endpoint | null {
    if (!isCurrentLocation(endpoint)) return endpoint;
    return location ? { id: location.id, name: location.name } : null;
  }

  return {
    from: resolveEndpoint(from),
    to: resolveEndpoint(to),
    isEmpty: chosenFrom === null && to === null,
    swapEndpoints: () => updatePlannerForm({ from: to, to: from }),
  };
}
