/** Columns with more distinct values hold free text or identifiers, not categories. */
const MAX_DISTINCT_VALUES = 200;
/** Case can be significant in short codes, such as mW and MW. */
const WORDS = /^\p{L}[\p{L} ]{2,40}\.?$/u;

/** Finds the values of a category column that differ only in letter case, character width or a final period. */
export class SpellingVariants {
  private readonly counts = new Map<string, number>();

  add(text: string): void {
    if (this.counts.size <= MAX_DISTINCT_VALUES) {
      this.counts.set(text, (this.counts.get(text) ?? 0) + 1);
    }
  }

  /** Incomplete for a column with more than `MAX_DISTINCT_VALUES` values. */
  listValues(): string[] {
    return [...this.counts.keys()];
  }

  /** Maps each variant to the most frequent spelling. */
  getReplacements(): Map<string, string> {
    const replacements = new Map<string, string>();
    if (this.counts.size > MAX_DISTINCT_VALUES) {
      return replacements;
    }
    const spellingsByKey = new Map<string, string>();
    const entries = [...this.counts].filter(([text]) => WORDS.test(text));
    for (const [text] of entries.sort(([, left], [, right]) => right - left)) {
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
