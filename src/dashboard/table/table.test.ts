import '../../../test/app/britishLocale';
import type { Cell } from '@binnacle/protocol';
import fc from 'fast-check';
import Papa from 'papaparse';
import { columnsOf, rowTexts } from './columns';
import { createCsvFile } from './csv';
import { createRowFilter } from './filtering';
import { sortRows } from './sorting';

const tableOf = (cells: Cell[], name = 'A') => ({
  title: 'Costs: 2026/27',
  columns: [name],
  rows: cells.map(cell => [cell]),
});

function sortCells(cells: Cell[], direction = 'ascending') {
  const columns = columnsOf(tableOf(cells));
  const rows = sortRows(columns, { column: 0, direction });
  return cells.map((_, position) => cells[rows.getItem(position)]);
}

test.each([
  [[-3, 9, 10.5, 100, 'n/a', null]],
  [['2025', '2026-02-14', '2026-11', '2026-11-03T09:00', '']],
  [['apple', 'Élan', 'Shelf 2', 'shelf 10', 'Zinc', ' ']],
  [[false, true, null]],
])('sorts into %j', cells => {
  expect(sortCells([...cells].reverse())).toEqual(cells);
});

test('either way, sorting keeps every row and puts blanks last', () => {
  const cells = fc.array(
    fc.option(fc.oneof(fc.integer(), fc.lorem(), fc.boolean())),
  );
  fc.assert(
    fc.property(
      cells,
      fc.constantFrom('ascending', 'descending'),
      (given, direction) => {
        const result = sortCells(given, direction);
        const filled = given.filter(cell => cell !== null);
        expect(result).toHaveLength(given.length);
        expect(result.slice(0, filled.length).sort()).toEqual(filled.sort());
      },
    ),
  );
});

test.each([
  ['ascending', [1, 3, 0, 2]],
  ['descending', [0, 2, 1, 3]],
])('equal cells keep their original order when %s', (direction, expected) => {
  const columns = columnsOf(tableOf(['b', 'a', 'b', 'a']));
  expect(sortRows(columns, { column: 0, direction }).toArray()).toEqual(
    expected,
  );
});

test.each([
  ['Year', [2027, 1999], ['2027', '1999']],
  ['Sales', [2027, 1999.5], ['2,027.0', '1,999.5']],
  ['Size', [1e12, 1e-6], ['1,000,000,000,000', '0.000001']],
  ['Code', ['0042', '0007'], ['0042', '0007']],
  ['Season', ['2011-12', '2012-13'], ['2011-12', '2012-13']],
])('shows the column %s', (name, cells, texts) => {
  const columns = columnsOf(tableOf(cells, name));
  expect(cells.flatMap((_, row) => rowTexts(columns, row))).toEqual(texts);
});

test.each([
  ['cafe', [0]],
  ['1,200', [0]],
  ['1200 CAFÉ', [0]],
  ['feb', [1]],
  ['tea 1200', []],
  [' ', [0, 1]],
])('filters by %j', (query, rows) => {
  const columns = columnsOf({
    title: '',
    columns: ['Item', 'Cost', 'Day'],
    rows: [
      ['Café', 1200, '2027-01-07'],
      ['Tea', null, '2027-02-01'],
    ],
  });
  const filterRows = createRowFilter(columns);
  expect(filterRows(sortRows(columns), query).toArray()).toEqual(rows);
});

test('exports text and unrounded numbers as they are', () => {
  const cells = ['say "hi", twice\nor more', -0.123456789, '007'];
  const { name, text } = createCsvFile(tableOf(cells), [0, 1, 2]);
  expect(name).toBe('Costs 2026 27.csv');
  expect(Papa.parse(text.trim(), { delimiter: ',' }).data.flat()).toEqual([
    'A',
    ...cells.map(String),
  ]);
});

test('no exported cell is a formula, whichever separator reads the file', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@;,"\t\r\n a') });
  fc.assert(
    fc.property(
      text,
      text,
      fc.constantFrom(',', ';', '\t'),
      (a, b, delimiter) => {
        const file = createCsvFile(
          { title: '', columns: [a, b], rows: [[b, a]] },
          [0],
        );
        const cells = Papa.parse(file.text, {
          delimiter,
          newline: '\r\n',
        }).data.flat();
        expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      },
    ),
    { numRuns: 500 },
  );
});
