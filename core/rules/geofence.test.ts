import { expect, test } from 'vitest';
import { checkGeofence, metresBetween } from './geofence';

const site = { lat: 1.3, lng: 103.8, radiusM: 200 };

test.each([
  [1.3031476, 'You are 350 m from the site (limit 200 m)'],
  [1.3018022, 'You are 201 m from the site (limit 200 m)'],
  [1.3017986, undefined],
  [1.3004497, undefined],
])('at latitude %d the answer is %s', (lat, message) => {
  expect(checkGeofence({ lat, lng: 103.8, accuracyM: 20 }, site)?.message).toBe(message);
});

test('accuracy must be known, and 100 m or better', () => {
  expect(checkGeofence({ ...site, accuracyM: 100 }, site)).toBeNull();
  for (const accuracyM of [100.1, 2000, null, undefined]) {
    expect(checkGeofence({ ...site, accuracyM }, site).message).toContain('precise location');
  }
});

test('distance is measured the short way across the date line', () => {
  expect(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});
