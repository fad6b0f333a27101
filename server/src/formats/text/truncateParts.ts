import type { Reading } from '../reading';

/** About 1,500 pages of prose. */
const MAX_TEXT_LENGTH = 5_000_000;

/** Limits the combined text of `reading.parts` to `maxLength` characters, and sets `truncated` if any is removed. */
export function truncateParts<
  Content extends Pick<Reading, 'parts' | 'truncated'>,
>(reading: Content, maxLength = MAX_TEXT_LENGTH): Content {
  const { parts, truncated = false } = reading;
  let remainingLength = maxLength;
  for (const [index, part] of parts.entries()) {
    if (part.text.length > remainingLength) {
      const lastPart = {
        ...part,
        text: part.text.slice(0, remainingLength).toWellFormed(),
      };
      return {
        ...reading,
        parts: [...parts.slice(0, index), lastPart],
        truncated: true,
      };
    }
    remainingLength -= part.text.length;
  }
  return { ...reading, truncated };
}
