import {
  buildPassages,
  rankPassages,
  type Passage,
} from '../../evidence/passages';
import type { Source, SourcePart } from '../../evidence/source';

/** Several times what the largest answer prompt holds. */
const MAX_PASSAGES = 200;

/** Restores the heading and line breaks, from which the evidence module rebuilds the same sentences. */
function toParts({ sentences }: Passage): SourcePart[] {
  const [{ heading, text: firstText }] = sentences;
  const parts: SourcePart[] = [];
  for (const [index, { text, page, line }] of sentences.entries()) {
    const openPart = parts.at(-1);
    if (openPart && openPart.page === page) {
      openPart.text +=
        (sentences[index - 1]?.line === line ? ' ' : '\n') + text;
    } else {
      const needsHeading = index === 0 && heading && heading !== firstText;
      parts.push({ page, text: needsHeading ? `${heading}\n${text}` : text });
    }
  }
  return parts;
}

/** The isolated task that reduces `sources` to the passages that best match `query`, in document order. */
export function selectRelevantText({
  sources,
  query,
  language,
}: {
  sources: Source[];
  query: string;
  language: string;
}): Source[] {
  const selected = rankPassages(
    buildPassages(sources, language),
    query,
    language,
  )
    .slice(0, MAX_PASSAGES)
    .sort((a, b) => a.position - b.position);
  return sources.map(source => ({
    ...source,
    parts: selected
      .filter(passage => passage.source === source)
      .flatMap(toParts),
  }));
}
