import { expect, test } from 'vitest';
import { truncateText } from './truncateText';

test('keeps text of exactly maxLength characters', () => {
  expect(truncateText('abcd', 4)).toBe('abcd');
});

test('counts the ellipsis towards maxLength', () => {
  expect(truncateText('abcde', 4)).toBe('abc…');
});

test('does not split a surrogate pair', () => {
  expect(truncateText('a😀😀😀', 3)).toBe('a😀…');
});
