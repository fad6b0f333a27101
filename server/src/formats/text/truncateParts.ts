import type { SourcePart } from '../../evidence/source';

/** About 1,500 pages of prose. */
const MAX_TEXT_LENGTH = 5_000_000;

/** Limits the combined text of one file to `MAX_TEXT_LENGTH` characters. */
export function truncateParts(parts: SourcePart[]): {
  parts: SourcePart[];
  truncated: boolean;
} {
  let remainingLength = MAX_TEXT_LENGTH;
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
