/** Indexes in sorted order. */
export interface SortedList {
  length: number;
  /** Undefined if `position` is out of range. */
  getItem(position: number): number | undefined;
  filter(predicate: (item: number) => boolean): SortedList;
  toArray(): number[];
}

/**
 * An incremental quicksort: `getItem` partitions only the range that contains
 * its position. The first screenful takes about 2n comparisons, not n log n,
 * which matters because `Intl.Collator` is slow, above all on Hermes.
 * `compare` must return 0 only for identical items.
 */
export function createLazySortedList(
  unsortedItems: number[],
  compare: (a: number, b: number) => number,
): SortedList {
  const items = Uint32Array.from(unsortedItems);
  // 1 where the item is in its final position. The last element is a sentinel.
  const finalFlags = new Uint8Array(items.length + 1).fill(1, -1);

  function partitionRange(start: number, end: number): void {
    const range = items.subarray(start, end);
    // A random pivot keeps the expected time linear for every input order.
    const pivot = range[Math.floor(Math.random() * range.length)] ?? 0;
    const lowerItems: number[] = [];
    const higherItems: number[] = [];
    range.forEach(item => {
      if (item !== pivot) {
        (compare(item, pivot) < 0 ? lowerItems : higherItems).push(item);
      }
    });
    range.set(lowerItems.concat(pivot, higherItems));
    finalFlags[start + lowerItems.length] = 1;
  }

  return {
    length: items.length,
    getItem(position) {
      while (finalFlags[position] === 0) {
        partitionRange(
          finalFlags.lastIndexOf(1, position) + 1,
          finalFlags.indexOf(1, position),
        );
      }
      return items[position];
    },
    filter: predicate =>
      createLazySortedList(unsortedItems.filter(predicate), compare),
    toArray: () => [...unsortedItems].sort(compare),
  };
}
