import { utils } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { createWorkbook, parseTable } from '../../../../test/formatFixtures';

function parseSheet(rows: unknown[][], options = {}) {
  return parseTable(
    createWorkbook({ Data: [['Item', 'Field'], ...rows] }, options),
    'book.xlsx',
  );
}

test.each(['xlsx', 'xls', 'ods'])(
  'finds the data on the second sheet of an %s file',
  async bookType => {
    const bytes = createWorkbook(
      {
        Cover: [['Report']],
        Data: [
          ['Item', 'Count'],
          ['Rope', 3],
        ],
      },
      { bookType },
    );
    expect(await parseTable(bytes, `book.${bookType}`)).toMatchObject({
      name: 'Data',
      rows: [['Rope', 3]],
    });
  },
);

test.each([
  [{ v: 0.07, z: '0%' }, 7],
  [{ v: 42, z: '00000' }, '00042'],
  [{ v: 1.239, z: '0.00' }, 1.239],
  [{ v: 45306.5, z: 'yyyy-mm-dd hh:mm' }, '2024-01-15 12:00:00'],
  [{ v: 0.75, z: 'h:mm' }, '18:00:00'],
  [{ v: 1.5625, z: '[h]:mm' }, 37.5],
  [{ v: 6, f: '2*3' }, 6],
])('converts the cell %j to %j', async (cell, expected) => {
  expect((await parseSheet([['Rope', { t: 'n', ...cell }]])).rows).toEqual([
    ['Rope', expected],
  ]);
});

test('excludes a row that sums its own column, whatever its label', async () => {
  const { rowCount } = await parseSheet([
    ['Rope', 1],
    ['Lamp', 2],
    ['Outgoings', { t: 'n', v: 3, f: 'SUM(B2:B3)' }],
  ]);
  expect(rowCount).toBe(2);
});

test('applies the 1904 date system', async () => {
  const { rows } = await parseSheet(
    [['Rope', { t: 'n', v: 43844, z: 'yyyy-mm-dd' }]],
    { date1904: true },
  );
  expect(rows).toEqual([['Rope', '2024-01-15']]);
});

test('repeats a merged label, but not a merged number', async () => {
  const merges = ['A2:A4', 'B2:B3'].map(range => utils.decode_range(range));
  const { rows } = await parseSheet([['Rope', 5], [], [null, 7]], { merges });
  expect(rows).toEqual([
    ['Rope', 5],
    ['Rope', null],
    ['Rope', 7],
  ]);
});

test.each([
  'Item\tCount\nRope\t3',
  '<table><tr><td>Item</td><td>Count</td></tr><tr><td>Rope</td><td>3</td></tr></table>',
])('reads the export %j named .xls', async content => {
  expect((await parseTable(content, 'export.xls')).rows).toEqual([['Rope', 3]]);
});
