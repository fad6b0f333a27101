import {
  auditEntrySchema,
  pageSchema,
  type AuditEntry,
  type AuditFilter,
  type Page,
} from '@binnacle/protocol';
import { useCallback, useState } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../services';

const PAGE_SIZE = 50;
const auditPageSchema = pageSchema(auditEntrySchema);

/** Every page loaded so far for `filter`, concatenated. */
interface LoadedPages extends Page<AuditEntry> {
  filter: AuditFilter;
}

export interface AuditEntries {
  /** Newest first. Undefined until the first page for the current filter arrives. */
  entries?: AuditEntry[];
  hasNextPage: boolean;
  error?: string;
  loadNextPage(): void;
  retry(): void;
}

/** A new `filter` object restarts from the first page. */
export function useAuditEntries(filter: AuditFilter): AuditEntries {
  const { http } = useServices();
  const [pagesToExtend, setPagesToExtend] = useState<LoadedPages>();
  const previous = pagesToExtend?.filter === filter ? pagesToExtend : undefined;

  const { value, error, reload } = useRequest(
    useCallback(async (): Promise<LoadedPages> => {
      const { items, next } = await http.get('/audit', auditPageSchema, {
        query: {
          ...filter,
          order: 'desc',
          limit: PAGE_SIZE,
          cursor: previous?.next,
        },
      });
      return { filter, items: [...(previous?.items ?? []), ...items], next };
    }, [http, filter, previous]),
  );

  const loaded = value?.filter === filter ? value : previous;
  return {
    entries: loaded?.items,
    hasNextPage: loaded?.next !== undefined,
    error,
    loadNextPage() {
      if (loaded?.next) {
        setPagesToExtend(loaded);
      }
    },
    retry: reload,
  };
}
