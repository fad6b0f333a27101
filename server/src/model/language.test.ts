import { expect, test } from 'vitest';
import { selectLocale } from './language';

test('selects the locale if it is a variant of the language', () => {
  expect(selectLocale('de', 'de-CH')).toBe('de-CH');
});

test('selects the language if the locale only shares its first letters', () => {
  expect(selectLocale('fi', 'fil-PH')).toBe('fi');
});
