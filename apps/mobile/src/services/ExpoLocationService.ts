import type { Coordinates } from '@alight/core';
import * as ExpoLocation from 'expo-location';

import type { LocationPermission, LocationService } from './LocationService';

const MAX_FIX_AGE_MS = 30_000;
const REQUIRED_ACCURACY_METERS = 100;
const FIX_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout option, and underground it may never settle. */
function requestPosition(): Promise<ExpoLocation.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within FIX_TIMEOUT_MS (${FIX_TIMEOUT_MS})`)),
      FIX_TIMEOUT_MS,
    );
    ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.High,
      // The position is also read on each return to the foreground, which must not open a dialog.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export class ExpoLocationService implements LocationService {
  private isDeniedByUser = false;

  async getPermission(): Promise<LocationPermission> {
    const { status, canAskAgain } = await ExpoLocation.getForegroundPermissionsAsync();
    // Android also reports `denied` once an "Only this time" grant has expired.
    return status === 'denied' && canAskAgain && !this.isDeniedByUser ? 'undetermined' : status;
  }

  async requestPermission(): Promise<LocationPermission> {
    const { status } = await ExpoLocation.requestForegroundPermissionsAsync();
    this.isDeniedByUser = status === 'denied';
    return status;
  }

  async getCoordinates(): Promise<Coordinates> {
    const recentPosition = await ExpoLocation.getLastKnownPositionAsync({
      maxAge: MAX_FIX_AGE_MS,
      requiredAccuracy: REQUIRED_ACCURACY_METERS,
    });
    const { coords } = recentPosition ?? (await requestPosition());
    return { lat: coords.latitude, lon: coords.longitude };
  }
}
