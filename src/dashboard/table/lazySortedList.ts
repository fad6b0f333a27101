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
  const items = new Uint32Array(unsortedItems);
  // 1 where the item is in its final position. The last element is a sentinel.
  const finalFlags = new Uint8Array(items.length + 1).fill(1, -1);

  function swapItems(a: number, b: number): void {
    const item = items[a] ?? 0;
    items[a] = items[b] ?? 0;
    items[b] = item;
  }

  function partitionRange(start: number, end: number): void {
    // A random pivot keeps the expected time linear for every input order.
    swapItems(start, start + Math.floor(Math.random() * (end - start)));
    const pivot = items[start] ?? 0;
    let pivotPosition = start;
    for (let position = start + 1; position < end; position += 1) {
      if (compare(items[position] ?? 0, pivot) < 0) {
        pivotPosition += 1;
        swapItems(pivotPosition, position);
      }
    }
    swapItems(start, pivotPosition);
    finalFlags[pivotPosition] = 1;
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
