import {
  attachmentDetailSchema,
  attachmentExcerptSchema,
  type AttachmentDetail,
  type AttachmentExcerpt,
  type Citation,
} from '@binnacle/protocol';
import { useCallback } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../services';
import type { Threads } from '../../stores/threads';

/** The start of a quote is enough to locate it. */
const QUOTE_PREFIX_LENGTH = 200;

export interface AttachmentContent {
  detail: AttachmentDetail;
  excerpt: AttachmentExcerpt;
  citation?: Citation;
}

/** Routes carry a citation's id, which keeps its quotes out of the browser history. */
function findCitation(
  threads: Threads,
  citationId?: string,
): Citation | undefined {
  return Object.values(threads.store.getState())
    .flatMap(({ messages }) => messages)
    .flatMap(({ components }) => components)
    .flatMap(component =>
      component.type === 'citations' ? (component.payload as Citation[]) : [],
    )
    .find(({ id }) => id === citationId);
}

export function useAttachmentContent(
  attachmentId: string,
  citationId?: string,
): ReturnType<typeof useRequest<AttachmentContent>> {
  const { http, threads } = useServices();
  const loadContent = useCallback(async () => {
    const path = `/attachments/${encodeURIComponent(attachmentId)}`;
    const citation = findCitation(threads, citationId);
    const position = {
      page: citation?.page,
      quote: citation?.quotes[0]?.slice(0, QUOTE_PREFIX_LENGTH),
    };
    const [detail, excerpt] = await Promise.all([
      http.get(path, attachmentDetailSchema, {
        query: { includeText: 'false' },
      }),
      http.post(`${path}/excerpt`, position, attachmentExcerptSchema),
    ]);
    return { detail, excerpt, citation };
  }, [http, threads, attachmentId, citationId]);
  return useRequest(loadContent);
}
