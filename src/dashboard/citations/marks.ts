import { CITATION_MARK, type ComponentContent } from '@binnacle/protocol';

export function idsInMarks(text: string): string[] {
  return [...text.matchAll(CITATION_MARK)].flatMap(([, id]) => id ?? []);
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
