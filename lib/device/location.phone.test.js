import * as Location from 'expo-location';
import { findPosition } from './location';

const fixAt = (latitude, longitude) => ({ coords: { latitude, longitude } });

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('takes a recent known position without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(25.6, 85.1));
  expect(await findPosition()).toEqual({ lat: 25.6, lon: 85.1 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 600_000 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('otherwise asks for a coarse fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(28.6, 77.2));
  expect(await findPosition()).toEqual({ lat: 28.6, lon: 77.2 });
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(Location.Accuracy.Low);
});

test('gives up after 15 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const found = findPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await found).toBe('timeout');
});

test('reads nothing without permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await findPosition()).toBe('denied');
  expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test('reports location that is switched off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await findPosition()).toBe('unavailable');
});
