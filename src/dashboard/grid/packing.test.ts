import fc from 'fast-check';
import { getColumnCount, packRows } from './packing';

const METRIC = { span: 1, isShort: true };
const CARD = { span: 1, isShort: false };
const CHART = { span: 1.5, isShort: false };

const tileLists = fc.array(
  fc.record({ span: fc.constantFrom(1, 1.5, 2, 3), isShort: fc.boolean() }),
  { maxLength: 30 },
);
const columnCounts = fc.integer({ min: 1, max: 3 });

test('has 2 columns from 600 dp and 3 from 900 dp', () => {
  expect([0, 599, 600, 899, 900, 3000].map(getColumnCount)).toEqual([
    1, 1, 2, 2, 3, 3,
  ]);
});

test('a chart takes two thirds of a row beside a card', () => {
  expect(packRows([CHART, CARD], 3)).toEqual([[2 / 3, 1 / 3]]);
});

test('two charts share a row equally', () => {
  expect(packRows([CHART, CHART], 3)).toEqual([[0.5, 0.5]]);
});

test('a metric does not share a row with a taller tile', () => {
  expect(packRows([METRIC, CHART], 3)).toEqual([[1], [1]]);
});

test('four metrics form two rows of two', () => {
  expect(packRows([METRIC, METRIC, METRIC, METRIC], 3)).toEqual([
    [0.5, 0.5],
    [0.5, 0.5],
  ]);
});

test('every row is filled', () => {
  fc.assert(
    fc.property(tileLists, columnCounts, (tiles, columnCount) => {
      for (const fractions of packRows(tiles, columnCount)) {
        expect(fractions.reduce((a, b) => a + b)).toBeCloseTo(1);
      }
    }),
  );
});

test('every tile gets at least its span', () => {
  fc.assert(
    fc.property(tileLists, columnCounts, (tiles, columnCount) => {
      const fractions = packRows(tiles, columnCount).flat();
      tiles.forEach(({ span }, index) =>
        expect(fractions[index] * columnCount).toBeGreaterThanOrEqual(
          Math.min(span, columnCount),
        ),
      );
    }),
  );
});
