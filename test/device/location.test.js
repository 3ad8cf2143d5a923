import * as Location from 'expo-location';
import { createLocationService } from '../../src/services/device/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = createLocationService();

afterEach(() => jest.useRealTimers());

test.each(['granted', 'denied', 'undetermined'])('reports the permission status %s', async (status) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
  expect(await location.getPermissionStatus()).toBe(status);
});

test('returns the coordinates of a fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45.78, longitude: -108.5 } });
  expect(await location.getCoordinates()).toEqual({ lat: 45.78, lon: -108.5 });
});

test('returns null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.getCoordinates()).toBeNull();
});

test('returns null when no fix arrives in 20 seconds', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const coordinates = location.getCoordinates();
  jest.advanceTimersByTime(20_000);
  expect(await coordinates).toBeNull();
});
