const MAX_ENTRIES = 8192;

/** Caches the results of `compute`, and stops caching once the keys prove too diverse for it to pay. */
export function memoize<Key, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new Map<Key, { result: Result }>();
  return key => {
    if (cache.size === MAX_ENTRIES) {
      return compute(key);
    }
    let entry = cache.get(key);
    if (!entry) {
      entry = { result: compute(key) };
      cache.set(key, entry);
    }
    return entry.result;
  };
}
