/** Columns with more distinct values hold free text or identifiers, not categories. */
const MAX_DISTINCT_VALUES = 200;
/** Case can be significant in short codes, such as mW and MW. */
const WORDS = /^\p{L}[\p{L} ]{2,40}\.?$/u;

/** Finds the values of a category column that differ only in letter case, character width or a final period. */
export class SpellingVariants {
  private readonly counters = new Map<string, { count: number }>();

  /** Counts `text` if it was added before, and returns whether it was. */
  countRepeat(text: string): boolean {
    const counter = this.isCategorical ? this.counters.get(text) : undefined;
    if (counter) {
      counter.count += 1;
    }
    return counter !== undefined;
  }

  addFirst(text: string): void {
    if (this.isCategorical) {
      this.counters.set(text, { count: 1 });
    }
  }

  private get isCategorical(): boolean {
    return this.counters.size <= MAX_DISTINCT_VALUES;
  }

  /** Returns one spelling of each value. Incomplete for a column with more than `MAX_DISTINCT_VALUES` values. */
  listValues(): string[] {
    const replacements = this.getReplacements();
    return [...this.counters.keys()].filter(text => !replacements.has(text));
  }

  /** Maps each variant to the most frequent spelling. */
  getReplacements(): Map<string, string> {
    const replacements = new Map<string, string>();
    if (!this.isCategorical) {
      return replacements;
    }
    const spellingsByKey = new Map<string, string>();
    const entries = [...this.counters].filter(([text]) => WORDS.test(text));
    for (const [text] of entries.sort(
      ([, left], [, right]) => right.count - left.count,
    )) {
      const key = text.normalize('NFKC').toLowerCase().replace(/\.$/, '');
      const spelling = spellingsByKey.get(key);
      if (spelling) {
        replacements.set(text, spelling);
      } else {
        spellingsByKey.set(key, text);
      }
    }
    return replacements;
  }
}
