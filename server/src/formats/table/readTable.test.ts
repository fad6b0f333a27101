import { expect, test } from 'vitest';
import { parseTable } from '../../../../test/formatFixtures';
import { buildTables } from './buildTables';
import { SAMPLE_CELLS } from './readTable';

/** More rows of two cells than the sample holds. */
const ROW_COUNT = SAMPLE_CELLS / 2 + 10;

function parseLargeTable(line: string, lastLines: string, firstLine = line) {
  return parseTable(
    `Name,Value\n${firstLine}\n${`${line}\n`.repeat(ROW_COUNT - 1)}${lastLines}`,
  );
}

test('reads each row after the sample once', async () => {
  const lastIndex = ROW_COUNT * 4;
  let readCount = 0;
  await buildTables('data', {
    at(rowIndex) {
      readCount += Number(rowIndex === lastIndex);
      const row = rowIndex === 0 ? ['Name', 'Value'] : ['Ann'.repeat(10), '1'];
      return rowIndex <= lastIndex ? row : undefined;
    },
  });
  expect(readCount).toBe(1);
});

test.each([
  ['the date order', 'Ann,01/02/2026', 'Bob,01/13/2026', ['Ann', '2026-01-02']],
  ['the decimal separator', 'Ann,1.250', 'Bob,"2,5"', ['Ann', 1250]],
  ['the column type', 'Ann,123', 'Bob,007', ['Ann', '123']],
  ['a unit column', 'Ann,€5', 'Bob,$7', ['Ann', 5, '€']],
  ['an extra column', 'Ann,5', 'Bob,7,x', ['Ann', 5, null]],
])(
  'the last row determines %s of the first',
  async (_, line, lastLine, expected) => {
    const { rows } = await parseLargeTable(line, lastLine);
    expect(rows[0]).toEqual(expected);
  },
);

test('combines a spelling that first occurs after the sample', async () => {
  const { rows } = await parseLargeTable('North,1', 'NORTH,2');
  expect(rows.at(-1)).toEqual(['North', 2]);
});

test('excludes a total that follows the sample', async () => {
  const { columns } = await parseLargeTable('Ann,1', `Total,${ROW_COUNT}`);
  expect(columns[1].sum).toBe(ROW_COUNT);
});

test('keeps the position of a first row that is classified last', async () => {
  const { rows } = await parseLargeTable('Ann,1', '', 'Total Wine,7');
  expect(rows[0]).toEqual(['Total Wine', 7]);
});

test('reports damage after the sample as a Problem', async () => {
  const lastLines = `${'Ann,1\n'.repeat(ROW_COUNT)}"Bob,2`;
  await expect(parseLargeTable('Ann,1', lastLines)).rejects.toMatchObject({
    code: 'file_damaged',
  });
});

test('a line break within a cell does not shift its column', async () => {
  const { rows } = await parseTable('Name,Value\n"a\nb",1\n,2\nc,3');
  expect(rows).toEqual([
    ['a b', 1],
    [null, 2],
    ['c', 3],
  ]);
});
