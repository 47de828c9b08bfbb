import { expect, test } from 'vitest';
import { placeAmong } from './spans';

test('spans share one line from the earliest start to the latest end, across midnight', () => {
  const clocked = { startAt: '2027-02-01T16:00:00+08:00', endAt: '2027-02-01T23:00:00+08:00' };
  const asked = { startAt: '2027-02-01T22:00:00+08:00', endAt: '2027-02-02T02:00:00+08:00' };
  expect(placeAmong([asked, clocked], clocked)).toEqual({ from: 0, length: 70 });
  expect(placeAmong([asked, clocked], asked)).toEqual({ from: 60, length: 40 });
});
