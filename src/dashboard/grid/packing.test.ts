import fc from 'fast-check';
import { columnsFor, packRows } from './packing';

const spans = fc.array(fc.constantFrom(1, 1.5, 2, 3), { maxLength: 30 });
const columnCounts = fc.integer({ min: 1, max: 3 });
const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

test('has 2 columns from 600 and 3 from 900', () => {
  expect([0, 599, 600, 899, 900, 3000].map(columnsFor)).toEqual([
    1, 1, 2, 2, 3, 3,
  ]);
});

test('sets a chart beside a narrow tile, or beside another chart', () => {
  expect(packRows([3, 1.5, 1, 1.5, 1.5], 3)).toEqual([
    [1],
    [2 / 3, 1 / 3],
    [0.5, 0.5],
  ]);
});

test('closes every row, and gives each tile the room it needs', () => {
  fc.assert(
    fc.property(spans, columnCounts, (tiles, columns) => {
      const rows = packRows(tiles, columns);
      rows.forEach(row => expect(sum(row)).toBeCloseTo(1));
      expect(rows.flat()).toHaveLength(tiles.length);
      rows
        .flat()
        .forEach((share, index) =>
          expect(share * columns).toBeGreaterThanOrEqual(
            Math.min(tiles[index], columns),
          ),
        );
    }),
  );
});

test('a later tile leaves the finished rows as they were', () => {
  fc.assert(
    fc.property(spans, spans, columnCounts, (tiles, later, columns) => {
      const finished = packRows(tiles, columns).slice(0, -1);
      const after = packRows([...tiles, ...later], columns);
      expect(after.slice(0, finished.length)).toEqual(finished);
    }),
  );
});
