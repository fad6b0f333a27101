import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import {
  parseFile,
  parseTable,
  queryRows,
} from '../../../../test/formatFixtures';

const CLEAN_ROWS = [
  ['Rope', 10],
  ['Lamp', 25],
];

describe('layout', () => {
  test('any combination of title, blank rows, total and notes gives the clean table', async () => {
    const records = fc.array(
      fc.tuple(
        fc.constantFrom('Rope', 'Lamp, brass', 'Chart; "old"'),
        fc.integer({ min: 1, max: 999 }),
        fc.integer(),
      ),
      { minLength: 2, maxLength: 20 },
    );
    const layouts = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      preamble: fc.subarray([
        ['Stock report'],
        ['Exported:', '2024-03-01'],
        [''],
      ]),
      footer: fc.subarray([[''], ['Source: the warehouse'], ['', '', '']]),
      gap: fc.subarray([['']]),
      hasTotal: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        records,
        layouts,
        async (rows, { preamble, footer, gap, hasTotal, ...dialect }) => {
          const sums = [1, 2].map(index =>
            rows.reduce((sum, row) => sum + row[index], 0),
          );
          const names = ['Item', 'Count', 'Value'];
          const total = hasTotal ? [['Total', ...sums]] : [];
          const csv = Papa.unparse(
            [
              ...preamble,
              names,
              rows[0],
              ...gap,
              ...rows.slice(1),
              ...total,
              ...footer,
            ],
            dialect,
          );
          expect(await parseTable(csv)).toMatchObject({ names, rows });
        },
      ),
      { numRuns: 30 },
    );
  });

  test.each([
    ['a total above the data', 'Total,35\nRope,10\nLamp,25', 'Total, 35'],
    ['an unlabelled total', 'Rope,10\nLamp,25\n,35', '“35”'],
    ['an outdated total', 'Rope,10\nLamp,25\nTotal,30', 'Total, 30'],
    ['subtotals', 'Rope,10\nSubtotal,10\nLamp,25\nSubtotal,25', 'Subtotal, 25'],
    ['an average', 'Rope,10\nLamp,25\nAverage,17.5', 'Average'],
    ['a repeated header', 'Rope,10\nItem,Value\nLamp,25', 'Item, Value'],
    [
      'a closing remark',
      'Rope,10\nLamp,25\nFigures are provisional',
      'provisional',
    ],
  ])('excludes and reports %s', async (_, body, expectedNote) => {
    expect(await parseTable(`Item,Value\n${body}`)).toMatchObject({
      rows: CLEAN_ROWS,
      notes: [expect.stringContaining(expectedNote)],
    });
  });

  test.each([
    ['a company named Total', 'Shell,300\nTotal,200\nBP,250'],
    ['a name that starts with Total', 'Shell,300\nBP,250\nTotal Wine,200'],
    ['a last row without a number', 'Shell,300\nBP,250\nEni,'],
    [
      'a first row with a word for its number',
      'Eni,pending\nShell,300\nBP,250',
    ],
  ])('keeps %s', async (_, body) => {
    expect((await parseTable(`Company,Revenue\n${body}`)).rowCount).toBe(3);
  });

  test('keeps the first row of a file without a header', async () => {
    expect((await parseTable('Rope,10\nLamp,25')).rows).toEqual(CLEAN_ROWS);
  });

  test('gives repeated and empty labels unique names', async () => {
    expect((await parseTable('a,A,,b\n1,2,3,4')).names).toEqual([
      'a',
      'A 2',
      'Column 3',
      'b',
    ]);
  });

  test('prefixes repeated labels with their group', async () => {
    const { names } = await parseTable(
      ',Plan,,Actual,\nItem,In,Out,In,Out\nRope,1,2,3,4\nLamp,5,6,7,8',
    );
    expect(names).toEqual([
      'Item',
      'Plan In',
      'Plan Out',
      'Actual In',
      'Actual Out',
    ]);
  });

  test('prefixes month labels with the year above them', async () => {
    const { names } = await parseTable(
      ',2025,,2026\nItem,Nov,Dec,Jan\nRope,1,2,3',
    );
    expect(names).toEqual(['Item', '2025 Nov', '2025 Dec', '2026 Jan']);
  });

  test('separates stacked tables', async () => {
    const { tables } = await parseFile(
      'budget.csv',
      'Income,Net\nJob,100\nGift,5\n\nItem,Cost\nRent,50\nFood,20\nBus,2',
    );
    expect(tables.map(table => table.columns[1].sum)).toEqual([72, 105]);
  });

  test('separates tables that stand side by side', async () => {
    const { tables } = await parseFile(
      'budget.csv',
      'Source,Amount,,Item,Amount\nJob,100,,Rent,50\nGift,5,,Food,20\nTotal,105,,Bus,2',
    );
    expect(tables.map(table => table.columns[1].sum)).toEqual([72, 105]);
  });

  test('keeps a table with a spacer column whole', async () => {
    const { names } = await parseTable(
      'Item,Cost,,Cost\nRent,50,,51\nFood,20,,',
    );
    expect(names).toEqual(['Item', 'Cost', 'Cost 2']);
  });

  test('unpivots month columns without the row total', async () => {
    const { tables } = await parseFile(
      'sales.csv',
      'Item,Jan 2024,Feb 2024,Mar 2024,Total\nRope,1,2,3,6',
    );
    expect(await queryRows(tables[1])).toEqual([
      ['Rope', '2024-01-01', 1],
      ['Rope', '2024-02-01', 2],
      ['Rope', '2024-03-01', 3],
    ]);
  });
});

