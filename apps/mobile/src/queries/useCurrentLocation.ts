import { formatCoordinatesId, isInLondon, type Location } from '@alight/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { LocationService } from '../services/LocationService';
import { useServices } from '../services/Services';

const CURRENT_LOCATION_KEY = ['currentLocation'];
const STALE_TIME_MS = 30_000;

const FAILURE_MESSAGES = {
  undetermined: 'Allow location access to use your current location.',
  denied: "Location is off for Alight. You can allow it in your phone's settings.",
  outsideLondon: "You're outside London. Search for a station or place instead.",
  unavailable: "We couldn't find your location. Check that location is on, then try again.",
};

type FailureStatus = keyof typeof FAILURE_MESSAGES;

type LocationResult =
  { status: 'found'; location: Location } | { status: FailureStatus; message: string };

function createFailure(status: FailureStatus): LocationResult {
  return { status, message: FAILURE_MESSAGES[status] };
}

async function readLocation(
  service: LocationService,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationResult> {
  try {
    const permission = await (canPrompt ? service.requestPermission() : service.getPermission());
    if (permission !== 'granted') return createFailure(permission);
    const coordinates = await service.getCoordinates();
    if (!isInLondon(coordinates)) return createFailure('outsideLondon');
    const id = formatCoordinatesId(coordinates);
    return {
      status: 'found',
      location: {
        ...coordinates,
        id,
        name: 'Current location',
        type: 'coordinates',
        description: '',
      },
    };
  } catch {
    // Disabled services, a timeout and a missing provider all have the same remedy.
    return createFailure('unavailable');
  }
}

/** Only `requestLocation` can prompt for permission. */
export function useCurrentLocation() {
  const { location: service } = useServices();
  const queryClient = useQueryClient();
  const { data: result, isLoading } = useQuery({
    queryKey: CURRENT_LOCATION_KEY,
    queryFn: () => readLocation(service, { canPrompt: false }),
    networkMode: 'always',
    staleTime: STALE_TIME_MS,
    // The permission can change in the system's settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  });
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => readLocation(service, { canPrompt: true }),
    onSuccess: (requestedResult) => queryClient.setQueryData(CURRENT_LOCATION_KEY, requestedResult),
  });

  return {
    result,
    location: result?.status === 'found' ? result.location : undefined,
    isAvailable: result?.status !== 'denied',
    isLocating: isLoading || isPending,
    requestLocation: () => mutateAsync(),
  };
}
