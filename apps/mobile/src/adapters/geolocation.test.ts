import * as Location from 'expo-location';
import { nativeGeolocation } from './geolocation';

jest.mock('expo-location');
jest.useFakeTimers();

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
});

it('maps a fix to a location', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 51.5, longitude: -0.12 },
  });

  expect(await nativeGeolocation.requestPosition()).toEqual({
    status: 'found',
    location: { lat: 51.5, lon: -0.12 },
  });
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeGeolocation.requestPosition()).toEqual({ status: 'denied' });
});

it('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeGeolocation.requestPosition()).toEqual({ status: 'disabled' });
});

it('reports a provider error as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await nativeGeolocation.requestPosition()).toEqual({ status: 'unavailable' });
});

it('reports a failed permission request as unavailable', async () => {
  Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('kCLErrorDomain error 0'));

  expect(await nativeGeolocation.requestPosition()).toEqual({ status: 'unavailable' });
});

it('times out after 10 s without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeGeolocation.requestPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('shows no prompt for a refresh', async () => {
  await nativeGeolocation.getPositionIfPermitted();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
