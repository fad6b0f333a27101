import fc from 'fast-check';
import { createLazySortedList } from './lazySortedList';

const compareDescending = (a, b) => b - a;
const itemsArbitrary = fc.uniqueArray(fc.nat(), {
  maxLength: 200,
  size: 'max',
});

test('positions read in any order match a full sort', () => {
  fc.assert(
    fc.property(itemsArbitrary, fc.array(fc.nat(210)), (items, positions) => {
      const expected = [...items].sort(compareDescending);
      const list = createLazySortedList(items, compareDescending);
      expect(positions.map(list.getItem)).toEqual(
        positions.map(position => expected[position]),
      );
    }),
  );
});

test('a filtered list keeps the sort order', () => {
  const list = createLazySortedList([1, 4, 3, 2, 6], compareDescending);
  expect(list.filter(item => item % 2 === 0).toArray()).toEqual([6, 4, 2]);
});

test('reading the first items takes a linear number of comparisons', () => {
  const items = Array.from({ length: 10_000 }, (_, index) => index);
  let comparisonCount = 0;
  const list = createLazySortedList(items, (a, b) => {
    comparisonCount += 1;
    return compareDescending(a, b);
  });
  items.slice(0, 30).forEach(position => list.getItem(position));
  expect(comparisonCount).toBeLessThan(10 * items.length);
});
