import { expect, test } from 'vitest';
import { instantAt } from './call';

test.for([
  ['2027-03-28T00:59:00.000Z', 'Europe/Berlin', '2027-03-28T01:59:00.000+01:00'],
  ['2027-03-28T00:59:59.999Z', 'Europe/Berlin', '2027-03-28T01:59:59.999+01:00'],
  ['2027-03-28T01:00:00.000Z', 'Europe/Berlin', '2027-03-28T03:00:00.000+02:00'],
  ['2027-03-28T01:00:05.070Z', 'Asia/Kathmandu', '2027-03-28T06:45:05.070+05:45'],
])('%s in %s is %s', ([utcInstant, timeZone, expected]) => {
  expect(instantAt(Date.parse(utcInstant), { timeZone })).toBe(expected);
});
