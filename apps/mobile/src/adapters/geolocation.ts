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

async function getPosition(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<PositionResult> {
  try {
    const { granted } = await getPermission();
    // iOS reports a denied permission while location services are off, so this check comes first.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
    return granted ? await waitForFix() : { status: 'denied' };
  } catch {
    // iOS rejects the permission request when its location manager fails.
    return { status: 'unavailable' };
  }
}

export const nativeGeolocation: Geolocation = {
  requestPosition: () => getPosition(Location.requestForegroundPermissionsAsync),
  getPositionIfPermitted: () => getPosition(Location.getForegroundPermissionsAsync),
};
