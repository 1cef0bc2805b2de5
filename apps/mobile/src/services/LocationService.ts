import type { Coordinates } from '@alight/core';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<LocationPermission>;
  /** Prompts unless the system already holds an answer. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off or no fix arrives. */
  getCoordinates(): Promise<Coordinates>;
}
