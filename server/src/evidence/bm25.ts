export interface Bm25Document {
  /** Each occurrence of a query term. */
  matches: string[];
  length: number;
}

// The usual parameters of BM25+: k1, b and delta.
const TERM_SATURATION = 1.2;
const LENGTH_WEIGHT = 0.7;
const MATCH_BONUS = 0.5;

function countTerms(terms: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of terms) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** Scores `documents` for one query. A search library would first index every other word too. */
export function computeBm25Scores(documents: Bm25Document[]): number[] {
  const meanLength =
    documents.reduce((sum, { length }) => sum + length, 0) / documents.length;
  const documentCounts = countTerms(
    documents.flatMap(({ matches }) => [...new Set(matches)]),
  );
  return documents.map(({ matches, length }) => {
    const lengthFactor =
      1 - LENGTH_WEIGHT + (LENGTH_WEIGHT * length) / meanLength;
    let score = 0;
    for (const [term, count] of countTerms(matches)) {
      const documentCount = documentCounts.get(term) ?? 0;
      const rarity = Math.log((documents.length + 1) / (documentCount + 0.5));
      const frequency =
        (count * (TERM_SATURATION + 1)) /
        (count + TERM_SATURATION * lengthFactor);
      score += rarity * (MATCH_BONUS + frequency);
    }
    return score;
  });
}
