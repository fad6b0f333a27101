import { expect, test } from 'vitest';
import { formatColumnHeader, isCurrency } from './columnUnits';

test('appends a unit that occurs in the name only as part of a word', () => {
  expect(formatColumnHeader({ name: 'Weight', unit: 'g' })).toBe('Weight (g)');
});

test.each([
  { name: 'Usage (kWh)', unit: 'kWh' },
  { name: 'amount_eur', unit: '€' },
  { name: 'Cena (zł)', unit: 'zł' },
  { name: 'Margin%', unit: '%' },
])('does not repeat $unit after $name', column => {
  expect(formatColumnHeader(column)).toBe(column.name);
});

test.each(['€', 'kr', 'zł', 'Kč', '円', 'NGN'])('%s is a currency', unit => {
  expect(isCurrency(unit)).toBe(true);
});
