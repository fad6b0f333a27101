import {
  attachmentDetailSchema,
  attachmentExcerptSchema,
  citationSchema,
  type AttachmentDetail,
  type AttachmentExcerpt,
  type Citation,
  type DashboardComponent,
} from '@binnacle/protocol';
import { useCallback } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../services';
import type { Threads } from '../../stores/threads';

/** The start of a quote is enough to locate it. */
const QUOTE_PREFIX_LENGTH = 200;

const MAX_CITED_PAGES = 10;

const citationsSchema = citationSchema.array();

interface CitedPage {
  page?: number;
  quotes: string[];
}

export type PageExcerpt = AttachmentExcerpt & CitedPage;

export interface AttachmentContent {
  detail: AttachmentDetail;
  excerpts: PageExcerpt[];
}

/** Skips an invalid payload, as the dashboard does. */
function parseCitations(components: DashboardComponent[]): Citation[] {
  return components
    .filter(({ type }) => type === 'citations')
    .flatMap(({ payload }) => citationsSchema.safeParse(payload).data ?? []);
}

/**
 * Returns what the answer containing `citationId` quotes from that citation's file, its
 * own page first. Routes carry only the id, which keeps quotes out of the browser history.
 */
function findCitedPages(threads: Threads, citationId?: string): CitedPage[] {
  const citations = Object.values(threads.store.getState())
    .flatMap(({ messages }) => messages)
    .map(({ components }) => parseCitations(components))
    .find(list => list.some(({ id }) => id === citationId));
  const opened = citations?.find(({ id }) => id === citationId);
  if (!citations || !opened?.quotes.length) {
    return [{ quotes: [] }];
  }
  const related = [opened, ...citations].filter(
    ({ attachmentId, quotes }) =>
      attachmentId === opened.attachmentId && quotes.length > 0,
  );
  const pages = [...new Set(related.map(({ page }) => page))];
  return pages.slice(0, MAX_CITED_PAGES).map(page => ({
    page,
    quotes: related
      .filter(citation => citation.page === page)
      .flatMap(({ quotes }) => quotes),
  }));
}

export function useAttachmentContent(
  attachmentId: string,
  citationId?: string,
): ReturnType<typeof useRequest<AttachmentContent>> {
  const { http, threads } = useServices();
  const loadContent = useCallback(async () => {
    const path = `/attachments/${encodeURIComponent(attachmentId)}`;

    async function loadExcerpt({
      page,
      quotes,
    }: CitedPage): Promise<PageExcerpt> {
      const body = { page, quote: quotes[0]?.slice(0, QUOTE_PREFIX_LENGTH) };
      const excerpt = await http.post(
        `${path}/excerpt`,
        body,
        attachmentExcerptSchema,
      );
      return { ...excerpt, page, quotes };
    }

    const [detail, ...excerpts] = await Promise.all([
      http.get(path, attachmentDetailSchema, {
        query: { includeText: 'false' },
      }),
      ...findCitedPages(threads, citationId).map(loadExcerpt),
    ]);
    return { detail, excerpts: excerpts.filter(({ text }) => text !== '') };
  }, [http, threads, attachmentId, citationId]);
  return useRequest(loadContent);
}
