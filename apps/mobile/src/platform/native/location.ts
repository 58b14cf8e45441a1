import * as ExpoLocation from 'expo-location';
import type { Location } from '../location';
import { createExpoPermission } from './permission';

const FIX_TIMEOUT_MS = 10_000;
const MAX_CACHED_FIX_AGE_MS = 60_000;
const MAX_CACHED_FIX_RADIUS_M = 100;

/** expo-location has no timeout, and a basement may never yield a fix. */
function requestFix(): Promise<ExpoLocation.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function getFix(): Promise<ExpoLocation.LocationObject | null> {
  const cachedFix = await ExpoLocation.getLastKnownPositionAsync({
    maxAge: MAX_CACHED_FIX_AGE_MS,
    requiredAccuracy: MAX_CACHED_FIX_RADIUS_M,
  });
  return cachedFix ?? requestFix();
}

export function createNativeLocation(): Location {
  return {
    permission: createExpoPermission({
      get: ExpoLocation.getForegroundPermissionsAsync,
      request: ExpoLocation.requestForegroundPermissionsAsync,
    }),

    async getPosition() {
      // The library rejects when the permission is missing or location services are off.
      const fix = await getFix().catch(() => null);
      if (fix === null) return null;
      const { latitude, longitude, accuracy } = fix.coords;
      return { lat: latitude, lng: longitude, accuracyM: accuracy };
    },
  };
}
