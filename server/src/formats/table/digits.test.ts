import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertDigits } from './digits';

test('convertDigits equals Number for any decimal', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,12}(\.\d{1,12})?(e-?\d)?$/), text => {
      expect(convertDigits(text, '.')).toBe(Number(text));
    }),
    { numRuns: 2000 },
  );
});
