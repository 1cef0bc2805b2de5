import type { Coordinates } from '@alight/core';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<LocationPermission>;
  /** Prompts unless the permission is already determined. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off or the position request times out. */
  getCoordinates(): Promise<Coordinates>;
}