describe('columns', () => {
  async function parseColumn(label: string, cells: string[]) {
    const table = await parseTable(
      [`Key\t${label}`, ...cells.map(cell => `x\t${cell}`)].join('\n'),
    );
    return {
      ...table.columns[1],
      values: table.rows.map(row => row[1]),
      notes: table.notes.join('\n'),
    };
  }

  test.each([
    ['Id', ['120', '007'], ['120', '007']],
    ['Amount', ['1.234', '2,5'], [1234, 2.5]],
    ['Amount', ['1.234', '2.5'], [1.234, 2.5]],
    ['Date', ['03/04/2024', '03/25/2024'], ['2024-03-04', '2024-03-25']],
    ['Date', ['03/04/2024', '25/04/2024'], ['2024-04-03', '2024-04-25']],
    ['Date', ['02/01/2024', '03/01/2024'], ['2024-02-01', '2024-03-01']],
    ['Amount', ['€ 1.200,-', '€ 3,50'], [1200, 3.5]],
    ['Amount', ['25.00 CR', '9.00 DR'], [25, -9]],
    ['Amount', ['25.00', '9.00 CR'], [25, -9]],
    ['Date', ['05.01.2024', '06.01.2024'], ['2024-01-05', '2024-01-06']],
    ['Month', ['202401', '202402'], ['2024-01-01', '2024-02-01']],
    ['Date', ['45306', '20240116'], ['2024-01-15', '2024-01-16']],
    ['Sales to date', ['45306', '45307'], [45306, 45307]],
    ['When', ['Jan 24', 'Feb 24'], ['2024-01-01', '2024-02-01']],
    ['When', ['Jan 24', 'Jan 25'], ['Jan 24', 'Jan 25']],
    ['Region', ['north', 'North', 'North'], ['North', 'North', 'North']],
  ])('converts %s %j to %j', async (label, cells, expected) => {
    expect((await parseColumn(label, cells)).values).toEqual(expected);
  });

  test.each([
    [['03/04/2024', '05/06/2024'], '“03/04/2024” is 3 April 2024'],
    [['1.234', '5.678'], '“1.234” was read as 1.234'],
    [['5', 'about 7', '9'], '“about 7” (row 3)'],
  ])('reports the assumption made for %j', async (cells, expected) => {
    expect((await parseColumn('Field', cells)).notes).toContain(expected);
  });

  test('has no sum for mixed currencies', async () => {
    expect(await parseColumn('Price', ['$5', '€6'])).not.toHaveProperty('sum');
  });

  test('has no sum beside a column of several currencies', async () => {
    const { columns } = await parseTable('Amount,Currency\n5,EUR\n600,JPY');
    expect(columns[0]).not.toHaveProperty('sum');
  });

  test('stores empty cells at their own index in every batch', async () => {
    const expected = Array.from({ length: 5000 }, (_, index) =>
      index % 7 === 3 ? null : index,
    );
    const cells = expected.map(value => String(value ?? ''));
    expect((await parseColumn('Amount', cells)).values).toEqual(expected);
  });

  test('sums every row without rounding error', async () => {
    const cells = Array.from({ length: 5000 }, (_, index) => `${index + 1}.10`);
    expect((await parseColumn('Amount', cells)).sum).toBe(12_503_000);
  });
});
