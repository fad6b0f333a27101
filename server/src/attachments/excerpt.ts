import type { AttachmentExcerpt } from '@binnacle/protocol';
import type { SourcePart } from '../evidence/source';

const CONTEXT_BEFORE_LENGTH = 300;
const EXCERPT_LENGTH = 6000;

export function joinParts(parts: SourcePart[]): string {
  return parts.map(({ text }) => text).join('\n');
}

/** Returns the text around `quote` on `page`. Without a match it starts at the top of the page or file. */
export function extractExcerpt(
  parts: SourcePart[],
  { page, quote = '' }: { page?: number; quote?: string },
): AttachmentExcerpt {
  const text = joinParts(parts.filter(part => !page || part.page === page));
  const contextIndex = text.indexOf(quote) - CONTEXT_BEFORE_LENGTH;
  const startIndex = Math.max(contextIndex, 0);
  const endIndex = startIndex + EXCERPT_LENGTH;
  const window = text.slice(startIndex, endIndex).toWellFormed();
  const hasTextBefore = startIndex > 0;
  return {
    // The window may start inside a word.
    text: hasTextBefore ? window.replace(/^\S{0,40}\s+/, '') : window,
    hasTextBefore,
    hasTextAfter: endIndex < text.length,
  };
}
