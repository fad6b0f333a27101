import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractExcerpt } from './excerpt';

test('contains the quote at any offset', () => {
  const quote = 'The deposit is £400.';
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.constantFrom('word ', '字'),
      (count, filler) => {
        const parts = [
          { text: filler.repeat(count) + quote + filler.repeat(3000) },
        ];
        expect(extractExcerpt(parts, { quote }).text).toContain(quote);
      },
    ),
  );
});

test('is limited to the requested page', () => {
  const parts = [
    { text: 'First', page: 1 },
    { text: 'Second', page: 2 },
  ];
  expect(extractExcerpt(parts, { page: 2 }).text).toBe('Second');
});
