import { expect, test } from 'vitest';
import { roundToPrecision, SUM_DIGITS } from './rounding';

test('removes floating-point error', () => {
  expect(roundToPrecision(0.1 + 0.2)).toBe(0.3);
});

test('keeps every digit of an integer longer than significantDigits', () => {
  expect(roundToPrecision(27_360_935_123_456, SUM_DIGITS)).toBe(
    27_360_935_123_456,
  );
});
