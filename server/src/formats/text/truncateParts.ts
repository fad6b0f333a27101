import type { SourcePart } from '../../evidence/source';

/** About 1,500 pages of prose. */
const MAX_TEXT_LENGTH = 5_000_000;

/** Limits the combined text of `parts` to `maxLength` characters. */
export function truncateParts(
  parts: SourcePart[],
  maxLength = MAX_TEXT_LENGTH,
): {
  parts: SourcePart[];
  truncated: boolean;
} {
  let remainingLength = maxLength;
  for (const [index, part] of parts.entries()) {
    if (part.text.length > remainingLength) {
      const lastPart = {
        ...part,
        text: part.text.slice(0, remainingLength).toWellFormed(),
      };
      return { parts: [...parts.slice(0, index), lastPart], truncated: true };
    }
    remainingLength -= part.text.length;
  }
  return { parts, truncated: false };
}
