import type { Coordinates } from '@alight/core';

import type {
  LocationPermission,
  LocationService,
} from '../../apps/mobile/src/services/LocationService';

interface FakeLocationOptions {
  permission?: LocationPermission;
  /** The user's answer to the permission prompt. */
  answer?: LocationPermission;
  /** `null` makes `getCoordinates` reject. */
  coordinates?: Coordinates | null;
}

const LEICESTER_SQUARE = { lat: 51.5104, lon: -0.1301 };

export class FakeLocationService implements LocationService {
  permission: LocationPermission;
  answer: LocationPermission;
  coordinates: Coordinates | null;
  promptCount = 0;

  constructor({
    permission = 'undetermined',
    answer = 'granted',
    coordinates = LEICESTER_SQUARE,
  }: FakeLocationOptions = {}) {
    this.permission = permission;
    this.answer = answer;
    this.coordinates = coordinates;
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.answer;
    }
    return this.permission;
  }

  async getCoordinates(): Promise<Coordinates> {
    if (!this.coordinates) throw new Error('coordinates is null');
    return this.coordinates;
  }
}
