import { expect, it } from 'vitest';
import { convertNumericColumn } from './numericColumns';

it.each([
  [['£1,350', null, '£950'], 'en', 'Value (£)', [1350, null, 950]],
  [['45 km', '110 kilometres'], 'en', 'Value (km)', [45, 110]],
  [['545,000', '12'], 'en', 'Value', [545_000, 12]],
  [['1.350 €', '9,5 €'], 'de', 'Value (€)', [1350, 9.5]],
])(
  'converts %j (%s) to numbers',
  (cells, language, expectedHeader, expectedCells) => {
    expect(convertNumericColumn({ header: 'Value', cells }, language)).toEqual({
      header: expectedHeader,
      cells: expectedCells,
    });
  },
);

it.each([
  ['£10', '$12'],
  ['up to 45 km', '60 km'],
  ['10–20 km', '60 km'],
  ['£10 monthly', '£90'],
  ['1998', '2004'],
  ['4K', '8K'],
  ['3.10', '3.9'],
])('keeps "%s" and "%s" as text', (...cells) => {
  const column = { header: 'Value', cells };
  expect(convertNumericColumn(column, 'en')).toEqual(column);
});
