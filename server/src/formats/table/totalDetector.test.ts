import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseTable } from '../../../../test/formatFixtures';

function parseLines(lines: string) {
  return parseTable(lines.replaceAll('|', '\n'));
}

test.each([
  ['"All regions"', 'North,100|South,250|East,75|All regions,425', 425],
  [
    'an outdated "Total spending"',
    'Rent,900|Food,300|Total spending,1150',
    1200,
  ],
  [
    'the difference of two totals',
    'Job,9|Total in,9|Rent,5|Total out,5|Spare,4',
    14,
  ],
  ['quarters and YTD among months', 'Jan,1|Feb,2|Mar,4|Q1,7|Apr,8|YTD,15', 15],
  ['a sum with an unknown label', 'A,90|B,30|C,15|D,8|E,7|Outgoings,150', 150],
  ['an unknown label below three rows', 'A,100|B,250|C,75|Wales,425', 425],
  [
    'an unknown label below two rows',
    'Rent,1200|Food,350|Outgoings,1550',
    1550,
  ],
  ['an unknown label below cents', 'Tea,2.40|Cake,3.15|To pay,5.55', 5.55],
  ['an unknown label below small counts', 'Ann,12|Bob,7|Cy,23|Team,42', 42],
  [
    'a summary below the total',
    'Rent,900|Food,300|Total,1200||Income,2000|Left over,800',
    1200,
  ],
])('excludes %s from the sum', async (_, body, expected) => {
  const { columns } = await parseLines(`Item,Value|${body}`);
  expect(columns[1].sum).toBe(expected);
});

test.each([
  ['a person named Max', 'Name,Score|Ann,5|Bob,9|Max,7'],
  ['the category Savings', 'Item,Cost|Rent,200|Food,100|Savings,300'],
  [
    'Savings without a due date',
    'Item,Due,Cost|Rent,1st,9|Food,5th,4|Savings,,2',
  ],
  ['a sum of two rows', 'Item,Cost|Rent,200|Food,100|Car,300'],
  [
    'a purchase with a shop that equals the sum',
    'Item,Shop,Cost|Tea,Lidl,2.49|Cake,Aldi,3.50|Wine,Lidl,5.99',
  ],
  ['a month that equals the sum', 'Month,Cost|Jan,120|Feb,85|Mar,205'],
  [
    'a numbered item that equals the sum',
    'Berth,Fee|Berth 1,120|Berth 2,85|Berth 3,205',
  ],
  ['a repeat of the only non-zero value', 'Item,Cost|Bus,0|Rent,500|Car,500'],
  [
    'a payment to Total without a reference',
    'Date,Payee,Ref,Amount|2026-01-02,Lidl,A1,10|2026-01-03,TOTAL,,60|2026-01-04,Total Wine,,45',
  ],
])('keeps %s', async (_, lines) => {
  expect((await parseLines(lines)).rowCount).toBe(3);
});

test('keeps every row of small counts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(3), { minLength: 2 }), async counts => {
      const lines = counts.map((count, index) => `Berth ${index},${count}`);
      const table = await parseLines(['Name,Boats', ...lines].join('|'));
      expect(table.rowCount).toBe(counts.length);
    }),
    { numRuns: 20 },
  );
});

test('reports a counted row that may be a total', async () => {
  const { notes } = await parseLines('Item,Cost|Rent,200|Food,100|Car,300');
  expect(notes).toEqual([expect.stringContaining('“Car, 300” (row 4)')]);
});

describe('sections', () => {
  test.each([
    ['blank rows', '||'],
    ['no blank rows', '|'],
  ])('a budget with %s has its headings as a column', async (_, separator) => {
    const { rows } = await parseLines(
      [
        'Item,Plan,Actual|Income|Salary,30,31|Gift,2,0|Total income,32,31',
        'Expenses|Rent,10,10|Food,4,5|Total expenses,14,15',
        'Net,18,16',
      ].join(separator),
    );
    expect(rows).toEqual([
      ['Salary', 30, 31, 'Income'],
      ['Gift', 2, 0, 'Income'],
      ['Rent', 10, 10, 'Expenses'],
      ['Food', 4, 5, 'Expenses'],
    ]);
  });

  test('an empty item below a heading stays in that section', async () => {
    const { rows } = await parseLines(
      'Item,Cost|Income|Job,9|Total income,9||Expenses|Gym,|Rent,5',
    );
    expect(rows.slice(1)).toEqual([
      ['Gym', null, 'Expenses'],
      ['Rent', 5, 'Expenses'],
    ]);
  });

  test('a first row without a number is not a heading', async () => {
    const { rows } = await parseLines('Item,Cost|Bus,|Rent,5|Food,2||By Jo');
    expect(rows).toEqual([
      ['Bus', null],
      ['Rent', 5],
      ['Food', 2],
    ]);
  });
});
