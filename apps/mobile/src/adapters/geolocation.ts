import * as Location from 'expo-location';
import type { Geolocation, PositionResult } from '../services/geolocation';

const FIX_TIMEOUT_MS = 10_000;

/** expo-location has no timeout: indoors, its promise can stay pending. */
function waitForFix(): Promise<PositionResult> {
  return new Promise((resolve) => {
    const reportUnavailable = (): void => resolve({ status: 'unavailable' });
    const timeoutId = setTimeout(reportUnavailable, FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(({ coords }) => {
        resolve({ status: 'found', location: { lat: coords.latitude, lon: coords.longitude } });
      })
      .catch(reportUnavailable)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function getPosition({
  granted,
}: Location.LocationPermissionResponse): Promise<PositionResult> {
  // iOS reports a denied permission while location services are off, so this check comes first.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
  return granted ? waitForFix() : { status: 'denied' };
}

export const nativeGeolocation: Geolocation = {
  requestPosition: async () => getPosition(await Location.requestForegroundPermissionsAsync()),
  getPositionIfPermitted: async () => getPosition(await Location.getForegroundPermissionsAsync()),
};
