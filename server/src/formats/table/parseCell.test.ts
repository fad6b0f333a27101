import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCell } from './parseCell';
import { DAY_MS } from './parseDate';

const amounts = fc.integer({ min: -1e9, max: 1e9 }).map(cents => cents / 100);
const timestamps = fc
  .integer({ min: -20_000, max: 40_000 })
  .map(days => days * DAY_MS);

test.each([
  ['en-US', {}, 'primary'],
  [
    'en-US',
    { style: 'currency', currency: 'USD', currencySign: 'accounting' },
    'primary',
  ],
  ['en-IN', { style: 'currency', currency: 'INR' }, 'primary'],
  ['de-CH', { style: 'currency', currency: 'CHF' }, 'primary'],
  ['de-DE', { style: 'currency', currency: 'EUR' }, 'alternate'],
  ['pt-BR', { style: 'currency', currency: 'BRL' }, 'alternate'],
  ['sv-SE', { style: 'currency', currency: 'SEK' }, 'alternate'],
  ['fr-FR', {}, 'alternate'],
])(
  'parses any amount formatted for %s with %j',
  (locale, options, notation) => {
    const formatter = new Intl.NumberFormat(locale, options);
    fc.assert(
      fc.property(amounts, amount => {
        const text = formatter.format(amount).replace(/\s/g, ' ');
        expect(parseCell(text)?.[notation]).toBe(amount);
      }),
    );
  },
);

test.each([
  ['12.5%', 12.5],
  ['500-', -500],
  ['1.5E+3', 1500],
  ['.5', 0.5],
  ['１２３', 123],
  ['12 kg', 12],
  ['45.-', 45],
  ['$1.2k', 1200],
  ['\\1,200', 1200],
  ['Ł12.50', 12.5],
  ['▲400', -400],
  ['450 руб.', 450],
])('parses %s as the number %d', (text, expected) => {
  expect(parseCell(text)).toMatchObject({ kind: 'number', primary: expected });
});

test.each([
  '007',
  '12345678901234567',
  '+441632960961',
  '1,2,3',
  '10.0.0.1',
  '10-20',
  'A12',
  '12A',
  '412³',
  '(500',
  '1e999',
  '2023-02-29',
  '13/13/2024',
  'Room 2024',
])('leaves %s as text', text => {
  expect(parseCell(text)).toBeUndefined();
});

test.each([
  ['en-GB', undefined, 'primary'],
  ['en-US', undefined, 'alternate'],
  ['de-DE', undefined, 'primary'],
  ['ja-JP', undefined, 'primary'],
  ['en-US', 'full', 'primary'],
  ['en-GB', 'medium', 'primary'],
  ['de-DE', 'long', 'primary'],
  ['fr-FR', 'medium', 'primary'],
  ['es-ES', 'long', 'primary'],
  ['ja-JP', 'long', 'primary'],
])(
  'parses any date formatted for %s in style %s',
  (locale, dateStyle, notation) => {
    const formatter = new Intl.DateTimeFormat(locale, {
      dateStyle,
      timeZone: 'UTC',
    });
    fc.assert(
      fc.property(timestamps, timestamp => {
        expect(parseCell(formatter.format(timestamp))?.[notation]).toBe(
          timestamp,
        );
      }),
    );
  },
);

test.each([
  ['March 2024', '2024-03-01'],
  ['Mar-24', '2024-03-01'],
  ['2024-03', '2024-03-01'],
  ['Q3 2024', '2024-07-01'],
  ['15-Jan-99', '1999-01-15'],
  ['2024-03-05 12:30 AM', '2024-03-05T00:30Z'],
  ['2024-03-05T10:00:00+02:00', '2024-03-05T10:00Z'],
])('parses %s as the date %s', (text, expected) => {
  expect(parseCell(text)).toMatchObject({
    kind: 'date',
    primary: Date.parse(expected),
  });
});
