import { CITATION_MARK, type ComponentContent } from '@binnacle/protocol';

/** Marks that stand together, and so back the same claim. */
export const MARK_RUN = `(?: ?${CITATION_MARK.source})+`;
const ESCAPE_OR_MARKS = new RegExp(`\\\\([!-/:-@[-\`{-~])|${MARK_RUN}`, 'g');

export function idsInMarks(text: string): string[] {
  return [...text.matchAll(CITATION_MARK)].flatMap(([, id]) => id ?? []);
}

/** A card's body as plain text: escapes are undone, and `cite` writes the marks. */
export function replaceMarks(
  body: string,
  cite: (ids: string[]) => string,
): string {
  return body.replace(
    ESCAPE_OR_MARKS,
    (marks, escaped?: string) => escaped ?? cite(idsInMarks(marks)),
  );
}

function markedCitations({ type, payload }: ComponentContent): string[] {
  switch (type) {
    case 'card':
      return idsInMarks(payload.body);
    case 'table':
      return payload.rowCitations?.flat() ?? [];
    case 'timeline':
      return payload.items.flatMap(({ citations }) => citations ?? []);
    default:
      return [];
  }
}

/** A component's citations that none of its sentences, rows or items marks. */
export function unmarkedCitations(content: ComponentContent): string[] {
  const ids = content.type === 'citations' ? [] : content.payload.citations;
  const marked = new Set(markedCitations(content));
  return ids?.filter(id => !marked.has(id)) ?? [];
}
