import * as z from 'zod';

/**
 * The sentences behind one claim, and where they stand. Several citations may
 * share a source; one without quotes is a source that no claim rests on.
 */
export const citationSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  title: z.string(),
  /** The site's host, the file's name, or "Journal". */
  source: z.string(),
  publishedAt: z.string().nullable(),
  quotes: z.array(z.string()),
  url: z.string().optional(),
  attachmentId: z.string().optional(),
  journalEntryId: z.string().optional(),
  page: z.int().positive().optional(),
  /** The page couldn't be read, so the quotes are from a search snippet. */
  snippetOnly: z.boolean().optional(),
});
export type Citation = z.infer<typeof citationSchema>;

/** Equal for all citations of one page, file or journal entry. */
export function sourceKey(
  source: Pick<Citation, 'url' | 'attachmentId' | 'journalEntryId' | 'title'>,
): string {
  return (
    source.url?.split('#')[0] ??
    source.journalEntryId ??
    `${source.attachmentId}/${source.title}`
  );
}

/** How a card's Markdown points at a citation. */
export function citationMark(id: string): string {
  return `[^${id}]`;
}

export const CITATION_MARK = /\[\^([\w-]+)\]/g;
