import { expect, test } from 'vitest';
import { readDecimal, splitPosition } from './position';

test.for(['1.3, -103.8', '1.3,-103.8', '(1.3, −103.8)', '1,3; -103,8', '1,3, -103,8', '1.3°\t-103.8°'])(
  '%s is a latitude and a longitude',
  (typed) => {
    expect(Object.values(splitPosition(typed)).map(readDecimal)).toEqual([1.3, -103.8]);
  },
);

test.for(['', '1,3', '1.3', '1.3,', '1.3, 103.8, 17', 'North Yard'])('"%s" is not a pair', (typed) => {
  expect(splitPosition(typed)).toBeNull();
});

test('blank text is no number, and zero is one', () => {
  expect([' ', '0', '1e3'].map(readDecimal)).toEqual([NaN, 0, NaN]);
});
