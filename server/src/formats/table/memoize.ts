/** Enough for the dates of 89 years. */
const MAX_ENTRIES = 32_768;

/** Caches the results of `compute`. A full cache is cleared. */
export function memoize<Result>(
  compute: (key: string) => Result,
): (key: string) => Result {
  const cache = new Map<string, { result: Result }>();
  return key => {
    let entry = cache.get(key);
    if (!entry) {
      if (cache.size === MAX_ENTRIES) {
        cache.clear();
      }
      entry = { result: compute(key) };
      cache.set(key, entry);
    }
    return entry.result;
  };
}
