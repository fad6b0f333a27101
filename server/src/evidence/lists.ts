/** Keeps the first item for each key. */
export function distinctBy<Item>(
  items: Item[],
  keyOf: (item: Item) => unknown,
): Item[] {
  const seen = new Set<unknown>();
  return items.filter(item => {
    const key = keyOf(item);
    return !seen.has(key) && seen.add(key);
  });
}

/** The first of each group, then the second of each, and so on. */
export function inTurns<Item>(groups: Item[][]): Item[] {
  return groups
    .flatMap(group => group.map((item, turn) => ({ item, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ item }) => item);
}

/** Cuts a list into at most `count` runs of about the same length. */
export function shareOut<Item>(items: Item[], count: number): Item[][] {
  const edge = (index: number): number =>
    Math.ceil((index * items.length) / count);
  return Array.from({ length: count }, (_, index) =>
    items.slice(edge(index), edge(index + 1)),
  ).filter(share => share.length > 0);
}
