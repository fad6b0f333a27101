import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { parseTable } from '../../../../test/formatFixtures';
import { createCsvGrid } from './csvGrid';

test('returns any row by index, across block boundaries', () => {
  const cells = fc
    .tuple(fc.constantFrom('a', '"', ',', '\n'), fc.nat(9000))
    .map(([text, count]) => `x${text.repeat(count)}`);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cells, cells), { minLength: 8 }),
      fc.array(fc.nat(30)),
      (rows, indexes) => {
        const grid = createCsvGrid(Papa.unparse(rows, { newline: '\n' }), ',');
        expect(indexes.map(index => grid.at(index))).toEqual(
          indexes.map(index => rows[index]),
        );
      },
    ),
    { numRuns: 25 },
  );
});

test.each([
  ['utf-8', '', 'Café'],
  ['utf-8', '\ufeff', 'Café'],
  ['utf-16le', '\ufeff', 'Café'],
  ['utf-16be', '\ufeff', 'Café'],
  ['windows-1252', '', 'Crème brûlée €'],
  ['windows-1250', '', 'Opłata za prąd'],
  ['windows-1250', '', 'Výběr z účtu'],
  ['windows-1251', '', 'Зарплата'],
  ['windows-1253', '', 'Λογαριασμός ρεύματος'],
  ['windows-1254', '', 'Doğalgaz faturası'],
  ['shift_jis', '', '名古屋支店'],
])('decodes %s with BOM %j', async (encoding, bom, text) => {
  const bytes = iconv.encode(`${bom}Name,Count\n${text},5\n`, encoding);
  expect(await parseTable(bytes)).toMatchObject({
    names: ['Name', 'Count'],
    rows: [[text, 5]],
  });
});

test('decodes a UTF-16LE table without a byte order mark', async () => {
  const csv = `Date,Name,Amount\n${'2026-03-14,Café Nero,12.50\n'.repeat(12)}`;
  const { rows } = await parseTable(Buffer.from(csv, 'utf16le'));
  expect(rows[0]).toEqual(['2026-03-14', 'Café Nero', 12.5]);
});

test('decodes a file whose first accent is near its end', async () => {
  const csv = `Name,Count\n${`${'a'.repeat(300)},1\n`.repeat(1000)}José,2`;
  expect((await parseTable(Buffer.from(csv, 'latin1'))).rows.at(-1)).toEqual([
    'José',
    2,
  ]);
});

test.each([
  ['a declared delimiter', 'sep=;\na;b\nx,y;1', [['x,y', 1]]],
  ['a space before a quoted field', 'a, b\n1, "x, y"', [[1, 'x, y']]],
  ['one column of decimal commas', 'Amount\n1,5\n2,5', [[1.5], [2.5]]],
])('reads %s', async (_, csv, expected) => {
  expect((await parseTable(csv)).rows).toEqual(expected);
});

test('names the row of an unclosed quote', async () => {
  await expect(parseTable('a,b\n"x,1\ny,2')).rejects.toThrow(
    'row 2 has a quotation mark',
  );
});
